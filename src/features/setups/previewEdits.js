import { calculateGap, sumRatings } from '../balancing/strength.js';
import { countGoalkeepers } from '../players/roster.js';
import { findTeamOfPlayer, getTeamPlayers } from './setup.js';

/**
 * Returns previewEdit(player, targetTeam, partner): the outcome of moving `player` to targetTeam,
 * with the optional `partner` going the other way. The outcome is { sizes, goalkeeperCounts, gap,
 * teamLosingGoalkeeper }; the last is the team that the edit takes the last goalkeeper from, if any.
 */
export function createEditPreview(setup) {
  const teamPlayers = getTeamPlayers(setup);
  const initialTotals = teamPlayers.map(sumRatings);
  const initialSizes = teamPlayers.map((players) => players.length);
  const initialGoalkeeperCounts = teamPlayers.map(countGoalkeepers);
  const teamById = new Map(setup.players.map(({ id }) => [id, findTeamOfPlayer(setup, id)]));

  return function previewEdit(player, targetTeam, partner) {
    const sourceTeam = teamById.get(player.id);
    function transferAmounts(values, sentAmount, returnedAmount) {
      const changedValues = [...values];
      changedValues[sourceTeam.index] -= sentAmount - returnedAmount;
      changedValues[targetTeam.index] += sentAmount - returnedAmount;
      return changedValues;
    }

    const totals = transferAmounts(initialTotals, player.rating, partner?.rating ?? 0);
    const sizes = transferAmounts(initialSizes, 1, partner ? 1 : 0);
    const goalkeeperCounts = transferAmounts(
      initialGoalkeeperCounts,
      player.isGoalkeeper ? 1 : 0,
      partner?.isGoalkeeper ? 1 : 0,
    );
    return {
      sizes,
      goalkeeperCounts,
      gap: calculateGap(totals, sizes, Math.max(...sizes)),
      teamLosingGoalkeeper: [sourceTeam, targetTeam].find(
        ({ index }) => goalkeeperCounts[index] === 0 && initialGoalkeeperCounts[index] > 0,
      ),
    };
  };
}

/** Returns { player, team } for each player who is not locked. */
export function listUnlockedPlayers(setup) {
  const teamPlayers = getTeamPlayers(setup);
  return setup.teams.flatMap((team) =>
    teamPlayers[team.index]
      .filter((player) => !team.lockedIds.includes(player.id))
      .map((player) => ({ player, team })),
  );
}
