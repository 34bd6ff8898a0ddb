import { MAX_ROSTER_SIZE } from '../limits.js';
import { RuleError } from '../RuleError.js';

export function countGoalkeepers(players) {
  return players.filter((player) => player.isGoalkeeper).length;
}

export function getAvailablePlayers(players) {
  return players.filter((player) => player.available);
}

/** Returns `players` with `available` set for playerIds. The others keep their identity. */
export function changeAvailability(players, playerIds, available, updatedAt) {
  const ids = new Set(playerIds);
  return players.map((player) =>
    player.available !== available && ids.has(player.id)
      ? { ...player, available, updatedAt }
      : player,
  );
}

export function validateRosterSize(playerCount) {
  if (playerCount > MAX_ROSTER_SIZE) {
    const message = `playerCount must be at most ${MAX_ROSTER_SIZE}, received ${playerCount}`;
    throw new RuleError('rosterFull', message, { playerCount });
  }
}
