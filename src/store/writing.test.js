import { createLargeRoster, createSavedSetups } from '../../test/createLargeData.js';
import { createPlayer, createPlayers } from '../../test/createPlayers.js';
import { createFakeStorage } from '../../test/fakeServices.js';
import { installFakeClock } from '../../test/installFakeClock.js';
import { loadStore } from '../../test/loadStore.js';
import { createRandom } from '../features/random.js';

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

describe('a pending deletion', () => {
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

  test('is completed by another deletion', async () => {
    const ids = await deleteFirstPlayer((actions) => actions.deletePlayer('p1'));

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

  test('refuses a save past 1,000,000 bytes and changes nothing', async () => {
    const setups = createSavedSetups(400, createLargeRoster(22, createRandom(1)));
    const store = await loadStore(createFakeStorage({ setups, currentSetup: setups[0] }));
    const previousState = store.getState();

    expect(() => store.actions.saveCurrentSetup('One more', { asNew: true })).toThrow(
      expect.objectContaining({ code: 'storageFull' }),
    );
    expect(store.getState()).toBe(previousState);
  });
});
