import { createPlayers } from '../../test/createPlayers.js';
import { createFakeStorage } from '../../test/fakeServices.js';
import { installFakeClock } from '../../test/installFakeClock.js';
import { loadStore } from '../../test/loadStore.js';
import { isSameSplit } from '../features/balancing/splits.js';
import { movePlayer } from '../features/setups/movePlayers.js';
import { findPlayer, getSplit } from '../features/setups/setup.js';

const players = createPlayers([8, 7, 7, 6, 6, 5, 5, 4, 4, 2]);
const MATCH = { teamCount: 2, format: '5v5', randomness: 40 };

async function generateMatch(storage = createFakeStorage({ players })) {
  const { actions, getState } = await loadStore(storage);
  actions.generateSetup(MATCH);
  await actions.flushWrites();
  return { actions, getState, storage, getCurrentSplit: () => getSplit(getState().currentSetup) };
}

installFakeClock();

describe('recent splits', () => {
  test('give other teams to a Generate after a restart', async () => {
    const { storage, getCurrentSplit } = await generateMatch();
    storage.textByKey.delete('currentSetup');

    const nextMatch = await generateMatch(storage);

    expect(isSameSplit(nextMatch.getCurrentSplit(), getCurrentSplit())).toBe(false);
  });

  test('are the last 10', async () => {
    const { actions, getState, getCurrentSplit } = await generateMatch();

    const splits = Array.from({ length: 12 }, () => actions.shuffleTeams() && getCurrentSplit());

    expect(getState().recentSplits).toEqual(splits.slice(-10).reverse());
  });

  test('have their newest replaced by an edit', async () => {
    const { actions, getState, getCurrentSplit } = await generateMatch();

    actions.editSetup(movePlayer(getState().currentSetup, getCurrentSplit()[0][0], 1));

    expect(getState().recentSplits).toEqual([getCurrentSplit()]);
  });

  test('have the split of an Undo moved to the front', async () => {
    const { actions, getState } = await generateMatch();
    actions.shuffleTeams();
    const [secondSplit, firstSplit] = getState().recentSplits;

    actions.undoSetupChange();

    expect(getState().recentSplits).toEqual([firstSplit, secondSplit]);
  });
});

describe('Undo', () => {
  test('keeps a title and a randomness that were set since', async () => {
    const { actions, getState } = await generateMatch();
    actions.shuffleTeams();
    actions.saveShownSetup('Thursday', { asNew: true });
    actions.setSetupRandomness(75);

    actions.undoSetupChange();

    expect(getState().currentSetup).toMatchObject({
      id: getState().setups[0].id,
      title: 'Thursday',
      randomness: 75,
    });
  });

  test('of a team style also forgets it', async () => {
    const { actions, getState } = await generateMatch();
    actions.setTeamStyle(0, { name: 'Reds', color: '#D32F2F' });

    actions.undoSetupChange();
    actions.generateSetup(MATCH);

    expect(getState().currentSetup.teams[0].name).toBe('Team 1');
  });

  test('leaves the selection of other players as it is now', async () => {
    const { actions, getState } = await generateMatch();
    actions.removeFromMatch('p0');
    actions.setAvailability(['p1'], false);

    actions.undoSetupChange();

    expect(getState().players.filter((player) => !player.available)).toMatchObject([{ id: 'p1' }]);
  });

  test.each([
    ['an import', (actions) => actions.importPlayers([players[0]], { replaceRoster: false })],
    [
      'a pasted list',
      (actions) => actions.confirmPlayerList([{ playerId: 'p0', isIncluded: true }]),
    ],
  ])('has no steps after %s', async (_, runAction) => {
    const { actions, getState } = await generateMatch();
    actions.shuffleTeams();

    runAction(actions);

    expect(getState().undoSteps).toEqual([]);
  });
});

test.each([
  [false, 1],
  [true, 8],
])(
  'an import with replaceRoster %s leaves the rating %i in the current teams',
  async (replaceRoster, expectedRating) => {
    const { actions, getState } = await generateMatch();

    actions.importPlayers([{ id: 'p0', name: 'P0', rating: 1 }], { replaceRoster });

    expect(findPlayer(getState().currentSetup, 'p0').rating).toBe(expectedRating);
  },
);
