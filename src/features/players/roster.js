import { MAX_ROSTER_SIZE } from '../limits.js';
import { RuleError } from '../RuleError.js';

export function countGoalkeepers(players) {
  return players.filter((player) => player.isGoalkeeper).length;
}

export function getAvailablePlayers(players) {
  return players.filter((player) => player.available);
}

export function validateRosterSize(playerCount) {
  if (playerCount > MAX_ROSTER_SIZE) {
    const message = `playerCount must be at most ${MAX_ROSTER_SIZE}, received ${playerCount}`;
    throw new RuleError('rosterFull', message, { playerCount });
  }
}
