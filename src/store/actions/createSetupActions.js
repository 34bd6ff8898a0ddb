import { isSameSplit } from '../../features/balancing/splits.js';
import { getAvailablePlayers } from '../../features/players/roster.js';
import { parseValue } from '../../features/RuleError.js';
import { removePlayer } from '../../features/setups/changeAttendance.js';
import { createSetup, hasOtherSplit, shuffleSetup } from '../../features/setups/createSetup.js';
import { getSplit, setupTitleSchema, updateSplit } from '../../features/setups/setup.js';
import { rememberTeamStyle, styleTeam } from '../../features/setups/teamStyle.js';
import { updateSnapshots } from '../../features/setups/updateSnapshots.js';
import { validateLoaded } from '../persistence/createChangeApplier.js';
import { selectCanUndo, selectShownSetup } from '../selectors.js';
import {
  buildDrawChanges,
  buildEditChanges,
  buildPermanentChanges,
  buildSelectionChanges,
  buildUndoChanges,
  listRecentSplits,
} from '../setupChanges.js';

const isRepeatedSplit = (setup, recentSplits) =>
  setup.randomness > 0 && recentSplits.some((split) => isSameSplit(getSplit(setup), split));

/** These act on the shown setup. The first change to a viewed one makes it the current teams. */
export function createSetupActions({
  getState,
  setState,
  applyChanges,
  createId,
  getRandomNumber,
}) {
  const getShownSetup = () => selectShownSetup(getState());
  const editSetup = (setup) => applyChanges(buildEditChanges(getState(), setup));

  /** Returns the changes that set `fields` on the current setup in a way that Undo keeps. */
  function buildFieldChanges(fields) {
    const { id } = getState().currentSetup;
    return buildPermanentChanges(getState(), (setup) =>
      setup.id === id ? { ...setup, ...fields } : setup,
    );
  }

  /** Keeps the team order when the teammates stay, and adds no Undo step to the current teams. */
  function applyUnchangedShuffle(setup, isMinimumGap) {
    const provedSetup = updateSplit(setup, { isMinimumGap });
    if (!getState().viewedSetup) applyChanges({ currentSetup: provedSetup });
    else if (setup !== getShownSetup()) editSetup(provedSetup);
  }

  return {
    editSetup,

    /** Shows a saved setup on Teams, or with null the current teams. Nothing stored changes. */
    viewSetup: (viewedSetup) => setState({ viewedSetup }),

    /** Returns { isRepeat }: whether every allowed split was a recent one. */
    generateSetup({ teamCount, format, randomness }) {
      const state = { ...getState(), viewedSetup: null };
      validateLoaded(state);
      const recentSplits = listRecentSplits(state);
      const setup = createSetup({
        id: createId(),
        createdAt: new Date().toISOString(),
        players: getAvailablePlayers(state.players),
        teamStyles: state.settings.teamStyles,
        teamCount,
        format,
        randomness,
        recentSplits,
        getRandomNumber,
      });
      applyChanges(buildDrawChanges(state, setup));
      return { isRepeat: isRepeatedSplit(setup, recentSplits) };
    },

    /** Returns { setup, isRepeat, isChanged, isOnlySplit }; the last holds at any randomness. */
    shuffleTeams() {
      const state = getState();
      const previousSetup = updateSnapshots(getShownSetup(), state.players);
      const recentSplits = listRecentSplits(state);
      const setup = shuffleSetup(previousSetup, { recentSplits, getRandomNumber });

      const isChanged = !isSameSplit(getSplit(setup), getSplit(previousSetup));
      if (isChanged) applyChanges(buildDrawChanges(state, setup));
      else applyUnchangedShuffle(previousSetup, setup.isMinimumGap);
      const isOnlySplit = !isChanged && !hasOtherSplit(setup, getRandomNumber);
      return { setup, isRepeat: isRepeatedSplit(setup, recentSplits), isChanged, isOnlySplit };
    },

    removeFromMatch(playerId) {
      const setup = removePlayer(getShownSetup(), playerId);
      applyChanges({
        ...buildEditChanges(getState(), setup, { playerId }),
        ...buildSelectionChanges(getState(), setup, playerId),
      });
    },

    setTeamStyle(teamIndex, style) {
      const { settings } = getState();
      const setup = styleTeam(getShownSetup(), teamIndex, style);
      const teamStyles = rememberTeamStyle(settings.teamStyles, setup.teams[teamIndex]);
      applyChanges({
        ...buildEditChanges(getState(), setup, { teamStyles: settings.teamStyles }),
        settings: { ...settings, teamStyles },
      });
    },

    setSetupRandomness(randomness) {
      const { viewedSetup } = getState();
      if (viewedSetup) setState({ viewedSetup: { ...viewedSetup, randomness } });
      else applyChanges(buildFieldChanges({ randomness }));
    },

    undoSetupChange() {
      if (selectCanUndo(getState())) applyChanges(buildUndoChanges(getState()));
    },

    /** Stores the shown setup, over the saved one with its id unless asNew is set. */
    saveShownSetup(title, { asNew }) {
      const savedAt = new Date().toISOString();
      const fields = {
        title: parseValue(setupTitleSchema, title, 'title'),
        ...(asNew && { id: createId(), createdAt: savedAt }),
      };
      const setup = { ...getShownSetup(), ...fields, savedAt };
      applyChanges({
        ...(getState().viewedSetup ? { viewedSetup: setup } : buildFieldChanges(fields)),
        setups: [setup, ...getState().setups.filter(({ id }) => id !== setup.id)],
      });
    },
  };
}
