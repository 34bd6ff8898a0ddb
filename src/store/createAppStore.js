import { createStore } from 'zustand/vanilla';
import { createDeletionActions } from './actions/createDeletionActions.js';
import { createLoadActions } from './actions/createLoadActions.js';
import { createPlayerActions } from './actions/createPlayerActions.js';
import { createRecoveryActions } from './actions/createRecoveryActions.js';
import { createSetupActions } from './actions/createSetupActions.js';
import { createChangeApplier } from './persistence/createChangeApplier.js';
import { createWriter } from './persistence/createWriter.js';
import { MIGRATIONS } from './persistence/migrations.js';
import { DEFAULT_VALUES, STORAGE_KEYS } from './persistence/storedSchemas.js';

const INITIAL_STATE = {
  // Stored: players (sorted by name), setups, currentSetup and settings.
  ...DEFAULT_VALUES,

  previousSetup: null,
  pendingDeletion: null, // { key, entry }

  loadStatus: 'loading', // or 'ready', or 'newerSchema'
  unreadKeys: STORAGE_KEYS, // these can be neither changed nor written
  hasWriteError: false,
  corruptValues: [], // found during this run: { sourceKey, recoveryKey, rawValue }
  recoveryCopies: [], // found in storage: { sourceKey, recoveryKey, createdAt }
};

/** Returns a zustand store with an `actions` property. An action that is refused throws RuleError. */
export function createAppStore({ storage, createId, getRandomNumber }, migrations = MIGRATIONS) {
  const store = createStore(() => INITIAL_STATE);
  const writer = createWriter(store, storage);
  const applyChanges = createChangeApplier(store, writer);
  const { getState, setState } = store;
  const context = {
    getState,
    setState,
    applyChanges,
    writer,
    storage,
    migrations,
    createId,
    getRandomNumber,
  };

  const deletionActions = createDeletionActions(context);
  const actions = {
    ...createLoadActions(context),
    ...createRecoveryActions(context),
    ...deletionActions,
    ...createPlayerActions(context, deletionActions.completeDeletion),
    ...createSetupActions(context, deletionActions.completeDeletion),
    updateSettings: (changes) => applyChanges({ settings: { ...getState().settings, ...changes } }),
  };
  return { ...store, actions };
}
