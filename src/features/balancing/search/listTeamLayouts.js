import { sumRatings } from '../strength.js';
import { listSizeLayouts } from '../teamSizes.js';

/**
 * Returns one array of team descriptions per way to size the teams. Teams with the most locks come
 * first, which prunes earliest. Teams without locks are interchangeable, so they are only listed
 * largest and strongest first, in the order that they have in the draft.
 */
export function listTeamLayouts({ teamCount, sizeRule }, { teams, lockedTeams }) {
  const orderedTeams = lockedTeams
    .map((lockedPlayers, teamIndex) => ({ teamIndex, lockedPlayers, players: teams[teamIndex] }))
    .sort(
      (first, second) =>
        second.lockedPlayers.length - first.lockedPlayers.length ||
        second.players.length - first.players.length ||
        sumRatings(second.players) - sumRatings(first.players),
    );

  return listSizeLayouts(teamCount, sizeRule)
    .map((sizes) =>
      orderedTeams.map(({ teamIndex, lockedPlayers }, depth) => ({
        teamIndex,
        size: sizes[depth],
        openCount: sizes[depth] - lockedPlayers.length,
        lockedTotal: sumRatings(lockedPlayers),
        // The size of the preceding team when that team has no locks, and so neither has this one.
        interchangeableSize:
          orderedTeams[depth - 1]?.lockedPlayers.length === 0 ? sizes[depth - 1] : Infinity,
      })),
    )
    .filter((layout) =>
      layout.every((team) => team.openCount >= 0 && team.size <= team.interchangeableSize),
    );
}
