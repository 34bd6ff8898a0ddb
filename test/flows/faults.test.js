import { screen } from '@testing-library/react-native';
import { createPlayers } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import { createFakeServices, createFakeStorage } from '../fakeServices.js';
import {
  advanceTime,
  getControl,
  isSheetOpen,
  openTab,
  press,
  renderApp,
  restartApp,
  startApp,
} from '../renderApp.js';
import {
  getLastSharedText,
  listRosterNames,
  makeTeams,
  pickFile,
  renderTeams,
  saveSetup,
} from '../userSteps.js';

const players = createPlayers([8, 7, 6, 5]);
const isWrite = ({ method }) => method === 'setItem';

const createReadMatcher =
  (failingKey) =>
  ({ method, key }) =>
    method === 'getItem' && key === failingKey;

function renderWithFailure(shouldFail, storedValues = { players }) {
  const storage = createFakeStorage(storedValues);
  storage.shouldFail = shouldFail;
  return startApp(createFakeServices(storage));
}

test('keeps the splash screen until the stored data is read', async () => {
  const storage = { ...createFakeStorage(), getItem: () => new Promise(() => {}) };

  const { hideSplashScreen } = await startApp(createFakeServices(storage));

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('hides the splash screen once the app is ready', async () => {
  const { hideSplashScreen } = await renderApp();

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('deletes the shared files of the last run at the start', async () => {
  const { deleteSharedFiles } = await renderApp();

  expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
});

describe('failed write', () => {
  test('includes one that has not settled after 5 seconds', async () => {
    const { storage } = await renderApp({ players });
    storage.shouldStall = isWrite;

    await press('P0 available', 'checkbox');
    await advanceTime(5000);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('keeps Save from claiming that the setup is saved', async () => {
    const { storage } = await renderTeams(createGeneratedSetup(players));
    storage.shouldFail = isWrite;

    await saveSetup('Thursday');

    expect(screen.queryByText(/Added to Saved setups|· Saved/)).toBeNull();
  });

  test('is shown on the next screen too', async () => {
    const { storage } = await renderApp({ players });
    storage.shouldFail = isWrite;

    await press('Select none');
    await openTab('Settings');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('is stored by Retry', async () => {
    const { storage } = await renderApp({ players });
    storage.shouldFail = isWrite;
    await press('P0 available', 'checkbox');

    storage.shouldFail = () => false;
    await press('Retry');

    expect(screen.queryByText('Not saved')).toBeNull();
    expect(storage.readValue('players')[0].available).toBe(false);
  });
});

const renderWithFailedRead = (key, storedValues) =>
  renderWithFailure(createReadMatcher(key), storedValues);

describe('failed read', () => {
  test('includes one that has not settled after 5 seconds', async () => {
    const storage = createFakeStorage({ players });
    storage.shouldStall = createReadMatcher('players');
    await startApp(createFakeServices(storage));

    await advanceTime(5000);

    expect(getControl('Retry')).toBeOnTheScreen();
  });

  test('of the roster loses no player to a change of a setting', async () => {
    const services = await renderWithFailedRead('players', {
      players: createPlayers(new Array(20).fill(5)),
    });
    services.storage.shouldFail = () => false;
    await openTab('Settings');
    await press('Player ratings in shared images', 'switch');

    await restartApp(services);

    expect(screen.getByText('20 selected · 0 GK')).toBeOnTheScreen();
  });

  test.each([
    ['read', ({ method }) => method === 'getItem'],
    ['call', () => true],
  ])('of keys that never existed ends on Retry, after every %s failed', async (_, shouldFail) => {
    const { storage } = await renderWithFailure(shouldFail);

    storage.shouldFail = () => false;
    await press('Retry');
    await makeTeams({ randomness: 0 });

    expect(getControl('Shuffle')).toBeOnTheScreen();
  });

  test('refuses an import before any preview', async () => {
    const services = await renderWithFailedRead('players');
    await openTab('Settings');

    await pickFile(services, '[{"name":"Ana","rating":5}]');

    expect(isSheetOpen()).toBe(false);
    expect(screen.getByText(/^Your players could not be loaded/)).toBeOnTheScreen();
  });

  test('explains why a checkbox does not change', async () => {
    await renderWithFailedRead('settings');

    await press('P0 available', 'checkbox');

    expect(screen.getByText(/^Your settings could not be loaded/)).toBeOnTheScreen();
  });

  test('does not look like an empty roster', async () => {
    await renderWithFailedRead('players');

    expect(screen.getByText('Could not load your players')).toBeOnTheScreen();
    expect(screen.queryByText('NO PLAYERS YET')).toBeNull();
  });

  test('loads on Retry', async () => {
    const { storage } = await renderWithFailedRead('players');

    storage.shouldFail = () => false;
    await press('Retry');

    expect(listRosterNames()).toHaveLength(4);
  });

  test('starts fresh after confirmation', async () => {
    await renderWithFailedRead('players');

    await press('Start fresh');
    await press('Delete and start fresh');

    expect(screen.getByText('NO PLAYERS YET')).toBeOnTheScreen();
  });

  test('explains why the unread data cannot be changed', async () => {
    await renderWithFailedRead('currentSetup');

    await makeTeams({ randomness: 0 });

    expect(screen.getByText(/^Your current teams could not be loaded/)).toBeOnTheScreen();
  });
});

describe('corrupt value', () => {
  const rawValue = '[{"id":"p0","name":"An';

  test.each([
    ['cut short', rawValue, 'None could be loaded. A copy is kept in Settings.'],
    ['with a bad entry', [...players, {}], '4 could be loaded. A copy is kept in Settings.'],
  ])('%s is reported with the count that loaded', async (_, storedPlayers, expectedText) => {
    await renderApp({ players: storedPlayers });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is not said to be kept while writes fail', async () => {
    await renderWithFailure(isWrite, { players: rawValue });

    expect(screen.getByText(/No copy is stored yet\.$/)).toBeOnTheScreen();
  });

  test.each([
    ['writes', isWrite],
    ['the settings read', createReadMatcher('settings')],
  ])('is listed in Settings after a Retry of %s', async (_, shouldFail) => {
    const { storage } = await renderWithFailure(shouldFail, { players: rawValue });

    storage.shouldFail = () => false;
    await press('Retry');
    await openTab('Settings');

    expect(getControl('Share: Damaged players')).toBeOnTheScreen();
  });

  test('can be shared from the notice', async () => {
    const services = await renderApp({ players: rawValue });

    await press('Share copy');

    expect(getLastSharedText(services)).toBe(rawValue);
  });

  test('can be shared from Settings after a restart', async () => {
    const services = await restartApp(await renderApp({ players: rawValue }));

    await openTab('Settings');
    await press('Share: Damaged players');

    expect(getLastSharedText(services)).toBe(rawValue);
  });

  test('is deleted from Settings after confirmation', async () => {
    const { storage } = await renderApp({ players: rawValue });

    await openTab('Settings');
    await press('Delete: Damaged players');
    await press('Delete');

    expect([...storage.textByKey.values()]).not.toContain(rawValue);
  });
});

test('asks for an update when the schema is newer', async () => {
  await renderApp({ players, settings: { schemaVersion: 99 } });

  expect(screen.getByText('UPDATE LEVELKICK')).toBeOnTheScreen();
});

test('returns to the roster after a screen fails to render', async () => {
  await renderApp({ players, currentSetup: createGeneratedSetup(players) });
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const toFixedSpy = jest.spyOn(Number.prototype, 'toFixed').mockImplementation(() => {
    throw new Error('toFixed failed');
  });
  await press(/^Current teams/);
  toFixedSpy.mockRestore();
  consoleSpy.mockRestore();

  await press('Back to roster');

  expect(getControl('Make teams')).toBeEnabled();
});
