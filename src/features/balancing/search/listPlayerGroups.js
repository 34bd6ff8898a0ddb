// Bit flags for the roles of which a team takes at most one player.
export const GOALKEEPER_FLAG = 1;
const SEPARATED_FLAG = 2;

const MAX_INFREQUENT_COUNT = 4;

/**
 * Sorts strongest first, but half points first of all in a match rated mostly in whole points, and
 * the reverse. The sum table cannot tell that two teams need the same one of those few players.
 */
function sortGroups(groups) {
  const countByParity = [0, 0];
  for (const group of groups) countByParity[group.halfPointRating % 2] += group.players.length;
  const isInfrequent = (group) => countByParity[group.halfPointRating % 2] <= MAX_INFREQUENT_COUNT;
  return groups.sort(
    (first, second) =>
      isInfrequent(second) - isInfrequent(first) || second.halfPointRating - first.halfPointRating,
  );
}

/**
 * Returns the unlocked players as groups of interchangeable ones: equal in rating and role. The
 * search only decides how many of a group each team takes, starting from draftedCounts.
 */
export function listPlayerGroups({ teams, slotGoalkeepers, fieldPlayers }, separatedPlayers) {
  const groupByKey = new Map();
  for (const player of [...slotGoalkeepers, ...fieldPlayers]) {
    const { halfPointRating, isGoalkeeper } = player;
    const flag =
      (slotGoalkeepers.includes(player) ? GOALKEEPER_FLAG : 0) |
      (separatedPlayers.includes(player) ? SEPARATED_FLAG : 0);
    const key = `${halfPointRating} ${isGoalkeeper} ${flag}`;
    if (!groupByKey.has(key)) {
      groupByKey.set(key, {
        halfPointRating,
        flag,
        players: [],
        draftedCounts: teams.map(() => 0),
      });
    }
    const group = groupByKey.get(key);
    group.players.push(player);
    group.draftedCounts[teams.findIndex((team) => team.includes(player))] += 1;
  }
  return sortGroups([...groupByKey.values()]);
}
