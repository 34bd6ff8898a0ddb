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

function countTeamGoalkeepers(setup, playerId) {
  return countGoalkeepers(getTeamPlayers(setup)[findTeamOfPlayer(setup, playerId).index]);
}

/** Returns the player who goes the other way when playerId joins the team at teamIndex, or null. */
export function findLockPartner(setup, playerId, teamIndex) {
  const partner = listSwapOptions(setup, playerId).find(
    ({ team }) => team.index === teamIndex,
  )?.partner;
  const isOnlyGoalkeeper =
    findPlayer(setup, playerId).isGoalkeeper && countTeamGoalkeepers(setup, playerId) === 1;
  const sizeSpread = calculateSizeSpread(assignToTeam(setup.teams, playerId, teamIndex));
  const needsSwap = sizeSpread > 1 || (isOnlyGoalkeeper && partner?.isGoalkeeper);
  return needsSwap && partner ? partner : null;
}

function lockToOwnTeam(setup, playerId) {
  const teamIndex = findTeamOfPlayer(setup, playerId).index;
  const teams = assignToTeam(setup.teams, playerId, teamIndex, { isLocked: true });

  // A lock only removes splits, so a proved minimum stays one. The exception is a lock on one of
  // several goalkeepers in a team: it changes who fills the slots, which allows new splits.
  const changesSlots =
    findPlayer(setup, playerId).isGoalkeeper && countTeamGoalkeepers(setup, playerId) > 1;
  return updateSplit(setup, { teams, isMinimumGap: setup.isMinimumGap && !changesSlots });
}

/**
 * Locks a player to the team at teamIndex, moving the player there if needed. When that would
 * leave sizes more than 1 apart, or a team without the goalkeeper that the other can give it,
 * swappedPlayer goes the other way. Returns { setup, swappedPlayer }.
 */
export function lockPlayer(setup, playerId, teamIndex) {
  validateLocks(assignToTeam(setup.teams, playerId, teamIndex, { isLocked: true }), teamIndex);

  const lockedSetup = lockToOwnTeam(setup, playerId);
  if (findTeamOfPlayer(setup, playerId).index === teamIndex) {
    return { setup: lockedSetup, swappedPlayer: null };
  }

  const swappedPlayer = findLockPartner(setup, playerId, teamIndex);
  return {
    setup: swappedPlayer
      ? swapPlayers(lockedSetup, playerId, swappedPlayer.id)
      : movePlayer(lockedSetup, playerId, teamIndex),
    swappedPlayer,
  };
}

export function unlockPlayer(setup, playerId) {
  const teams = assignToTeam(setup.teams, playerId, findTeamOfPlayer(setup, playerId).index);
  // Fewer locks allow new splits, but none has a gap below 0.
  return updateSplit(setup, { teams, isMinimumGap: setup.isMinimumGap && setup.gap === 0 });
}
