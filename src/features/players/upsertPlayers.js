import { NEW_PLAYER_FIELDS } from './playerSchema.js';
import { validateRosterSize } from './roster.js';
import { sortByName } from './sortPlayers.js';

const FIELD_NAMES = Object.keys(NEW_PLAYER_FIELDS);

/** Returns `player` with the defined values of `fields`; the same object if none differs. */
export function applyFields(player, fields) {
  let next = player;
  for (const fieldName of FIELD_NAMES) {
    const value = fields[fieldName];
    if (value !== undefined && value !== next[fieldName]) next = { ...next, [fieldName]: value };
  }
  return next;
}

/**
 * Returns `roster`, sorted by name, after `updates`: [{ id, name, rating, isGoalkeeper, available }].
 * An update whose id is not in the roster adds a player. An undefined field keeps its present or
 * default value. Throws the rosterFull RuleError.
 */
export function upsertPlayers(roster, updates, { createId, timestamp }) {
  const playerById = new Map(roster.map((player) => [player.id, player]));
  validateRosterSize(roster.length + updates.filter(({ id }) => !playerById.has(id)).length);

  for (const update of updates) {
    const id = update.id ?? createId();
    const previous = playerById.get(id);
    const next = applyFields(
      previous ?? { id, ...NEW_PLAYER_FIELDS, createdAt: timestamp },
      update,
    );
    if (next !== previous) playerById.set(id, { ...next, updatedAt: timestamp });
  }
  return sortByName([...playerById.values()]);
}
