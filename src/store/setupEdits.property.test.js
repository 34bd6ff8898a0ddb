import fc from 'fast-check';
import * as v from 'valibot';
import { createInputArbitrary, ratingArbitrary } from '../../test/balancing/arbitraries.js';
import { findMinimumGap, measureGap } from '../../test/balancing/enumeration.js';
import { createFakeStorage } from '../../test/fakeServices.js';
import { installFakeClock } from '../../test/installFakeClock.js';
import { loadStore } from '../../test/loadStore.js';
import { isSameSplit } from '../features/balancing/splits.js';
import { createSnapshot } from '../features/players/playerSchema.js';
import { getAvailablePlayers } from '../features/players/roster.js';
import { RuleError } from '../features/RuleError.js';
import { createLineups } from '../features/setups/lineup.js';
import { lockPlayer, unlockPlayer } from '../features/setups/lockPlayers.js';
import { listSwapOptions, movePlayer, swapPlayers } from '../features/setups/movePlayers.js';
import { findTeamOfPlayer, getSplit, getTeamPlayers } from '../features/setups/setup.js';
import { suggestEdit } from '../features/setups/suggestEdit.js';
import { storedSetupSchema } from './persistence/storedSchemas.js';
import { selectCanUndo } from './selectors.js';

/** Keeps the enumeration that checks a proof quick. */
const MAX_PLAYER_COUNT = 9;

const RUN_BY_EDIT_NAME = {
  lock: ({ actions, setup, playerId, teamIndex }) =>
    actions.editSetup(lockPlayer(setup, playerId, teamIndex).setup),
  unlock: ({ actions, setup, playerId }) => actions.editSetup(unlockPlayer(setup, playerId)),
  move: ({ actions, setup, playerId, teamIndex }) =>
    actions.editSetup(movePlayer(setup, playerId, teamIndex)),
  swap({ actions, setup, playerId, teamIndex }) {
    const option = listSwapOptions(setup, playerId)[teamIndex];
    if (option) actions.editSetup(swapPlayers(setup, playerId, option.partner.id));
  },
  add({ actions, setup, newPlayer }) {
    if (setup.players.length < MAX_PLAYER_COUNT) actions.addNewLatePlayer(newPlayer);
  },
  remove: ({ actions, playerId }) => actions.removeFromMatch(playerId),
  applySuggestion({ actions, setup }) {
    const suggestion = suggestEdit(setup);
    if (suggestion) actions.editSetup(suggestion.setup);
  },
  editRoster: ({ actions, playerId, newPlayer }) =>
    actions.savePlayer({ ...newPlayer, available: true }, playerId),
  shuffle: ({ actions }) => actions.shuffleTeams(),
  undo: ({ actions }) => actions.undoSetupChange(),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(RUN_BY_EDIT_NAME), 'lock', 'shuffle'),
  playerChoice: fc.nat(20),
  teamChoice: fc.nat(11),
  newPlayer: fc.record({
    name: fc.constant('Late'),
    rating: ratingArbitrary,
    isGoalkeeper: fc.boolean(),
  }),
});

const listIds = (setup) => setup.teams.flatMap((team) => team.playerIds).sort();
const listLocks = (setup) =>
  setup.teams.flatMap((team) => team.lockedIds.map((id) => [id, team.index]));

/** Applies one edit, and returns what checkStep needs. A refused edit counts as a step too. */
function applyEdit(store, { name, playerChoice, teamChoice, newPlayer }) {
  const { currentSetup: setup, undoSteps } = store.getState();
  const playerId = setup.players[playerChoice % setup.players.length].id;
  const teamIndex = teamChoice % setup.teamCount;
  try {
    RUN_BY_EDIT_NAME[name]({ actions: store.actions, setup, playerId, teamIndex, newPlayer });
  } catch (error) {
    if (!(error instanceof RuleError) || ['shuffle', 'applySuggestion'].includes(name)) throw error;
  }
  const before = name === 'undo' ? (undoSteps[0]?.setup ?? setup) : setup;
  return { name, playerId, before, after: store.getState().currentSetup, store };
}

function checkEverySequence(checkStep) {
  const property = fc.asyncProperty(
    createInputArbitrary({}),
    fc.constantFrom(0, 20, 100),
    fc.array(editArbitrary, { minLength: 8, maxLength: 16 }),
    async ({ players, teamCount }, randomness, edits) => {
      const store = await loadStore(createFakeStorage({ players }));
      store.actions.generateSetup({ teamCount, randomness, format: '5v5' });
      for (const edit of edits) checkStep(applyEdit(store, edit));
    },
  );
  return fc.assert(property, { numRuns: 60 });
}

installFakeClock();

test('no player is lost or doubled', () =>
  checkEverySequence(({ name, playerId, before, after }) => {
    const addedIds =
      name === 'add' ? after.players.slice(before.players.length).map(({ id }) => id) : [];
    const removedId = name === 'remove' && after !== before ? playerId : null;
    const expectedIds = [...listIds(before), ...addedIds].filter((id) => id !== removedId);
    expect(listIds(after)).toEqual(expectedIds.sort());
  }));

test('the locks of all players but the edited one hold', () =>
  checkEverySequence(({ name, playerId, before, after }) => {
    const editedId = ['lock', 'unlock', 'move', 'swap', 'remove'].includes(name) ? playerId : null;
    const locks = listLocks(before).filter(([id]) => id !== editedId);
    expect(locks.map(([id]) => [id, findTeamOfPlayer(after, id).index])).toEqual(locks);
    expect(listLocks(after)).toEqual(expect.arrayContaining(locks));
  }));

test('the displayed and stored figures match the players', () =>
  checkEverySequence(({ after }) => {
    const teams = getTeamPlayers(after);
    const totals = teams.map((team) => team.reduce((total, { rating }) => total + rating, 0));
    const { balance, lineups } = createLineups(after, { isRanked: true });
    expect(lineups.map((lineup) => lineup.total)).toEqual(totals);
    expect(after.teams.map((team) => team.strength)).toEqual(totals);
    expect(balance.gap).toBeCloseTo(measureGap(teams), 9);
    expect(after).toMatchObject({ gap: balance.gap, balanceLabel: balance.label });
  }));

test('isMinimumGap is set only while no fairer split exists', () =>
  checkEverySequence(({ after }) => {
    if (!after.isMinimumGap) return;
    const lockedTeamIndexByPlayerId = Object.fromEntries(listLocks(after));
    expect(after.gap).toBeCloseTo(findMinimumGap({ ...after, lockedTeamIndexByPlayerId }), 9);
  }));

test('every setup would load again from storage', () =>
  checkEverySequence(({ after }) => {
    expect(v.parse(storedSetupSchema, JSON.parse(JSON.stringify(after)))).toEqual(after);
  }));

test('the teams have exactly the selected roster players, with their present values', () =>
  checkEverySequence(({ after, store }) => {
    const sortById = (players) =>
      players.map(createSnapshot).sort((first, second) => (first.id < second.id ? -1 : 1));
    expect(sortById(after.players)).toEqual(
      sortById(getAvailablePlayers(store.getState().players)),
    );
  }));

test('the newest recent split is the current one', () =>
  checkEverySequence(({ after, store }) => {
    expect(isSameSplit(getSplit(after), store.getState().recentSplits[0])).toBe(true);
  }));

test('a suggestion takes no team’s last goalkeeper', () =>
  checkEverySequence(({ after }) => {
    const listGoalkeeperFlags = (setup) =>
      getTeamPlayers(setup).map((team) => team.some((player) => player.isGoalkeeper));
    const suggestedFlags = listGoalkeeperFlags(suggestEdit(after)?.setup ?? after);
    expect(
      listGoalkeeperFlags(after).filter((flag, index) => flag && !suggestedFlags[index]),
    ).toEqual([]);
  }));

test('Undo returns through the teams and locks of the last 20 steps, and no further', () => {
  const stepArbitrary = editArbitrary.filter(({ name }) => name !== 'undo');
  const property = fc.asyncProperty(
    createInputArbitrary({}),
    fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
    async ({ players, teamCount }, edits) => {
      const store = await loadStore(createFakeStorage({ players }));
      store.actions.generateSetup({ teamCount, randomness: 100, format: '5v5' });
      const describeTeams = (setup) => [getSplit(setup), listLocks(setup)];
      const expectedTeams = [];
      for (const edit of edits) {
        const { before, after } = applyEdit(store, edit);
        // Every step creates a new array of ids; a roster edit and an unchanged shuffle do not.
        const isStep = after.teams[0].playerIds !== before.teams[0].playerIds;
        if (isStep) expectedTeams.unshift(describeTeams(before));
      }

      const undoneTeams = [];
      while (selectCanUndo(store.getState())) {
        store.actions.undoSetupChange();
        undoneTeams.push(describeTeams(store.getState().currentSetup));
      }

      expect(undoneTeams).toEqual(expectedTeams.slice(0, 20));
    },
  );
  return fc.assert(property, { numRuns: 20 });
});
