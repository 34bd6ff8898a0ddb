import { upsertPlayers } from '../players/upsertPlayers.js';

/**
 * Returns `roster`, sorted by name, with exactly the included rows available. A row with a playerId
 * updates that player's rating and role where it has them, and any other row adds a player.
 * Unchanged players keep their identity. Throws the rosterFull RuleError.
 */
export function applyPlayerList(roster, rows, { createId, timestamp }) {
  const rosterIds = new Set(roster.map((player) => player.id));
  const selections = rows
    .filter((row) => row.isIncluded)
    .map(({ playerId, name, rating, isGoalkeeper }) => ({
      ...(rosterIds.has(playerId) ? { id: playerId } : { name }),
      rating,
      isGoalkeeper,
      available: true,
    }));
  const selectedIds = new Set(selections.map(({ id }) => id));
  const deselections = roster
    .filter(({ id }) => !selectedIds.has(id))
    .map(({ id }) => ({ id, available: false }));
  return upsertPlayers(roster, [...selections, ...deselections], { createId, timestamp });
}
