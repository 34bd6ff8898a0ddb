import { compareStrongestFirst } from '../createProblem.js';
import { createTierCheck } from './createTierCheck.js';
import { listTeamLayouts } from './listTeamLayouts.js';
import { createSumTable } from './reachableSums.js';

function countBy(players, getKey) {
  const countByKey = new Map();
  for (const key of players.map(getKey)) countByKey.set(key, (countByKey.get(key) ?? 0) + 1);
  return countByKey;
}

/**
 * Returns `players` with the least common ratings first; half-point ratings are uncommon in a
 * group rated mostly in whole points, and the reverse. The sum table cannot tell that two teams
 * need the same uncommon player, so it prunes best once those are assigned.
 */
function sortByRarity(players) {
  const countByRating = countBy(players, (player) => player.rating);
  const countByParity = countBy(players, (player) => player.rating % 2);
  return players
    .map((player) => ({
      player,
      frequency: countByRating.get(player.rating) * countByParity.get(player.rating % 2),
    }))
    .sort(
      (first, second) =>
        first.frequency - second.frequency || compareStrongestFirst(first.player, second.player),
    )
    .map(({ player }) => player);
}

/** Returns the data that all searches of one generation share. */
export function createSearchSpace(problem, draft, topPlayers) {
  const { teams, lockedTeams, slotGoalkeepers, fieldPlayers } = draft;
  const otherPlayers = fieldPlayers.filter((player) => !topPlayers.includes(player));
  const players = [...slotGoalkeepers, ...topPlayers, ...sortByRarity(otherPlayers)];

  // Trying each player's drafted team first carries the draft's randomness into the result.
  const teamIndexes = [...teams.keys()];
  const rotations = teamIndexes.map((firstIndex) =>
    teamIndexes.map((offset) => (firstIndex + offset) % teams.length),
  );
  const teamOrders = players.map(
    (player) => rotations[teams.findIndex((team) => team.includes(player))],
  );

  // A lookup covers one team, or with four teams a pair of them.
  const maxCount = (problem.sizeRule.baseSize + 1) * (problem.teamCount === 4 ? 2 : 1);

  return {
    problem,
    players,
    teamOrders,
    lockedTeams,
    slotGoalkeepers,
    teamLayouts: listTeamLayouts(problem, draft),
    fitsRatingTiers: createTierCheck(players, problem.teamCount),
    sumTable: createSumTable(players, maxCount),
  };
}
