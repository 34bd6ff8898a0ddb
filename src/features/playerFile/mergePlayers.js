import { getSearchKey, groupBySearchKey } from '../players/searchPlayers.js';
import { applyFields, upsertPlayers } from '../players/upsertPlayers.js';

/**
 * Returns { imported, previous } for each imported player. `previous` is the roster player with
 * that id or, without an id, with that name if it is unique in both lists. It is undefined for a
 * new player.
 */
function matchImportedPlayers(roster, importedPlayers) {
  const playerById = new Map(roster.map((player) => [player.id, player]));
  const importedIds = new Set(importedPlayers.map((player) => player.id));
  // An export has an id in every entry, and needs no names indexed.
  const needsNames = importedIds.has(undefined);
  const rosterByKey = groupBySearchKey(needsNames ? roster : []);
  const importedByKey = groupBySearchKey(needsNames ? importedPlayers : []);

  function findByName(imported) {
    const key = getSearchKey(imported);
    const namesakes = rosterByKey.get(key) ?? [];
    const isUnique = namesakes.length === 1 && importedByKey.get(key).length === 1;
    return isUnique && !importedIds.has(namesakes[0].id) ? namesakes[0] : undefined;
  }

  return importedPlayers.map((imported) => ({
    imported,
    previous: imported.id === undefined ? findByName(imported) : playerById.get(imported.id),
  }));
}

/**
 * Returns what the import preview shows. `changes` has { previous, next } for each roster player
 * whose name, rating or role would change.
 */
export function summarizeMerge(roster, importedPlayers) {
  const rosterKeys = new Set(roster.map(getSearchKey));
  const summary = { newCount: 0, updatedCount: 0, sharedNameCount: 0, changes: [] };
  for (const { imported, previous } of matchImportedPlayers(roster, importedPlayers)) {
    if (previous) {
      const next = applyFields(previous, imported);
      summary.updatedCount += 1;
      if (next !== previous) summary.changes.push({ previous, next });
    } else {
      summary.newCount += 1;
      if (rosterKeys.has(getSearchKey(imported))) summary.sharedNameCount += 1;
    }
  }
  return summary;
}

/**
 * Returns `roster`, sorted by name, with the matched players updated and the others added.
 * Replacing a roster is a merge into an empty one.
 */
export function mergePlayers(roster, importedPlayers, { createId, timestamp }) {
  const updates = matchImportedPlayers(roster, importedPlayers).map(({ imported, previous }) => ({
    ...imported,
    id: previous?.id ?? imported.id,
  }));
  return upsertPlayers(roster, updates, { createId, timestamp });
}
