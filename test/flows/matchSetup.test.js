import { fireEvent, screen } from '@testing-library/react-native';
import { createPlayers } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import { getControl, press, renderApp, selectOption } from '../renderApp.js';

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

test('starts at the preset nearest to the selection', async () => {
  await renderMatchSetup(17, 2);

  expect(getControl('9v9', 'radio')).toBeChecked();
});

test('stores a custom format', async () => {
  const { storage } = await renderMatchSetup(12, 2);

  await selectOption('Custom');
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

test('keeps the previous team names and colors', async () => {
  const previousTeams = [
    { name: 'Lions', color: '#FFD21F' },
    { name: 'Sharks', color: '#00D4FF' },
  ];
  const currentSetup = createGeneratedSetup(createPlayers([1, 2, 3, 4]), { previousTeams });
  const { storage } = await renderMatchSetup(6, 0, { currentSetup });

  await press('Generate');

  expect(storage.readValue('currentSetup')).toMatchObject({ teams: previousTeams, format: '5v5' });
});

test('generates once when Generate is tapped twice', async () => {
  const { playHaptic } = await renderMatchSetup(6, 0);
  const button = getControl('Generate');

  fireEvent.press(button);
  fireEvent.press(button);

  expect(playHaptic).toHaveBeenCalledTimes(1);
});
