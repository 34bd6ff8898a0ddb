import { createLargeRoster, createSavedSetups } from '../../test/createLargeData.js';
import { createPlayer, createPlayers } from '../../test/createPlayers.js';
import { createGeneratedSetup } from '../../test/createSetups.js';
import { createFakeServices, createFakeStorage } from '../../test/fakeServices.js';
import { installFakeClock } from '../../test/installFakeClock.js';
import { loadStore } from '../../test/loadStore.js';
import { createRandom } from '../features/random.js';
import { createAppStore } from './createAppStore.js';

const players = createPlayers([8, 7, 6, 5]);
const listStoredIds = (storage) =>
  storage
    .readValue('players')
    .map(({ id }) => id)
    .sort();

installFakeClock();

test('starts a write only after the previous one has finished', async () => {
  const storage = createFakeStorage({ players });
  const { actions } = await loadStore(storage);
  storage.setItem = jest.fn(() => new Promise(() => {}));

  actions.setAvailability(['p0'], false);
  await jest.advanceTimersByTimeAsync(10);
  actions.setAvailability(['p1'], false);
  await jest.advanceTimersByTimeAsync(10);

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test('writes again after a write that never settled', async () => {
  const storage = createFakeStorage({ players });
  const { actions } = await loadStore(storage);
  storage.shouldStall = () => true;
  actions.setAvailability(['p0'], false);
  await jest.advanceTimersByTimeAsync(5001);

  storage.shouldStall = () => false;

  expect(await actions.flushWrites()).toBe(true);
  expect(storage.readValue('players')[0].available).toBe(false);
});

test('logs a failed write with its cause', async () => {
  const services = createFakeServices(createFakeStorage({ players }));
  const { actions } = createAppStore(services);
  services.storage.shouldFail = ({ method }) => method === 'setItem';

  await actions.loadStoredData();
  await actions.flushWrites();

  expect(services.logError).toHaveBeenCalledWith('setItem(settings)', expect.any(Error));
});

test.each([
  ['a setting', (actions) => actions.updateSettings({ defaultTeamCount: 9 })],
  [
    'an imported rating',
    (actions) => actions.importPlayers([{ name: 'Ana', rating: 99 }], { replaceRoster: false }),
  ],
  ['a player’s name', (actions) => actions.savePlayer({ ...players[0], name: '' })],
  ['a setup’s randomness', (actions) => actions.setSetupRandomness(101)],
  ['a setup’s title', (actions) => actions.saveShownSetup('x'.repeat(41), { asNew: true })],
  ['a team’s color', (actions) => actions.setTeamStyle(0, { name: 'Reds', color: 'red' })],
])(
  'refuses an invalid value for %s with a RuleError, and changes nothing',
  async (_, runAction) => {
    const store = await loadStore(
      createFakeStorage({ players, currentSetup: createGeneratedSetup(players) }),
    );
    const previousState = store.getState();

    expect(() => runAction(store.actions)).toThrow(
      expect.objectContaining({ name: 'RuleError', code: 'invalidValue' }),
    );
    expect(store.getState()).toBe(previousState);
  },
);

describe('a pending deletion', () => {
  test('of a setup that is saved again is not restored twice', async () => {
    const setup = createGeneratedSetup(players);
    const store = await loadStore(createFakeStorage({ setups: [setup], currentSetup: setup }));
    store.actions.deleteSavedSetup(setup.id);
    store.actions.saveShownSetup('Again', { asNew: false });

    store.actions.undoDeletion();

    expect(store.getState().setups).toMatchObject([{ title: 'Again' }]);
  });

  test('of a player and a setup is undone together', async () => {
    const setup = createGeneratedSetup(players);
    const store = await loadStore(createFakeStorage({ players, setups: [setup] }));
    store.actions.deletePlayer('p0');
    store.actions.deleteSavedSetup(setup.id);

    store.actions.undoDeletion();

    expect(store.getState()).toMatchObject({ players, setups: [setup] });
  });

  async function deleteFirstPlayer(runNextAction) {
    const storage = createFakeStorage({ players });
    const { actions } = await loadStore(storage);
    actions.deletePlayer('p0');
    runNextAction(actions);
    await actions.flushWrites();
    return listStoredIds(storage);
  }

  test('stays stored across another write', async () => {
    const ids = await deleteFirstPlayer((actions) => actions.setAvailability(['p1'], false));

    expect(ids).toEqual(['p0', 'p1', 'p2', 'p3']);
  });

  test('stays stored when another player is edited', async () => {
    const ids = await deleteFirstPlayer((actions) => actions.savePlayer(players[1], 'p1'));

    expect(ids).toEqual(['p0', 'p1', 'p2', 'p3']);
  });

  test('is joined by another deletion', async () => {
    const ids = await deleteFirstPlayer((actions) => actions.deletePlayer('p1'));

    expect(ids).toEqual(['p0', 'p1', 'p2', 'p3']);
  });

  test('is completed by a pasted list', async () => {
    const ids = await deleteFirstPlayer((actions) =>
      actions.confirmPlayerList([{ playerId: 'p1', isIncluded: true }]),
    );

    expect(ids).toEqual(['p1', 'p2', 'p3']);
  });

  test('is completed by an import', async () => {
    const ids = await deleteFirstPlayer((actions) =>
      actions.importPlayers([players[1]], { replaceRoster: false }),
    );

    expect(ids).toEqual(['p1', 'p2', 'p3']);
  });
});

describe('limits', () => {
  test('refuses a 2,001st player', async () => {
    const store = await loadStore(
      createFakeStorage({ players: createLargeRoster(2000, createRandom(1)) }),
    );

    expect(() => store.actions.savePlayer(createPlayer({ name: 'Ana' }))).toThrow(
      expect.objectContaining({ code: 'rosterFull' }),
    );
  });

  test('refuses an Undo that would make 2,001 players', async () => {
    const roster = createLargeRoster(2000, createRandom(1));
    const { actions } = await loadStore(createFakeStorage({ players: roster }));
    actions.deletePlayer(roster[0].id);
    actions.savePlayer(createPlayer({ name: 'Ana' }));

    expect(actions.undoDeletion).toThrow(expect.objectContaining({ code: 'rosterFull' }));
  });

  test('refuses an import past 1,000,000 bytes', async () => {
    const { actions } = await loadStore(createFakeStorage());
    const importedPlayers = Array.from({ length: 2000 }, (_, index) => ({
      id: `${'界'.repeat(120)}${index}`,
      name: 'Ana',
      rating: 5,
    }));

    expect(() => actions.importPlayers(importedPlayers, { replaceRoster: false })).toThrow(
      expect.objectContaining({ code: 'storageFull' }),
    );
  });

  test('allows a deletion from a value that is over the limit already', async () => {
    const setups = createSavedSetups(400, createLargeRoster(22, createRandom(1)));
    const store = await loadStore(createFakeStorage({ setups }));

    store.actions.deleteSavedSetup(setups[0].id);

    expect(store.getState().setups).toHaveLength(399);
  });

  test('refuses a save past 1,000,000 bytes and changes nothing', async () => {
    const setups = createSavedSetups(400, createLargeRoster(22, createRandom(1)));
    const store = await loadStore(createFakeStorage({ setups, currentSetup: setups[0] }));
    const previousState = store.getState();

    expect(() => store.actions.saveShownSetup('One more', { asNew: true })).toThrow(
      expect.objectContaining({ code: 'storageFull' }),
    );
    expect(store.getState()).toBe(previousState);
  });
});
