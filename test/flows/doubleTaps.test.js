import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createPlayers } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import {
  advanceTime,
  getControl,
  isSheetOpen,
  openTab,
  press,
  pressAfter,
  renderApp,
  settleApp,
  typeText,
} from '../renderApp.js';
import {
  deleteRow,
  editTeamPlayer,
  listSelectedNames,
  listTeamMembers,
  renderTeams,
} from '../userSteps.js';

const HIDDEN = { includeHiddenElements: true };
const FIRST_TAP_DELAY_MS = 500;
const SECOND_TAP_DELAY_MS = 100;

const players = createPlayers([9, 8, 7, 6, 5, 4]);
const setup = createGeneratedSetup(players);

/** The second tap lands on whatever the first has put under the finger. */
async function tapInSuccession(firstName, secondName, secondRole) {
  await pressAfter(FIRST_TAP_DELAY_MS, firstName);
  await pressAfter(SECOND_TAP_DELAY_MS, secondName, secondRole);
  await settleApp();
}

test('a saved setup’s bin deletes one setup', async () => {
  await renderApp({ setups: ['A', 'B'].map((title) => ({ ...setup, id: title, title })) });
  await openTab('Saved setups');

  await tapInSuccession('Delete A', 'Delete B');

  expect(getControl(/^B,/)).toBeOnTheScreen();
});

test('the snackbar’s Undo does not reach the checkbox below', async () => {
  const services = await renderApp({ players });
  await deleteRow(/^P0,/);

  await tapInSuccession('Undo', 'P5 available', 'checkbox');

  expect(listSelectedNames(services)).toHaveLength(6);
});

test('a swipe does not let a tap reach the row that moves up', async () => {
  await renderApp({ players });

  act(() => screen.UNSAFE_getAllByType(ReanimatedSwipeable)[0].props.onSwipeableOpen());
  await pressAfter(SECOND_TAP_DELAY_MS, /^P1,/);

  expect(isSheetOpen()).toBe(false);
});

test('an expired snackbar guards its own area, and no other', async () => {
  await renderApp({ players });
  await deleteRow(/^P0,/);
  await advanceTime(4800);

  await pressAfter(0, 'P1 available', 'checkbox');

  expect(screen.queryByText('Undo')).toBeNull();
  expect(screen.getByTestId('snackbar-area')).not.toHaveStyle({ pointerEvents: 'none' });
  expect(getControl('P1 available', 'checkbox')).not.toBeChecked();
});

test('"Swap with…" swaps nobody', async () => {
  await renderTeams(setup);
  const members = listTeamMembers('Team 1');
  await editTeamPlayer('P0');

  await tapInSuccession('Swap with…', /^Swap with P/);

  expect(listTeamMembers('Team 1')).toEqual(members);
});

test.each(['Add player', /^P0,/])('%s leaves its sheet open', async (name) => {
  await renderApp({ players });

  await pressAfter(FIRST_TAP_DELAY_MS, name);
  fireEvent.press(screen.getByTestId('sheet-backdrop', HIDDEN));
  await settleApp();

  expect(isSheetOpen()).toBe(true);
});

test('a row does not move the slider of its sheet', async () => {
  await renderApp({ players });

  await pressAfter(FIRST_TAP_DELAY_MS, /^P0,/);

  expect(screen.getByTestId('slider-area', HIDDEN)).toHaveStyle({ pointerEvents: 'none' });
});

describe('Save', () => {
  async function enterPlayer() {
    const services = await renderApp();
    await press('Add player');
    await typeText('Name', 'Ana');
    return services;
  }

  test('adds one player', async () => {
    const services = await enterPlayer();

    await tapInSuccession('Save', 'Save');

    expect(listSelectedNames(services)).toEqual(['Ana']);
  });

  test('does not reach the tab bar', async () => {
    await enterPlayer();

    await tapInSuccession('Save', 'Settings', Platform.OS === 'ios' ? 'button' : 'tab');

    expect(screen.getByRole('heading', { name: 'ROSTER' })).toBeOnTheScreen();
  });
});

describe('Generate', () => {
  async function openMatchSetup() {
    const services = await renderApp({ players, settings: { defaultRandomness: 80 } });
    await press('Make teams');
    await advanceTime(FIRST_TAP_DELAY_MS);
    return services;
  }

  test('generates once', async () => {
    const { storage } = await openMatchSetup();
    const button = getControl('Generate');

    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();

    expect(storage.readValue('recentSplits')).toHaveLength(1);
  });

  test('does not reach Shuffle', async () => {
    const { storage } = await openMatchSetup();

    await tapInSuccession('Generate', 'Shuffle');

    expect(storage.readValue('recentSplits')).toHaveLength(1);
  });
});

describe('a control that people repeat', () => {
  test('Shuffle acts twice', async () => {
    const { storage } = await renderTeams({ ...setup, randomness: 80 });

    await tapInSuccession('Shuffle', 'Shuffle');

    expect(storage.readValue('recentSplits')).toHaveLength(3);
  });

  test('a checkbox lets the next one act', async () => {
    const services = await renderApp({ players });

    await pressAfter(0, 'P0 available', 'checkbox');
    await pressAfter(SECOND_TAP_DELAY_MS, 'P1 available', 'checkbox');
    await settleApp();

    expect(listSelectedNames(services)).toHaveLength(4);
  });

  test('+ acts twice', async () => {
    await renderApp();
    await press('Add player');

    await tapInSuccession('Increase rating', 'Increase rating');

    expect(screen.getByText('6')).toBeOnTheScreen();
  });
});
