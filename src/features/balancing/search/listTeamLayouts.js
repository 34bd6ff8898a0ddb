import { sumHalfPoints } from '../createProblem.js';

/** Returns every array of teamCount sizes that follows the size rule. */
function listSizeArrays(teamCount, { baseSize, largerTeamCount }) {
  if (largerTeamCount < 0 || largerTeamCount > teamCount) return [];
  if (teamCount === 0) return [[]];
  return [1, 0].flatMap((extraCount) =>
    listSizeArrays(teamCount - 1, { baseSize, largerTeamCount: largerTeamCount - extraCount }).map(
      (sizes) => [baseSize + extraCount, ...sizes],
    ),
  );
}

/**
 * Returns one array of team descriptions per way to size the teams. Teams with the most locks come
 * first, which prunes earliest. Teams without locks are interchangeable, so they are only listed
 * largest first; isSymmetric marks one that has the size of the preceding such team.
 */
export function listTeamLayouts({ teamCount, sizeRule, lockedTeams }) {
  const teams = lockedTeams
    .map((lockedPlayers, teamIndex) => ({ teamIndex, lockedPlayers }))
    .sort((first, second) => second.lockedPlayers.length - first.lockedPlayers.length);
  const followsUnlockedTeam = (depth) => teams[depth - 1]?.lockedPlayers.length === 0;
  const isValidSize = (size, depth, sizes) =>
    size >= teams[depth].lockedPlayers.length &&
    !(followsUnlockedTeam(depth) && size > sizes[depth - 1]);

  return listSizeArrays(teamCount, sizeRule)
    .filter((sizes) => sizes.every(isValidSize))
    .map((sizes) =>
      teams.map(({ teamIndex, lockedPlayers }, depth) => ({
        teamIndex,
        size: sizes[depth],
        unlockedCount: sizes[depth] - lockedPlayers.length,
        lockedTotal: sumHalfPoints(lockedPlayers),
        isSymmetric: followsUnlockedTeam(depth) && sizes[depth] === sizes[depth - 1],
      })),
    );
}
