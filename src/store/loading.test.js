import { createPlayers } from '../../test/createPlayers.js';
import { createGeneratedSetup } from '../../test/createSetups.js';
import { createFakeStorage } from '../../test/fakeServices.js';
import storedVersion1 from '../../test/fixtures/storedVersion1.json';
import storedVersion2 from '../../test/fixtures/storedVersion2.json';
import { installFakeClock } from '../../test/installFakeClock.js';
import { loadStore } from '../../test/loadStore.js';
import { MIGRATIONS } from './persistence/migrations.js';

const players = createPlayers([8, 7, 6, 5]);
const setup = createGeneratedSetup(players);

const listRecoveredTexts = (storage) =>
  [...storage.textByKey].filter(([key]) => key?.startsWith('recovery/')).map(([, text]) => text);

function createFailingStorage(storedValues, failingMethod, keyPrefix) {
  const storage = createFakeStorage(storedValues);
  storage.shouldFail = ({ method, key }) => method === failingMethod && key?.startsWith(keyPrefix);
  return storage;
}

installFakeClock();

test.each([
  [1, storedVersion1],
  [2, storedVersion2],
])(
  'loads version %i data whole, also after the first start has stored it',
  async (_, storedValues) => {
    const storage = createFakeStorage(storedValues);
    const settings = { ...storedValues.settings, schemaVersion: 2 };
    const expectedState = { ...storedValues, settings, corruptValues: [], recoveryCopies: [] };

    expect((await loadStore(storage)).getState()).toMatchObject(expectedState);
    expect((await loadStore(storage)).getState()).toMatchObject(expectedState);
  },
);

test('writes nothing on a start with current data', async () => {
  const storage = createFakeStorage(storedVersion2);

  await loadStore(storage);

  expect(storage.listWrittenKeys()).toEqual([]);
});

describe('data of a newer schema whose version cannot be read', () => {
  const newerPlayers = players.map((player) => ({ ...player, position: 'CB' }));
  const newerValues = { players: newerPlayers, settings: { schemaVersion: 99 } };

  async function changeOnePlayer(storage, store) {
    store.actions.setAvailability(['p0'], false);
    await store.actions.flushWrites();
    return storage.readValue('players').map((player) => player.position);
  }

  test('keeps its unknown fields when the settings are corrupt', async () => {
    const storage = createFakeStorage({ ...newerValues, settings: '{"schemaVer' });

    const positions = await changeOnePlayer(storage, await loadStore(storage));

    expect(positions).toEqual(['CB', 'CB', 'CB', 'CB']);
  });

  test('keeps its unknown fields after the unread settings are reset', async () => {
    const storage = createFailingStorage(newerValues, 'getItem', 'settings');
    const store = await loadStore(storage);

    store.actions.resetUnreadKeys();

    expect(await changeOnePlayer(storage, store)).toEqual(['CB', 'CB', 'CB', 'CB']);
  });
});

test('writes only the schema version on a first start', async () => {
  const storage = createFakeStorage();

  await loadStore(storage);

  expect(storage.listWrittenKeys()).toEqual(['settings']);
  expect(storage.readValue('settings').schemaVersion).toBe(2);
});

test('writes nothing when the schema is newer', async () => {
  const storage = createFakeStorage({ players: { shape: 'new' }, settings: { schemaVersion: 99 } });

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
  test('refuses changes to every key', async () => {
    const { actions } = await loadStore(createFailingStorage({ players }, 'getItem', 'setups'));

    expect(() => actions.savePlayer(players[0])).toThrow(
      expect.objectContaining({ code: 'dataNotLoaded' }),
    );
  });

  test('does not take null on a retry to mean empty for a key that was listed', async () => {
    const storage = createFailingStorage({ players }, 'getItem', 'players');
    const store = await loadStore(storage);

    storage.shouldFail = () => false;
    storage.textByKey.delete('players');
    await store.actions.loadStoredData();

    expect(store.getState().unreadKeys).toEqual(['players']);
  });

  test('is reset in that key alone', async () => {
    const storage = createFailingStorage(storedVersion2, 'getItem', 'setups');
    const { actions } = await loadStore(storage);

    actions.resetUnreadKeys();
    await actions.flushWrites();

    expect(storage.listWrittenKeys()).toEqual(['setups']);
    expect(storage.readValue('setups')).toEqual([]);
  });

  test('whose retry ends after a reset does not undo later changes', async () => {
    const storage = createFailingStorage({ players }, 'getItem', 'setups');
    const store = await loadStore(storage);
    const retry = store.actions.loadStoredData();
    store.actions.resetUnreadKeys();
    store.actions.deletePlayer('p0');

    await retry;

    expect(store.getState().players).toHaveLength(3);
  });

  test('of settings leaves the other keys unwritten, since their version is unknown', async () => {
    const storedValues = { players: { shape: 'new' }, settings: { schemaVersion: 99 } };
    const storage = createFailingStorage(storedValues, 'getItem', 'settings');

    await loadStore(storage);

    expect(storage.listWrittenKeys()).toEqual([]);
  });
});

describe('migration', () => {
  const capitalizeName = (player) => ({ ...player, name: player.name.toUpperCase() });
  const migrations = [
    ...MIGRATIONS,
    { version: 3, migrateEntryByKey: { players: capitalizeName } },
  ];
  const ana = { ...players[0], name: 'ana' };
  const storedValues = { players: [ana], settings: { schemaVersion: 2 } };

  test('stores the migrated values before the new version', async () => {
    const storage = createFakeStorage(storedValues);

    await loadStore(storage, migrations);

    expect(storage.readValue('players')[0].name).toBe('ANA');
    expect(storage.readValue('settings').schemaVersion).toBe(3);
    expect(storage.listWrittenKeys().at(-1)).toBe('settings');
  });

  test.each(['getItem', 'setItem'])('keeps the old version when %s fails', async (method) => {
    const storage = createFailingStorage(storedValues, method, 'players');

    await loadStore(storage, migrations);

    expect(storage.readValue('settings').schemaVersion).toBe(2);
  });

  test('skips steps that the stored version includes', async () => {
    const storage = createFakeStorage({ ...storedValues, settings: { schemaVersion: 3 } });

    const store = await loadStore(storage, migrations);

    expect(store.getState().players[0].name).toBe('ana');
  });

  test('that throws for one entry treats only that entry as corrupt', async () => {
    const rawValue = JSON.stringify([{ id: 'nameless' }, ana]);
    const storage = createFakeStorage({ ...storedValues, players: rawValue });

    await loadStore(storage, migrations);

    expect(storage.readValue('players')).toMatchObject([{ name: 'ANA' }]);
    expect(listRecoveredTexts(storage)).toEqual([rawValue]);
  });

  test('that throws for a whole key writes nothing', async () => {
    const storage = createFakeStorage({ ...storedValues, players: [{ id: 'nameless' }, ana] });
    const step = { version: 3, migrateByKey: { players: (value) => value.map(capitalizeName) } };

    await loadStore(storage, [...MIGRATIONS, step]);

    expect(storage.listWrittenKeys()).toEqual([]);
  });
});
