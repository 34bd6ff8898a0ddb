import { isSumReachable } from './reachableSums.js';

// Bit flags for groups of which a team takes at most one player.
const GOALKEEPER_GROUP = 1;
const SEPARATED_GROUP = 2;

/** Returns false when the players of one table row certainly cannot fill all `vacancies`. */
function areVacanciesReachable(row, vacancies) {
  for (let index = 0; index < vacancies.length; index += 1) {
    if (!isSumReachable(row, vacancies[index].count, vacancies[index].sum)) return false;
  }
  // Two teams together must be reachable too. With 3 teams, a pair is the complement of the third
  // team; with 4, every pair includes the first team or is the complement of one that does.
  if (vacancies.length < 4) return true;
  const first = vacancies[0];
  for (let index = 1; index < vacancies.length; index += 1) {
    const other = vacancies[index];
    if (!isSumReachable(row, first.count + other.count, first.sum + other.sum)) return false;
  }
  return true;
}

/** Returns a key that is equal for states that differ only in the order of the teams. */
function createStateKey(vacancies) {
  return vacancies
    .map(({ count, sum, groups }) => `${count} ${sum} ${groups}`)
    .sort()
    .join();
}

/**
 * Returns assignPlayers(target, maxNodeCount): a depth-first search for a split that fills the
 * target's vacancies exactly and for which acceptSplit returns a result. It returns that result or
 * null as `teams`, the nodes that it visited, and whether maxNodeCount cut it short.
 */
export function createAssigner(space, separatedPlayers, acceptSplit) {
  const { players, teamOrders, sumTable, lockedTeams, slotGoalkeepers } = space;
  const groupByPlayerIndex = players.map((player) => {
    if (slotGoalkeepers.includes(player)) return GOALKEEPER_GROUP;
    return separatedPlayers.includes(player) ? SEPARATED_GROUP : 0;
  });
  const teams = lockedTeams.map((lockedPlayers) => [...lockedPlayers]);
  const infeasibleStateKeys = new Set();
  let completeSplitCount = 0;
  let remainingNodeCount = 0;

  function assignFrom(playerIndex, vacancies) {
    if (!areVacanciesReachable(sumTable[playerIndex], vacancies)) return null;
    if (playerIndex === players.length) {
      completeSplitCount += 1;
      return acceptSplit(teams);
    }
    const stateKey = createStateKey(vacancies);
    if (infeasibleStateKeys.has(stateKey)) return null;
    remainingNodeCount -= 1;
    if (remainingNodeCount < 0) return null;

    const player = players[playerIndex];
    const group = groupByPlayerIndex[playerIndex];
    const previousSplitCount = completeSplitCount;
    for (const teamIndex of teamOrders[playerIndex]) {
      const vacancy = vacancies[teamIndex];
      if (vacancy.count === 0 || vacancy.groups & group) continue;

      vacancies[teamIndex] = {
        count: vacancy.count - 1,
        sum: vacancy.sum - player.rating,
        groups: vacancy.groups | group,
      };
      teams[teamIndex].push(player);
      const result = assignFrom(playerIndex + 1, vacancies);
      teams[teamIndex].pop();
      vacancies[teamIndex] = vacancy;
      if (result || remainingNodeCount < 0) return result;
    }

    // A state whose splits were only rejected by acceptSplit is feasible by another path.
    if (completeSplitCount === previousSplitCount) infeasibleStateKeys.add(stateKey);
    return null;
  }

  const lockedGroups = lockedTeams.map((lockedPlayers) =>
    lockedPlayers.some((player) => player.isGoalkeeper) ? GOALKEEPER_GROUP : 0,
  );
  return function assignPlayers(target, maxNodeCount) {
    const vacancies = target.vacancies.map(({ count, sum }, teamIndex) => ({
      count,
      sum,
      groups: lockedGroups[teamIndex],
    }));
    remainingNodeCount = maxNodeCount;
    const result = assignFrom(0, vacancies);
    return {
      teams: result,
      nodeCount: maxNodeCount - remainingNodeCount,
      isAborted: remainingNodeCount < 0,
    };
  };
}
