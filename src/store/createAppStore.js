import { createStore } from 'zustand/vanilla';
import { createDeletionActions, getStoredValue } from './actions/createDeletionActions.js';
import { createImportActions } from './actions/createImportActions.js';
import { createLoadActions } from './actions/createLoadActions.js';
import { createPlayerActions } from './actions/createPlayerActions.js';
import { createRecoveryActions } from './actions/createRecoveryActions.js';
import { createSetupActions } from './actions/createSetupActions.js';
import { createChangeApplier, validateLoaded } from './persistence/createChangeApplier.js';
import { createWriter } from './persistence/createWriter.js';
import { limitCallDuration } from './persistence/limitCallDuration.js';
import { MIGRATIONS } from './persistence/migrations.js';
import { DEFAULT_VALUES, STORAGE_KEYS } from './persistence/storedKeys.js';

const INITIAL_STATE = {
  // Stored: players (sorted by name), setups, currentSetup, recentSplits and settings.
  ...DEFAULT_VALUES,

  matchChoices: {}, // where the user left the defaults in Match setup
  viewedSetup: null, // the saved setup that Teams shows in place of the current one
  undoSteps: [], // newest first
  pendingDeletion: null,

  loadStatus: 'loading', // or 'ready', or 'newerSchema'
  unreadKeys: STORAGE_KEYS, // while there are any, nothing is changed or written
  hasWriteError: false,
  corruptValues: [], // found at this start: { sourceKey, recoveryKey, rawValue, loadedCount }
  recoveryCopies: [], // in storage: { sourceKey, recoveryKey, createdAt }
};

/** Returns a zustand store with an `actions` property. An action that is refused throws RuleError. */
export function createAppStore(services, migrations = MIGRATIONS) {
  const { createId, getRandomNumber, logError } = services;
  const store = createStore(() => INITIAL_STATE);
  const { getState, setState } = store;
  const storage = limitCallDuration(services.storage);
  const writer = createWriter(store, storage, getStoredValue, logError);
  const applyChanges = createChangeApplier(store, writer);
  const context = { getState, setState, applyChanges, createId, getRandomNumber };

  const deletionActions = createDeletionActions({ ...context, writer });
  const actions = {
    ...createLoadActions({ ...context, writer, storage, migrations, logError }),
    ...createRecoveryActions({ ...context, storage }),
    ...deletionActions,
    ...createPlayerActions(context),
    ...createImportActions(context, deletionActions.completeDeletion),
    ...createSetupActions(context),
    flushWrites: writer.flushWrites,
    validateLoaded: () => validateLoaded(getState()),

    updateMatchChoices(changes) {
      setState({ matchChoices: { ...getState().matchChoices, ...changes } });
    },

    updateSettings(changes) {
      const hasNewDefault = 'defaultTeamCount' in changes || 'defaultRandomness' in changes;
      applyChanges({
        settings: { ...getState().settings, ...changes },
        ...(hasNewDefault && { matchChoices: {} }),
      });
    },
  };
  return { ...store, actions };
}
