import { findSavedCopy, getSaveTime } from '../features/setups/savedSetups.js';

/** Returns the setup that Teams shows. */
export function selectShownSetup(state) {
  return state.viewedSetup ?? state.currentSetup;
}

export function selectCanUndo(state) {
  return state.undoSteps.length > 0 && !state.viewedSetup;
}

/** Returns when `setup` was saved as it is now, or null. A failed write leaves that in doubt. */
export function selectSaveTime({ setups, hasWriteError }, setup) {
  const savedCopy = hasWriteError ? null : findSavedCopy(setups, setup);
  return savedCopy && getSaveTime(savedCopy);
}

/** The one rule for whether an individual rating appears outside a form that edits it. */
export function selectShowsRatings({ settings, unreadKeys }) {
  return !settings.hideRatings && !unreadKeys.includes('settings');
}

export function selectShowsRatingsInImage(state) {
  return selectShowsRatings(state) && state.settings.showRatingsInImage;
}
