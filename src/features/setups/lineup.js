import { calculateBalance } from '../balancing/strength.js';
import { countGoalkeepers } from '../players/roster.js';
import { compareNames } from '../players/sortPlayers.js';
import { getTeamPlayers } from './setup.js';

export const MAX_PITCH_TEAM_SIZE = 14;

const compareRatings = (first, second) => second.rating - first.rating;

/** Returns the goalkeeper who fills the team's slot: a locked one first, then the strongest. */
function findStartingGoalkeeper(players) {
  return players
    .filter((player) => player.isGoalkeeper)
    .sort((first, second) => second.isLocked - first.isLocked || compareRatings(first, second))[0];
}

/** Returns the balance of a setup, and for each team its name, color and figures. */
export function summarizeTeams(setup) {
  const teamPlayers = getTeamPlayers(setup);
  const balance = calculateBalance(teamPlayers);
  const summaries = setup.teams.map(({ index, name, color }) => ({
    index,
    name,
    color,
    playerCount: balance.sizes[index],
    goalkeeperCount: countGoalkeepers(teamPlayers[index]),
    total: balance.totals[index],
    average: balance.totals[index] / balance.sizes[index],
  }));
  return { balance, summaries };
}

/**
 * Returns the balance, and each team's summary with its `goalkeeper` and fieldPlayers, spare
 * goalkeepers included. Without isRanked, those are in alphabetical order, which reveals no ratings.
 */
export function createLineups(setup, { isRanked }) {
  const teamPlayers = getTeamPlayers(setup);
  const { balance, summaries } = summarizeTeams(setup);
  const comparePlayers = (first, second) =>
    (isRanked && compareRatings(first, second)) || compareNames(first, second);

  const lineups = summaries.map((summary, index) => {
    const players = teamPlayers[index]
      .map((player) => ({ ...player, isLocked: setup.teams[index].lockedIds.includes(player.id) }))
      .sort(comparePlayers);
    const goalkeeper = findStartingGoalkeeper(players);
    return {
      ...summary,
      goalkeeper,
      fieldPlayers: players.filter((player) => player !== goalkeeper),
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
