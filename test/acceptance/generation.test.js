import { screen } from '@testing-library/react-native';
import { createPlayers } from '../createPlayers.js';
import { press, renderApp } from '../renderApp.js';
import { listTeamMembers, makeTeams } from '../userSteps.js';

function listTeamStrengths() {
  return screen
    .getAllByRole('button', { name: /, strength / })
    .map((header) => Number(/strength ([\d.]+)/.exec(header.props.accessibilityLabel)[1]))
    .sort();
}

test('check 4: each team gets 1 goalkeeper and 5 players', async () => {
  await renderApp({ players: createPlayers([8, 6, 9, 7, 7, 6, 5, 5, 4, 3], 2) });

  await makeTeams({ randomness: 0 });

  expect(screen.getAllByText(/^Avg .* · 1 GK$/)).toHaveLength(2);
  expect(listTeamMembers('Team 1')).toHaveLength(5);
  expect(listTeamMembers('Team 2')).toHaveLength(5);
});

// These ratings sum to 45 in whole points, so no split has two totals of 22.5.
test('check 5: ratings 10 to 5 give 23 and 22, gap 1, Balanced', async () => {
  await renderApp({ players: createPlayers([10, 9, 8, 7, 6, 5]) });

  await makeTeams({ randomness: 0 });

  expect(listTeamStrengths()).toEqual([22, 23]);
  expect(screen.getByLabelText('Gap 1 · 4.4%')).toBeOnTheScreen();
  expect(screen.getByText('BALANCED')).toBeOnTheScreen();
});

test('check 5: ratings with an even sum give 22 each, gap 0, Balanced', async () => {
  await renderApp({ players: createPlayers([10, 9, 8, 7, 6, 4]) });

  await makeTeams({ randomness: 0 });

  expect(listTeamStrengths()).toEqual([22, 22]);
  expect(screen.getByLabelText('Gap 0 · 0%')).toBeOnTheScreen();
  expect(screen.getByText('BALANCED')).toBeOnTheScreen();
});

test('check 6: shuffling twice at 0% gives identical teams', async () => {
  await renderApp({ players: createPlayers([10, 9, 8, 7, 6, 5]) });
  await makeTeams({ randomness: 0 });
  const expectedMembers = listTeamMembers('Team 1');

  await press('Shuffle');
  const firstMembers = listTeamMembers('Team 1');
  await press('Shuffle');

  expect([firstMembers, listTeamMembers('Team 1')]).toEqual([expectedMembers, expectedMembers]);
});
