import { calculateBalance } from '../balancing/strength.js';
import { countGoalkeepers } from '../players/roster.js';
import { compareNames } from '../players/sortPlayers.js';
import { getTeamPlayers } from './setup.js';

const MAX_PITCH_TEAM_SIZE = 14;

const compareRatings = (first, second) => second.rating - first.rating;

/** Returns the goalkeeper who fills the team's slot: a locked one first, then the strongest. */
function findStartingGoalkeeper(players) {
  return players
    .filter((player) => player.isGoalkeeper)
    .sort((first, second) => second.isLocked - first.isLocked || compareRatings(first, second))[0];
}

/**
 * Returns what the screen and the image show of a setup: its balance, and for each team its
 * figures, goalkeeper and other players. Without isRanked, the players are in alphabetical order,
 * which reveals no ratings.
 */
export function createLineups(setup, { isRanked }) {
  const teamPlayers = getTeamPlayers(setup);
  const balance = calculateBalance(teamPlayers);
  const largestSize = Math.max(...teamPlayers.map((players) => players.length));

  const lineups = setup.teams.map(({ index, name, color, lockedIds }) => {
    const players = teamPlayers[index]
      .map((player) => ({ ...player, isLocked: lockedIds.includes(player.id) }))
      .sort(
        (first, second) =>
          (isRanked && compareRatings(first, second)) || compareNames(first, second),
      );
    const goalkeeper = findStartingGoalkeeper(players);
    return {
      index,
      name,
      color,
      goalkeeper,
      fieldPlayers: players.filter((player) => player !== goalkeeper),
      playerCount: players.length,
      goalkeeperCount: countGoalkeepers(players),
      total: balance.totals[index],
      average: balance.totals[index] / players.length,
      adjustedStrength: balance.adjustedStrengths[index],
      isSmallerTeam: players.length < largestSize,
    };
  });
  return { balance, lineups };
}

export function fitsPitch(setup) {
  return setup.teams.every((team) => team.playerIds.length <= MAX_PITCH_TEAM_SIZE);
}

/** Divides `players` into rows whose lengths differ by at most 1, longer rows first. */
export function createPitchRows(players) {
  const maxRowLength = players.length <= 9 ? 3 : 4;
  const rowCount = Math.ceil(players.length / maxRowLength);
  const remainingPlayers = [...players];
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    remainingPlayers.splice(0, Math.ceil(remainingPlayers.length / (rowCount - rowIndex))),
  );
}
