import { screen } from '@testing-library/react-native';
import { createPlayers } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import { getControl, openTab, press, renderApp, selectOption } from '../renderApp.js';

async function renderMatchSetup(playerCount, goalkeeperCount, otherValues) {
  const players = createPlayers(new Array(playerCount).fill(5), goalkeeperCount);
  const services = await renderApp({ players, ...otherValues });
  await press('Make teams');
  return services;
}

test('starts at the default team count and randomness', async () => {
  await renderMatchSetup(12, 0, { settings: { defaultTeamCount: 3, defaultRandomness: 45 } });

  expect(getControl('3', 'radio')).toBeChecked();
  expect(screen.getByText('45%')).toBeOnTheScreen();
});

test.each([
  [14, '7v7'],
  [12, '6v6'],
  [17, '8v8'],
  [4, '3v3'],
  [30, '11v11'],
])('with %i players, the format starts at %s', async (playerCount, expectedFormat) => {
  const { storage } = await renderMatchSetup(playerCount, 2);

  await press('Generate');

  expect(storage.readValue('currentSetup').format).toBe(expectedFormat);
});

test('keeps the choices while the user goes back to the roster', async () => {
  await renderMatchSetup(12, 0);
  await selectOption('4');

  await press('Back');
  await press('Make teams');

  expect(getControl('4', 'radio')).toBeChecked();
});

test('drops a chosen format when the team size changes', async () => {
  await renderMatchSetup(20, 0);
  await selectOption('11v11');

  await selectOption('4');

  expect(getControl('5v5', 'radio')).toBeChecked();
});

test('returns to the defaults when those change', async () => {
  await renderMatchSetup(12, 0);
  await selectOption('4');
  await press('Back');

  await openTab('Settings');
  await selectOption('3');
  await openTab('Roster');
  await press('Make teams');

  expect(getControl('3', 'radio')).toBeChecked();
});

test('stores a custom format', async () => {
  const { storage } = await renderMatchSetup(12, 2);

  await press('Decrease players per team');
  await press('Decrease players per team');
  await press('Generate');

  expect(storage.readValue('currentSetup').format).toBe('4v4');
});

test('warns when the players do not divide evenly', async () => {
  await renderMatchSetup(15, 2);

  expect(screen.getByText(/^15 players don’t split evenly\. One team gets/)).toBeOnTheScreen();
});

test('warns when there are fewer goalkeepers than teams', async () => {
  await renderMatchSetup(10, 1);

  expect(screen.getByText(/^Only 1 goalkeeper for 2 teams/)).toBeOnTheScreen();
});

test('shows one note when there are no goalkeepers', async () => {
  await renderMatchSetup(10, 0);

  expect(screen.getByText(/goalkeeper/)).toHaveTextContent(/^No goalkeepers selected/);
});

test.each([
  [3, /^Select 1 more player\./],
  [102, /up to 100 players\. Deselect 2 players\./],
])('disables Generate with a reason at %i players', async (playerCount, expectedReason) => {
  await renderMatchSetup(playerCount, 0);

  expect(getControl('Generate')).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('takes the team names and colors of version 1 data from its current teams', async () => {
  const previousTeams = [
    { name: 'Lions', color: '#FFD21F' },
    { name: 'Sharks', color: '#00D4FF' },
  ];
  const currentSetup = createGeneratedSetup(createPlayers([1, 2, 3, 4]), { previousTeams });
  const { storage } = await renderMatchSetup(6, 0, {
    currentSetup,
    settings: { schemaVersion: 1 },
  });

  await press('Generate');

  expect(storage.readValue('currentSetup')).toMatchObject({ teams: previousTeams });
});
