// Functions from the state to the changes that keep the current teams, their Undo steps and the
// recent splits in agreement. A step is { setup, playerId, teamStyles }: the teams to return to,
// the player whom the step added or removed, and the remembered styles that it replaced.
import { changeAvailability } from '../features/players/roster.js';
import { addRecentSplit } from '../features/setups/recentSplits.js';
import { findPlayer, getSplit } from '../features/setups/setup.js';
import { selectShownSetup } from './selectors.js';

const MAX_UNDO_STEP_COUNT = 20;

/** Returns the recent splits, starting with that of the shown setup. */
export function listRecentSplits(state) {
  const setup = selectShownSetup(state);
  return setup ? addRecentSplit(state.recentSplits, getSplit(setup)) : state.recentSplits;
}

/** Makes `setup` the current teams, as a new entry of the recent splits. */
export function buildDrawChanges(state, setup, stepFields) {
  const previousSetup = state.currentSetup ?? state.viewedSetup;
  const steps = previousSetup ? [{ setup: previousSetup, ...stepFields }] : [];
  return {
    currentSetup: setup,
    viewedSetup: null,
    undoSteps: [...steps, ...state.undoSteps].slice(0, MAX_UNDO_STEP_COUNT),
    recentSplits: addRecentSplit(listRecentSplits(state), getSplit(setup)),
  };
}

/** Makes `setup`, an edit of the shown setup, the current teams and the newest recent split. */
export function buildEditChanges(state, setup, stepFields) {
  const replacedSplit = getSplit(selectShownSetup(state));
  return {
    ...buildDrawChanges(state, setup, stepFields),
    recentSplits: addRecentSplit(state.recentSplits, getSplit(setup), replacedSplit),
  };
}

/** Selects the roster player with playerId exactly when `setup` has that player. */
export function buildSelectionChanges({ players }, setup, playerId) {
  const isPlaying = findPlayer(setup, playerId) !== undefined;
  return { players: changeAvailability(players, [playerId], isPlaying, new Date().toISOString()) };
}

export function buildUndoChanges(state) {
  const [{ setup, playerId, teamStyles }, ...undoSteps] = state.undoSteps;
  return {
    currentSetup: setup,
    undoSteps,
    recentSplits: addRecentSplit(state.recentSplits, getSplit(setup)),
    ...(playerId && buildSelectionChanges(state, setup, playerId)),
    ...(teamStyles && { settings: { ...state.settings, teamStyles } }),
  };
}

/** Applies updateSetup to the current teams and to every step, so that Undo keeps the update. */
export function buildPermanentChanges({ currentSetup, undoSteps }, updateSetup) {
  return {
    currentSetup: currentSetup && updateSetup(currentSetup),
    undoSteps: undoSteps.map((step) => ({ ...step, setup: updateSetup(step.setup) })),
  };
}
