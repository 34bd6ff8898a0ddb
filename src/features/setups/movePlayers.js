import { calculateGap, sumRatings } from '../balancing/strength.js';
import { RuleError } from '../RuleError.js';
import {
  assignToTeam,
  findPlayer,
  findTeamOfPlayer,
  getTeamPlayers,
  isPlayerLocked,
  updateSplit,
} from './setup.js';
import { calculateSizeSpread, validateTeams } from './setupRules.js';

const MAX_SIZE_SPREAD = 2;

/** Moves a player, and the player's lock, to the team at teamIndex. */
export function movePlayer(setup, playerId, teamIndex) {
  const isLocked = isPlayerLocked(setup, playerId);
  const teams = assignToTeam(setup.teams, playerId, teamIndex, { isLocked });

  // Removals can leave sizes further apart than the limit; a move that evens them is allowed.
  const sourceSize = findTeamOfPlayer(setup, playerId).playerIds.length;
  const isToSmallerTeam = setup.teams[teamIndex].playerIds.length < sourceSize;
  if (calculateSizeSpread(teams) > MAX_SIZE_SPREAD && !isToSmallerTeam) {
    const sizes = teams.map((team) => team.playerIds.length);
    const message = `team sizes must differ by at most ${MAX_SIZE_SPREAD}, received ${sizes}`;
    throw new RuleError('sizesTooUneven', message, { sizes });
  }
  validateTeams(teams, teamIndex);
  return updateSplit(setup, { teams });
}

/** Exchanges a player with partnerId, an unlocked player of another team. A lock moves along. */
export function swapPlayers(setup, playerId, partnerId) {
  const sourceIndex = findTeamOfPlayer(setup, playerId).index;
  const targetIndex = findTeamOfPlayer(setup, partnerId).index;
  const isLocked = isPlayerLocked(setup, playerId);
  const movedTeams = assignToTeam(setup.teams, playerId, targetIndex, { isLocked });
  const teams = assignToTeam(movedTeams, partnerId, sourceIndex);
  validateTeams(teams, targetIndex);
  return updateSplit(setup, { teams });
}

/** Returns { partner, team, gap } for each unlocked player of another team, smallest gap first. */
export function listSwapOptions(setup, playerId) {
  const player = findPlayer(setup, playerId);
  const sourceIndex = findTeamOfPlayer(setup, playerId).index;
  const teamPlayers = getTeamPlayers(setup);
  const totals = teamPlayers.map(sumRatings);
  const sizes = teamPlayers.map((players) => players.length);

  function createOption(team, partner) {
    const swappedTotals = [...totals];
    swappedTotals[sourceIndex] += partner.rating - player.rating;
    swappedTotals[team.index] -= partner.rating - player.rating;
    return { partner, team, gap: calculateGap(swappedTotals, sizes, Math.max(...sizes)) };
  }

  return setup.teams
    .filter((team) => team.index !== sourceIndex)
    .flatMap((team) =>
      teamPlayers[team.index]
        .filter((partner) => !team.lockedIds.includes(partner.id))
        .map((partner) => createOption(team, partner)),
    )
    .sort((first, second) => first.gap - second.gap);
}
