import { assignLockedPlayers, hasGoalkeeper } from '../draftTeams.js';
import { GOALKEEPER_FLAG } from './listPlayerGroups.js';
import { isSumReachable } from './reachableSums.js';

/** Returns a key that is equal for states that differ only in the order of the teams. */
function createStateKey(remainingTargets) {
  return remainingTargets
    .map(({ count, sum, flags }) => String.fromCharCode(count, sum, flags))
    .sort()
    .join('');
}

function buildTeams(problem, groups, takenCounts) {
  const teams = assignLockedPlayers(problem);
  groups.forEach((group, groupIndex) => {
    const players = [...group.players];
    teams.forEach((team, index) => team.push(...players.splice(0, takenCounts[groupIndex][index])));
  });
  return teams;
}

/**
 * Returns assignPlayers(targets), a depth-first search for the splits that meet `targets` exactly.
 * It passes each to onSplit, which returns true to stop. assignPlayers returns whether it stopped,
 * for that reason or because its calls together have visited maxNodeCount nodes.
 */
export function createAssigner({ problem, groups, sumTable }, maxNodeCount, onSplit) {
  const { teamCount, lockedTeams } = problem;
  const takenCounts = groups.map(() => []); // by group, then by team
  const infeasibleStateKeys = new Set();
  let remainingTargets;
  let splitCount = 0;
  let nodeCount = 0;

  function assignGroups(groupIndex) {
    if (groupIndex === groups.length) {
      splitCount += 1;
      return onSplit(buildTeams(problem, groups, takenCounts));
    }
    const stateKey = createStateKey(remainingTargets);
    if (infeasibleStateKeys.has(stateKey)) return false;

    const previousSplitCount = splitCount;
    if (divideGroup(groupIndex, 0, groups[groupIndex].players.length)) return true;
    if (splitCount === previousSplitCount) infeasibleStateKeys.add(stateKey);
    return false;
  }

  /** Tries each division of a group's last playerCount players among the teams from teamIndex on. */
  function divideGroup(groupIndex, teamIndex, playerCount) {
    if (teamIndex === teamCount) return assignGroups(groupIndex + 1);
    nodeCount += 1;
    if (nodeCount > maxNodeCount) return true;

    const { halfPointRating, flag, draftedCounts } = groups[groupIndex];
    const target = remainingTargets[teamIndex];
    const roleLimit = flag ? Number(!(target.flags & flag)) : Infinity;
    const maxCount = Math.min(playerCount, target.count, roleLimit);
    const minCount = teamIndex === teamCount - 1 ? playerCount : 0;

    for (let offset = 0; offset <= maxCount - minCount; offset += 1) {
      // Trying the drafted count first keeps the result close to the draft.
      const takenCount =
        minCount + ((draftedCounts[teamIndex] + offset) % (maxCount - minCount + 1));
      const count = target.count - takenCount;
      const sum = target.sum - takenCount * halfPointRating;
      if (!isSumReachable(sumTable[groupIndex + 1], count, sum)) continue;

      takenCounts[groupIndex][teamIndex] = takenCount;
      remainingTargets[teamIndex] = { count, sum, flags: target.flags | (takenCount && flag) };
      const isStopped = divideGroup(groupIndex, teamIndex + 1, playerCount - takenCount);
      remainingTargets[teamIndex] = target;
      if (isStopped) return true;
    }
    return false;
  }

  return function assignPlayers(targets) {
    remainingTargets = targets.map(({ count, sum }, teamIndex) => ({
      count,
      sum,
      flags: hasGoalkeeper(lockedTeams[teamIndex]) ? GOALKEEPER_FLAG : 0,
    }));
    return assignGroups(0);
  };
}
