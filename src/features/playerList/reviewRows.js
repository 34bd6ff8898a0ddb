// The rows of matchPlayerList as the user reviews them. Each has an `id`, its index in the text.

export const needsChoice = (row) => row.playerId === null && row.candidateIds.length > 0;

export const isNewPlayer = (row) => row.playerId === null && !needsChoice(row);

/** A row that needs a choice starts unticked, so that confirming never adds its name by mistake. */
export function createReviewRows(matchedRows) {
  return matchedRows.map((row, id) => ({
    ...row,
    id,
    isIncluded: row.isIncluded && !needsChoice(row),
  }));
}

export function updateRow(rows, rowId, changes) {
  return rows.map((row) => (row.id === rowId ? { ...row, ...changes } : row));
}

/**
 * Ticks the row and points it at playerId, or with null at a new player. A row that had this player
 * is unticked and loses the match, so no player is matched twice.
 */
export function assignRowPlayer(rows, rowId, playerId) {
  const releasedRows = rows.map((row) =>
    playerId !== null && row.playerId === playerId
      ? { ...row, playerId: null, isIncluded: false }
      : row,
  );
  return updateRow(releasedRows, rowId, { playerId, candidateIds: [], isIncluded: true });
}

/** Returns the players of `roster` whom no ticked row but the one with rowId stands for. */
export function listUnassignedPlayers(roster, rows, rowId) {
  const assignedIds = new Set(
    rows.filter((row) => row.isIncluded && row.id !== rowId).map((row) => row.playerId),
  );
  return roster.filter((player) => !assignedIds.has(player.id));
}
