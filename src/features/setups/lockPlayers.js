import { countGoalkeepers } from '../players/roster.js';
import { listSwapOptions, movePlayer, swapPlayers } from './movePlayers.js';
import {
  assignToTeam,
  findPlayer,
  findTeamOfPlayer,
  getTeamPlayers,
  updateSplit,
} from './setup.js';
import { calculateSizeSpread, validateLocks } from './setupRules.js';

/** Returns the player of the team at teamIndex, of the same role if any, who leaves the least gap. */
function findExchangePartner(setup, playerId, teamIndex) {
  const { isGoalkeeper } = findPlayer(setup, playerId);
  const partners = listSwapOptions(setup, playerId)
    .filter(({ team }) => team.index === teamIndex)
    .map(({ partner }) => partner);
  return partners.find((partner) => partner.isGoalkeeper === isGoalkeeper) ?? partners[0] ?? null;
}

function lockInPlace(setup, playerId) {
  const teamIndex = findTeamOfPlayer(setup, playerId).index;
  const teams = assignToTeam(setup.teams, playerId, teamIndex, { isLocked: true });

  // A lock only removes splits, so a proved minimum stays one. The exception is a lock on one of
  // several goalkeepers in a team: it changes who fills the slots, which allows new splits.
  const changesSlots =
    findPlayer(setup, playerId).isGoalkeeper &&
    countGoalkeepers(getTeamPlayers(setup)[teamIndex]) > 1;
  return updateSplit(setup, { teams, isMinimumGap: setup.isMinimumGap && !changesSlots });
}

/**
 * Locks a player to the team at teamIndex, moving the player there if needed. When that would
 * leave sizes more than 1 apart, exchangedPlayer goes the other way.
 * Returns { setup, exchangedPlayer }.
 */
export function lockPlayer(setup, playerId, teamIndex) {
  const movedTeams = assignToTeam(setup.teams, playerId, teamIndex, { isLocked: true });
  validateLocks(movedTeams, teamIndex);

  const lockedSetup = lockInPlace(setup, playerId);
  if (findTeamOfPlayer(setup, playerId).index === teamIndex) {
    return { setup: lockedSetup, exchangedPlayer: null };
  }

  const exchangedPlayer =
    calculateSizeSpread(movedTeams) > 1 ? findExchangePartner(setup, playerId, teamIndex) : null;
  return {
    setup: exchangedPlayer
      ? swapPlayers(lockedSetup, playerId, exchangedPlayer.id)
      : movePlayer(lockedSetup, playerId, teamIndex),
    exchangedPlayer,
  };
}

export function unlockPlayer(setup, playerId) {
  const teams = assignToTeam(setup.teams, playerId, findTeamOfPlayer(setup, playerId).index);
  // Fewer locks allow new splits, but none has a gap below 0.
  return updateSplit(setup, { teams, isMinimumGap: setup.isMinimumGap && setup.gap === 0 });
}
