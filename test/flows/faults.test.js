import { screen } from '@testing-library/react-native';
import { createPlayers } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import { createFakeServices, createFakeStorage } from '../fakeServices.js';
import { getControl, openTab, press, renderApp, restartApp, startApp } from '../renderApp.js';
import { getLastSharedText, listRosterNames, makeTeams } from '../userSteps.js';

const players = createPlayers([8, 7, 6, 5]);
const isWrite = ({ method }) => method === 'setItem';

function renderWithFailedRead(failingKey) {
  const storage = createFakeStorage({ players });
  storage.shouldFail = ({ method, key }) => method === 'getItem' && key === failingKey;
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

describe('failed write', () => {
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

describe('failed read', () => {
  test('does not look like an empty roster', async () => {
    await renderWithFailedRead('players');

    expect(screen.getByText('Could not load your players')).toBeOnTheScreen();
    expect(screen.queryByText('No players yet')).toBeNull();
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

    expect(screen.getByText('No players yet')).toBeOnTheScreen();
  });

  test('explains why the unread data cannot be changed', async () => {
    await renderWithFailedRead('currentSetup');

    await makeTeams({ randomness: 0 });

    expect(screen.getByText(/^Your current teams could not be loaded/)).toBeOnTheScreen();
  });
});

describe('corrupt value', () => {
  const rawValue = '[{"id":"p0","name":"An';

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
  await renderApp({ players, settings: { schemaVersion: 2 } });

  expect(screen.getByText('Update Levelkick')).toBeOnTheScreen();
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
