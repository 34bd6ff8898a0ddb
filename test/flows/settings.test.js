import { screen } from '@testing-library/react-native';
import { createPlayers } from '../createPlayers.js';
import { createFakeServices, createFakeStorage } from '../fakeServices.js';
import playerFileVersion1 from '../fixtures/playerFileVersion1.json';
import {
  advanceTime,
  dragSlider,
  getControl,
  isSheetOpen,
  openTab,
  press,
  renderApp,
  selectOption,
  sendAccessibilityAction,
  startApp,
} from '../renderApp.js';
import { deleteRow, exportPlayers, getLastSharedText, pickFile } from '../userSteps.js';

const players = createPlayers([8, 6.5, 4], 1);

async function renderSettings(storedValues = { players }) {
  const services = await renderApp(storedValues);
  await openTab('Settings');
  return services;
}

describe('defaults', () => {
  test('stores the team count', async () => {
    const { storage } = await renderSettings();

    await selectOption('4');

    expect(storage.readValue('settings').defaultTeamCount).toBe(4);
  });

  test('stores the image switch', async () => {
    const { storage } = await renderSettings();

    await press('Player ratings in shared images', 'switch');

    expect(storage.readValue('settings').showRatingsInImage).toBe(true);
  });

  test('stores a screen reader’s adjustment of the slider', async () => {
    const { storage } = await renderSettings();

    await sendAccessibilityAction(screen.getByLabelText('Randomness'), 'increment');
    await advanceTime(1000);

    expect(storage.readValue('settings').defaultRandomness).toBe(25);
  });

  test('writes a dragged slider once, when it settles', async () => {
    const { storage } = await renderSettings();
    storage.calls.length = 0;

    for (const value of [25, 30, 35, 40]) {
      dragSlider('Randomness', value);
      await advanceTime(100);
    }
    await advanceTime(1000);

    expect(storage.listWrittenKeys()).toEqual(['settings']);
    expect(storage.readValue('settings').defaultRandomness).toBe(40);
  });
});

test('says what the image holds without ratings', async () => {
  await renderSettings();

  expect(screen.getByText('When off, the image has names and team strengths')).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

describe('export', () => {
  test('shares a dated JSON file', async () => {
    const { shareFile } = await renderApp({ players });

    await exportPlayers();

    expect(shareFile.mock.calls).toEqual([
      ['file:///cache/levelkick-players-2027-01-10.json', 'application/json'],
    ]);
  });

  test('leaves out a player whose deletion is pending', async () => {
    const services = await renderApp({ players });
    await deleteRow(/^P0,/);

    await exportPlayers();

    expect(JSON.parse(getLastSharedText(services)).players).toMatchObject([
      { id: 'p1' },
      { id: 'p2' },
    ]);
  });

  test('is disabled on an empty roster', async () => {
    await renderSettings({});

    expect(getControl('Export players')).toBeDisabled();
  });

  test('offers a working Retry after a failure', async () => {
    const services = await renderApp({ players });
    services.writeSharedFile.mockRejectedValueOnce(new Error('write failed'));

    await exportPlayers();
    expect(screen.getByText('Could not export players')).toBeOnTheScreen();
    await press('Retry');

    expect(services.shareFile).toHaveBeenCalledTimes(1);
  });

  test('saves to a directory where a picker exists', async () => {
    const saveToDirectory = jest.fn(async () => true);
    await startApp({ ...createFakeServices(createFakeStorage({ players })), saveToDirectory });
    await openTab('Settings');

    await press('Export players');
    await press('Save to a folder');

    expect(JSON.parse(saveToDirectory.mock.lastCall[2]).players).toHaveLength(3);
    expect(screen.getByText('Saved levelkick-players-2027-01-10.json')).toBeOnTheScreen();
  });
});

describe('import', () => {
  const fileText = JSON.stringify([
    { id: 'p0', name: 'Renamed', rating: 9 },
    { id: 'other', name: 'P1', rating: 7.3, position: 'CB' },
    { name: 'Sam K', rating: 12 },
  ]);

  test.each([
    ['the counts', '1 new, 1 updated, 1 invalid'],
    ['why an entry is invalid', 'Entry 3, “Sam K”, is skipped: rating 12 is outside 1–10.'],
    ['what Merge would change', 'P0 → Renamed, 8 → 9'],
    ['the ignored keys', /^Ignored: “position”\. Levelkick reads id, name/],
    ['that ratings were rounded', '1 rating rounded to the nearest half point.'],
    ['that a name is in use', /^1 new player with a name already in your roster/],
  ])('previews %s', async (_, expectedText) => {
    await pickFile(await renderSettings(), fileText);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('replaces the roster after stating how many players that deletes', async () => {
    const services = await renderSettings();
    await pickFile(services, fileText);

    await press('Replace');
    expect(screen.getByText(/^This deletes the 3 players/)).toBeOnTheScreen();
    await press('Delete and replace');

    expect(services.storage.readValue('players')).toMatchObject([
      { name: 'P1' },
      { name: 'Renamed' },
    ]);
  });

  test('disables Merge and Replace without a valid entry', async () => {
    await pickFile(await renderSettings(), '[{"name":"Ana"}]');

    expect(getControl('Merge')).toBeDisabled();
    expect(getControl('Replace')).toBeDisabled();
  });

  test('offers only Merge to an empty roster', async () => {
    await pickFile(await renderSettings({}), fileText);

    expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
  });

  test('updates by name when a file without ids is imported again', async () => {
    const services = await renderSettings({});
    const text = '[{"name":"Ana","rating":5,"is_goalkeeper":true}]';
    await pickFile(services, text);
    await press('Merge');

    await pickFile(services, text);
    await press('Merge');

    expect(services.storage.readValue('players')).toMatchObject([
      { name: 'Ana', isGoalkeeper: true },
    ]);
  });

  test('opens a CSV file as a pasted list', async () => {
    await pickFile(await renderSettings(), 'name,rating\nAna,7\nBen,6');

    await press('Open as a list');

    expect(getControl('Check 2 names')).toBeEnabled();
  });

  test('names binary content as the cause for a picture', async () => {
    await pickFile(await renderSettings(), '\x89PNG\r\n\x1a\n\0\0\0\rIHDR');

    expect(screen.getByText(/^It is not a text file/)).toBeOnTheScreen();
  });

  test('restores a version 1 export whole', async () => {
    const services = await renderSettings({});

    await pickFile(services, JSON.stringify(playerFileVersion1));
    await press('Merge');

    expect(services.storage.readValue('players')).toMatchObject(playerFileVersion1.players);
  });

  test('shows nothing when the picker is cancelled', async () => {
    await renderSettings();

    await press('Import players');

    expect(isSheetOpen()).toBe(false);
  });

  test('names the size as the cause for a file over 1 MB', async () => {
    await pickFile(await renderSettings(), ' '.repeat(1_048_577));

    expect(screen.getByText('It is larger than 1 MB.')).toBeOnTheScreen();
  });

  test('opens the picker again only after the error sheet has closed', async () => {
    const services = await renderSettings();
    await pickFile(services, 'hello');

    await pickFile(services, fileText, 'Choose another file');

    expect(getControl('Merge')).toBeEnabled();
  });

  test('names the roster limit when a merge would pass it', async () => {
    const entries = new Array(1998).fill({ name: 'Ana', rating: 5 });
    await pickFile(await renderSettings(), JSON.stringify(entries));

    await press('Merge');

    expect(
      screen.getByText(/can hold 2,000 players, and this would make it 2,001/),
    ).toBeOnTheScreen();
  });
});
