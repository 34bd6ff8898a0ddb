import { screen, within } from '@testing-library/react-native';
import { getControl, press, renderApp, restartApp } from '../renderApp.js';
import { addPlayer } from '../userSteps.js';

test('check 1: a fresh install shows the empty state with Make teams disabled', async () => {
  await renderApp();

  expect(screen.getByText('NO PLAYERS YET')).toBeOnTheScreen();
  expect(getControl('Add player')).toBeEnabled();
  expect(getControl('Import JSON')).toBeEnabled();
  expect(getControl('Make teams')).toBeDisabled();
});

test('check 2: an added player has a badge and a rating after a restart', async () => {
  const services = await renderApp();

  await addPlayer({ name: 'Ana', rating: 8, isGoalkeeper: true });
  await restartApp(services);

  const row = within(getControl(/^Ana,/));
  expect(row.getByText('GK')).toBeOnTheScreen();
  expect(row.getByText('8')).toBeOnTheScreen();
});

test('check 3: a blank name shows an inline error and saves nothing', async () => {
  const { storage } = await renderApp();

  await press('Add player');
  await press('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(storage.readValue('players')).toBeNull();
});
