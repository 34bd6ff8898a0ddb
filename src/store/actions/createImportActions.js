import { mergePlayers } from '../../features/playerFile/mergePlayers.js';
import { applyPlayerList } from '../../features/playerList/applyPlayerList.js';
import { revertPlayerList } from '../../features/playerList/revertPlayerList.js';
import { updateSnapshots } from '../../features/setups/updateSnapshots.js';

/** Returns the players of `players` that otherPlayers does not hold as the same object. */
function listChangedPlayers(players, otherPlayers) {
  const unchangedPlayers = new Set(otherPlayers);
  return players.filter((player) => !unchangedPlayers.has(player));
}

/** The actions that change many players at once. Each clears the Undo steps of Teams. */
export function createImportActions({ getState, applyChanges, createId }, completeDeletion) {
  const createOptions = () => ({ createId, timestamp: new Date().toISOString() });

  /** Replaces the roster, and gives the current teams the values of updatedPlayers. */
  function applyRoster(players, updatedPlayers = listChangedPlayers(players, getState().players)) {
    const { currentSetup } = getState();
    applyChanges({
      players,
      currentSetup: currentSetup && updateSnapshots(currentSetup, updatedPlayers),
      undoSteps: [],
    });
  }

  return {
    importPlayers(importedPlayers, { replaceRoster }) {
      if (replaceRoster) applyRoster(mergePlayers([], importedPlayers, createOptions()), []);
      else applyRoster(mergePlayers(getState().players, importedPlayers, createOptions()));
      completeDeletion();
    },

    /** Applies the reviewed rows of a pasted list. Returns the action that undoes it. */
    confirmPlayerList(rows) {
      const previousPlayers = getState().players;
      const players = applyPlayerList(previousPlayers, rows, createOptions());
      applyRoster(players);
      completeDeletion();
      return () => applyRoster(revertPlayerList(getState().players, previousPlayers, players));
    },
  };
}
