import * as v from 'valibot';
import { isSameSplit } from '../../features/balancing/splits.js';
import { getAvailablePlayers } from '../../features/players/roster.js';
import { createSetup, shuffleSetup } from '../../features/setups/createSetup.js';
import { getSplit, setupTitleSchema } from '../../features/setups/setup.js';
import { validateStoredSize } from '../persistence/createChangeApplier.js';

export function createSetupActions(context, completeDeletion) {
  const { getState, applyChanges, createId, getRandomNumber } = context;

  /** Makes `setup` the current one, and the one that it replaces the target of Undo. */
  function replaceCurrentSetup(setup) {
    const { currentSetup } = getState();
    if (setup !== currentSetup) applyChanges({ currentSetup: setup, previousSetup: currentSetup });
  }

  /** Returns the changes that set `fields` on the current setup in a way that Undo keeps. */
  function buildFieldChanges(fields) {
    const { currentSetup, previousSetup } = getState();
    return {
      currentSetup: { ...currentSetup, ...fields },
      previousSetup:
        previousSetup?.id === currentSetup.id ? { ...previousSetup, ...fields } : previousSetup,
    };
  }

  return {
    replaceCurrentSetup,

    generateSetup({ teamCount, format, randomness }) {
      const { players, currentSetup } = getState();
      replaceCurrentSetup(
        createSetup({
          id: createId(),
          createdAt: new Date().toISOString(),
          players: getAvailablePlayers(players),
          previousTeams: currentSetup?.teams,
          teamCount,
          format,
          randomness,
          getRandomNumber,
        }),
      );
    },

    /** Returns { setup, isChanged }. A result with the same teammates is not applied. */
    shuffleCurrentSetup() {
      const { currentSetup } = getState();
      const setup = shuffleSetup(currentSetup, getRandomNumber);
      const isChanged = !isSameSplit(getSplit(setup), getSplit(currentSetup));
      if (isChanged) {
        replaceCurrentSetup(setup);
      } else if (setup.isMinimumGap) {
        // The same teammates have the same gap, so the proof holds for the current teams.
        applyChanges({ currentSetup: { ...currentSetup, isMinimumGap: true } });
      }
      return { setup, isChanged };
    },

    undoSetupChange() {
      const { previousSetup } = getState();
      if (previousSetup) applyChanges({ currentSetup: previousSetup, previousSetup: null });
    },

    setSetupRandomness(randomness) {
      applyChanges(buildFieldChanges({ randomness }));
    },

    /** Stores the current setup, over the saved one with its id unless asNew is set. */
    saveCurrentSetup(title, { asNew }) {
      const changes = buildFieldChanges({
        title: v.parse(setupTitleSchema, title),
        ...(asNew && { id: createId(), createdAt: new Date().toISOString() }),
      });
      const otherSetups = getState().setups.filter(({ id }) => id !== changes.currentSetup.id);
      const setups = [changes.currentSetup, ...otherSetups];
      validateStoredSize('setups', setups);
      applyChanges({ ...changes, setups });
      // Restoring a deleted setup now could pass the size limit or repeat this setup's id.
      completeDeletion('setups');
    },
  };
}
