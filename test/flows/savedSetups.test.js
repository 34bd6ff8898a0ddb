import { screen } from '@testing-library/react-native';
import { createPlayers } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import { openTab, press, renderApp, typeText } from '../renderApp.js';
import { deleteRow, listTeamMembers, renderTeams } from '../userSteps.js';

const players = createPlayers([9, 8, 7, 6, 5, 4]);
const setup = createGeneratedSetup(players, { title: 'Thursday', randomness: 80 });

async function renderSavedSetups(setups, otherValues) {
  const services = await renderApp({ setups, ...otherValues });
  await openTab('Saved setups');
  return services;
}

function listTitles() {
  const cards = screen.queryAllByRole('button', { name: / players, / });
  return cards.map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

test('shows the empty state', async () => {
  await renderSavedSetups([]);

  expect(screen.getByText('No saved setups')).toBeOnTheScreen();
});

test('lists the newest first', async () => {
  const newer = { ...setup, id: 'newer', title: 'Friday', createdAt: '2027-01-08T18:00:00.000Z' };

  await renderSavedSetups([setup, newer]);

  expect(listTitles()).toEqual(['Friday', 'Thursday']);
});

test('shows the date for a blank title', async () => {
  await renderSavedSetups([{ ...setup, title: '', createdAt: new Date(2027, 0, 7).toISOString() }]);

  expect(listTitles()).toEqual(['Thu 7 Jan']);
});

test.each([
  ['Update', ['Final']],
  ['Save as new', ['Final', 'Thursday']],
])('%s of a saved setup stores %j', async (buttonName, expectedTitles) => {
  const { storage } = await renderTeams(setup, { setups: [setup] });

  await press('Save');
  await typeText('Title', 'Final');
  await press(buttonName);

  expect(storage.readValue('setups').map(({ title }) => title)).toEqual(expectedTitles);
});

test('shuffles a setup whose player was deleted', async () => {
  await renderApp({ players, setups: [setup] });
  await deleteRow(/^P0,/);
  await openTab('Saved setups');

  await press(/^Thursday,/);
  await press('Shuffle');

  expect([...listTeamMembers('Team 1'), ...listTeamMembers('Team 2')]).toContain('P0');
});

test('undoes reopening a saved setup', async () => {
  const currentSetup = { ...setup, id: 'current', title: 'Today' };
  const { storage } = await renderSavedSetups([setup], { currentSetup });

  await press(/^Thursday,/);
  await press('Undo last change');

  expect(storage.readValue('currentSetup')).toEqual(currentSetup);
});

test('deletes without a swipe and restores on Undo', async () => {
  await renderSavedSetups([setup]);

  await press('Delete Thursday');
  expect(listTitles()).toEqual([]);
  await press('Undo');

  expect(listTitles()).toEqual(['Thursday']);
});
