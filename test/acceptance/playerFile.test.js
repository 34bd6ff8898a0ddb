import { screen } from '@testing-library/react-native';
import { createSnapshot } from '../../src/features/players/playerSchema.js';
import { createPlayers } from '../createPlayers.js';
import { openTab, press, renderApp } from '../renderApp.js';
import {
  deleteRow,
  exportPlayers,
  getLastSharedText,
  listRosterNames,
  pickFile,
} from '../userSteps.js';

const players = createPlayers([8, 6.5, 9, 7, 5, 4], 2);

test('check 10: an export restores a deleted roster through Merge', async () => {
  const services = await renderApp({ players });
  await exportPlayers();
  await openTab('Roster');
  for (const { name } of players) await deleteRow(new RegExp(`^${name},`));

  await pickFile(services, getLastSharedText(services), 'Import JSON');
  expect(screen.getByText('6 new, 0 updated, 0 invalid')).toBeOnTheScreen();
  await press('Merge');

  expect(listRosterNames()).toEqual(players.map((player) => player.name));
  expect(services.storage.readValue('players')).toMatchObject(players.map(createSnapshot));
});

test('check 11: a file containing "hello" is refused and the roster is unchanged', async () => {
  const services = await renderApp({ players });
  await openTab('Settings');

  await pickFile(services, 'hello');

  expect(screen.getByText('File is not a valid player list')).toBeOnTheScreen();
  expect(services.storage.readValue('players')).toEqual(players);
});
