import { insertByName } from '../../features/players/sortPlayers.js';

const UNDO_TIMEOUT_MS = 5000;

/**
 * A deleted player or saved setup leaves the state at once and waits in pendingDeletion. It leaves
 * storage when the deletion completes.
 */
export function createDeletionActions({ getState, setState, applyChanges, writer }) {
  let completionTimeout;

  /** With `key`, completes only a deletion from that key. */
  function completeDeletion(key) {
    const { pendingDeletion } = getState();
    if (!pendingDeletion || (key && key !== pendingDeletion.key)) return;
    clearTimeout(completionTimeout);
    setState({ pendingDeletion: null });
    writer.scheduleWrite(pendingDeletion.key);
  }

  function startDeletion(key, id) {
    const entries = getState()[key];
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) return;
    completeDeletion();
    applyChanges({
      [key]: entries.filter((candidate) => candidate !== entry),
      pendingDeletion: { key, entry },
    });
    completionTimeout = setTimeout(() => completeDeletion(), UNDO_TIMEOUT_MS);
  }

  return {
    completeDeletion,
    deletePlayer: (playerId) => startDeletion('players', playerId),
    deleteSavedSetup: (setupId) => startDeletion('setups', setupId),

    undoDeletion() {
      const { pendingDeletion, players, setups } = getState();
      if (!pendingDeletion) return;
      clearTimeout(completionTimeout);
      const { key, entry } = pendingDeletion;
      const entries = key === 'players' ? insertByName(players, entry) : [...setups, entry];
      applyChanges({ [key]: entries, pendingDeletion: null });
    },
  };
}
