import { createPlayers } from '../../test/createPlayers.js';
import { createGeneratedSetup } from '../../test/createSetups.js';
import { createFakeStorage } from '../../test/fakeServices.js';
import storedVersion1 from '../../test/fixtures/storedVersion1.json';
import { installFakeClock } from '../../test/installFakeClock.js';
import { loadStore } from '../../test/loadStore.js';
import { MIGRATIONS } from './persistence/migrations.js';

const players = createPlayers([8, 7, 6, 5]);
const setup = createGeneratedSetup(players);

const listRecoveredTexts = (storage) =>
  [...storage.textByKey].filter(([key]) => key.startsWith('recovery/')).map(([, text]) => text);

function createFailingStorage(storedValues, failingMethod, keyPrefix) {
  const storage = createFakeStorage(storedValues);
  storage.shouldFail = ({ method, key }) => method === failingMethod && key.startsWith(keyPrefix);
  return storage;
}

installFakeClock();

test('loads version 1 data whole', async () => {
  const store = await loadStore(createFakeStorage(storedVersion1));

  expect(store.getState()).toMatchObject({ ...storedVersion1, corruptValues: [] });
});

test('writes only the schema version on a first start', async () => {
  const storage = createFakeStorage();

  await loadStore(storage);

  expect(storage.listWrittenKeys()).toEqual(['settings']);
  expect(storage.readValue('settings').schemaVersion).toBe(1);
});

test('writes nothing when the schema is newer', async () => {
  const storage = createFakeStorage({ players: { shape: 'new' }, settings: { schemaVersion: 2 } });

  await loadStore(storage);

  expect(storage.listWrittenKeys()).toEqual([]);
});

describe('corrupt value', () => {
  const brokenSetup = { ...setup, id: 'broken', players: setup.players.slice(1) };

  test.each([
    ['players', 'invalid JSON', '[{"id"', []],
    ['players', 'the wrong type', '{}', []],
    ['players', 'an invalid entry', JSON.stringify([...players, { id: 'x' }]), players],
    ['players', 'a repeated id', JSON.stringify([...players, players[0]]), players],
    ['setups', 'a missing snapshot', JSON.stringify([brokenSetup, setup]), [setup]],
    ['currentSetup', 'a missing snapshot', JSON.stringify(brokenSetup), null],
    [
      'settings',
      'an invalid field',
      '{"defaultTeamCount":9,"defaultRandomness":55}',
      expect.objectContaining({ defaultTeamCount: 2, defaultRandomness: 55 }),
    ],
  ])('%s with %s is copied, and its valid part loads', async (key, _, rawValue, expectedValue) => {
    const storage = createFakeStorage({ [key]: rawValue });

    const store = await loadStore(storage);

    expect(store.getState()[key]).toEqual(expectedValue);
    expect(listRecoveredTexts(storage)).toEqual([rawValue]);
  });

  test('is not overwritten while its copy cannot be written', async () => {
    const storage = createFailingStorage({ players: 'broken' }, 'setItem', 'recovery/');
    const { actions } = await loadStore(storage);

    actions.savePlayer(players[0]);
    await actions.flushWrites();

    expect(storage.textByKey.get('players')).toBe('broken');
  });

  test('does not replace an earlier copy', async () => {
    const storage = createFakeStorage({ players: 'first' });
    await loadStore(storage);
    storage.textByKey.set('players', 'second');
    jest.advanceTimersByTime(1000);

    await loadStore(storage);

    expect(listRecoveredTexts(storage)).toEqual(['first', 'second']);
  });
});

describe('failed read', () => {
  test('refuses changes to that key', async () => {
    const { actions } = await loadStore(createFailingStorage({ players }, 'getItem', 'players'));

    expect(() => actions.savePlayer(players[0])).toThrow(
      expect.objectContaining({ code: 'dataNotLoaded' }),
    );
  });

  test('does not take null on a retry to mean empty', async () => {
    const storage = createFailingStorage({}, 'getItem', 'players');
    const store = await loadStore(storage);

    storage.shouldFail = () => false;
    await store.actions.retryLoad();

    expect(store.getState().unreadKeys).toEqual(['players']);
  });

  test('of settings leaves the other keys unwritten, since their version is unknown', async () => {
    const storedValues = { players: { shape: 'new' }, settings: { schemaVersion: 2 } };
    const storage = createFailingStorage(storedValues, 'getItem', 'settings');

    await loadStore(storage);

    expect(storage.listWrittenKeys()).toEqual([]);
  });
});

describe('migration', () => {
  const capitalizeNames = (value) =>
    value.map((player) => ({ ...player, name: player.name.toUpperCase() }));
  const migrations = [...MIGRATIONS, { version: 2, migrateByKey: { players: capitalizeNames } }];
  const storedValues = {
    players: [{ ...players[0], name: 'ana' }],
    settings: { schemaVersion: 1 },
  };

  test('stores the migrated values before the new version', async () => {
    const storage = createFakeStorage(storedValues);

    await loadStore(storage, migrations);

    expect(storage.readValue('players')[0].name).toBe('ANA');
    expect(storage.readValue('settings').schemaVersion).toBe(2);
    expect(storage.listWrittenKeys().at(-1)).toBe('settings');
  });

  test.each(['getItem', 'setItem'])('keeps the old version when %s fails', async (method) => {
    const storage = createFailingStorage(storedValues, method, 'players');

    await loadStore(storage, migrations);

    expect(storage.readValue('settings').schemaVersion).toBe(1);
  });

  test('skips steps that the stored version includes', async () => {
    const storage = createFakeStorage({ ...storedValues, settings: { schemaVersion: 2 } });

    const store = await loadStore(storage, migrations);

    expect(store.getState().players[0].name).toBe('ana');
  });
});
