// A deleted player or saved setup leaves the state at once and waits in pendingDeletion, which is
// null or { players, setups }. It leaves storage when the deletion completes.
import { insertByName } from '../../features/players/sortPlayers.js';

const UNDO_TIMEOUT_MS = 5000;

/** Returns the pending entries of `key`, except one that has been saved again under its id. */
function listRestorableEntries(state, key) {
  const entries = state.pendingDeletion?.[key] ?? [];
  return entries.filter((entry) => state[key].every(({ id }) => id !== entry.id));
}

/** Returns the value to write for `key`. An entry stays stored while its deletion can be undone. */
export function getStoredValue(state, key) {
  const entries = listRestorableEntries(state, key);
  return entries.length > 0 ? [...state[key], ...entries] : state[key];
}

export function createDeletionActions({ getState, setState, applyChanges, writer }) {
  let completionTimeout;

  function completeDeletion() {
    const { pendingDeletion } = getState();
    if (!pendingDeletion) return;
    clearTimeout(completionTimeout);
    setState({ pendingDeletion: null });
    const changedKeys = Object.keys(pendingDeletion).filter(
      (key) => pendingDeletion[key].length > 0,
    );
    changedKeys.forEach(writer.scheduleWrite);
  }

  /** Joins the pending deletion, if any, and restarts its timeout. */
  function startDeletion(key, id) {
    const state = getState();
    const entry = state[key].find((candidate) => candidate.id === id);
    if (!entry) return;
    const pending = state.pendingDeletion ?? { players: [], setups: [] };
    applyChanges({
      [key]: state[key].filter((candidate) => candidate !== entry),
      pendingDeletion: { ...pending, [key]: [...listRestorableEntries(state, key), entry] },
    });
    clearTimeout(completionTimeout);
    completionTimeout = setTimeout(completeDeletion, UNDO_TIMEOUT_MS);
  }

  return {
    completeDeletion,
    deletePlayer: (playerId) => startDeletion('players', playerId),
    deleteSavedSetup: (setupId) => startDeletion('setups', setupId),

    undoDeletion() {
      const state = getState();
      applyChanges({
        players: listRestorableEntries(state, 'players').reduce(insertByName, state.players),
        setups: getStoredValue(state, 'setups'),
        pendingDeletion: null,
      });
      clearTimeout(completionTimeout);
    },
  };
}
