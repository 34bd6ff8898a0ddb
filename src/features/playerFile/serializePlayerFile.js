import { createSnapshot } from '../players/playerSchema.js';

export const PLAYER_FILE_VERSION = 1;

/** Returns the text of an export file. exportedAt is an ISO timestamp. */
export function serializePlayerFile(players, exportedAt) {
  const file = { version: PLAYER_FILE_VERSION, exportedAt, players: players.map(createSnapshot) };
  return `${JSON.stringify(file, null, 2)}\n`;
}
