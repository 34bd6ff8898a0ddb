import { NEW_PLAYER_FIELDS } from '../players/playerSchema.js';
import { validateRosterSize } from '../players/roster.js';
import { getSearchKey } from '../players/searchPlayers.js';
import { sortByName } from '../players/sortPlayers.js';

function listNewPlayers(roster, importedPlayers) {
  const rosterIds = new Set(roster.map((player) => player.id));
  return importedPlayers.filter((player) => !rosterIds.has(player.id));
}

/** Returns the counts that the import preview shows. */
export function summarizeMerge(roster, importedPlayers) {
  const rosterNames = new Set(roster.map(getSearchKey));
  const newPlayers = listNewPlayers(roster, importedPlayers);
  return {
    newCount: newPlayers.length,
    updatedCount: importedPlayers.length - newPlayers.length,
    sharedNameCount: newPlayers.filter((player) => rosterNames.has(getSearchKey(player))).length,
  };
}

/**
 * Returns `roster`, sorted by name, with the players whose id matches updated and the others
 * added. Replacing a roster is a merge into an empty one.
 */
export function mergePlayers(roster, importedPlayers, { createId, timestamp }) {
  validateRosterSize(roster.length + listNewPlayers(roster, importedPlayers).length);

  const playerById = new Map(roster.map((player) => [player.id, player]));
  for (const { id = createId(), name, rating, isGoalkeeper } of importedPlayers) {
    const previous = playerById.get(id) ?? { id, ...NEW_PLAYER_FIELDS, createdAt: timestamp };
    playerById.set(id, {
      ...previous,
      name,
      rating,
      isGoalkeeper: isGoalkeeper ?? previous.isGoalkeeper,
      updatedAt: timestamp,
    });
  }
  return sortByName([...playerById.values()]);
}
