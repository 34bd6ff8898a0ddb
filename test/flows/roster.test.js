import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { PlayerRow } from '../../src/screens/roster/PlayerRow.js';
import { createPlayer, createPlayers } from '../createPlayers.js';
import {
  advanceTime,
  getControl,
  isSheetOpen,
  press,
  pressSystemBack,
  renderApp,
  settleApp,
  typeText,
} from '../renderApp.js';
import { addPlayer, deleteRow, listRosterNames, listSelectedNames } from '../userSteps.js';

const players = ['Zoë', 'ben', 'Chloé', 'Ana'].map((name) => createPlayer({ name }));
const listStoredNames = ({ storage }) =>
  storage
    .readValue('players')
    .map(({ name }) => name)
    .sort();

describe('list', () => {
  test('is alphabetical regardless of case', async () => {
    await renderApp({ players });

    expect(listRosterNames()).toEqual(['Ana', 'ben', 'Chloé', 'Zoë']);
  });

  test('counts the selected players and goalkeepers', async () => {
    await renderApp({ players: createPlayers([5, 5, 5], 2) });

    await press('P0 available', 'checkbox');

    expect(screen.getByText('2 selected · 1 GK')).toBeOnTheScreen();
  });

  test('applies None to the search results only', async () => {
    await renderApp({ players });

    await typeText('Search players', 'OE');
    await press('Select none');

    expect(screen.getByText('2 selected · 0 GK')).toBeOnTheScreen();
  });

  test('undoes None for the players whom it unselected', async () => {
    const services = await renderApp({ players });
    await press('ben available', 'checkbox');

    await press('Select none');
    await press('Undo');

    expect(listSelectedNames(services)).toEqual(['Ana', 'Chloé', 'Zoë']);
  });

  test('shows only the selected players under the filter', async () => {
    await renderApp({ players });
    await press('ben available', 'checkbox');

    await press(/^Show only the 3 selected/, 'switch');

    expect(listRosterNames()).toEqual(['Ana', 'Chloé', 'Zoë']);
  });

  test('leads back to everyone when the filter leaves nobody', async () => {
    await renderApp({ players });
    await press('Select none');
    await press(/^Show only/, 'switch');

    await press('Show everyone');

    expect(listRosterNames()).toHaveLength(4);
  });

  test.each([
    ['oneil', 'O’Neil'],
    ['jean luc', 'Jean-Luc'],
    ['carlos ze', 'Zé Carlos'],
    ['hugh', 'H\u2060ugh'],
  ])('finds by %j the stored name %j', async (query, name) => {
    await renderApp({ players: [...players, createPlayer({ name })] });

    await typeText('Search players', query);

    expect(listRosterNames()).toEqual([name]);
  });

  test('keeps its rows mounted while the search changes', async () => {
    await renderApp({ players });
    const [firstRow] = screen.UNSAFE_getAllByType(PlayerRow);

    await typeText('Search players', 'an');

    expect(screen.UNSAFE_getByType(PlayerRow)).toBe(firstRow);
  });

  test('says that teams need 4 players while Make teams is enabled at 2', async () => {
    await renderApp({ players: createPlayers([5, 5]) });

    expect(getControl('Make teams')).toBeEnabled();
    expect(screen.getByText('Teams need at least 4 players.')).toBeOnTheScreen();
  });

  test('offers to add a name that has no result', async () => {
    await renderApp({ players });

    await typeText('Search players', ' Mia ');
    await press('Add as a new player');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
  });

  test('disables Make teams with a reason below 2 selected players', async () => {
    await renderApp({ players: createPlayers([5]) });

    expect(getControl('Make teams')).toBeDisabled();
    expect(screen.getByText('Teams need at least 4 players.')).toBeOnTheScreen();
  });

  test('renders only the toggled row', async () => {
    await renderApp({ players });
    const listRowProps = () => screen.UNSAFE_getAllByType(PlayerRow).map((row) => row.props);
    const previousProps = listRowProps();

    await press('ben available', 'checkbox');

    const wasRendered = listRowProps().map((props, index) => props !== previousProps[index]);
    expect(wasRendered).toEqual([false, true, false, false]);
  });
});

describe('player edit', () => {
  test('updates a player in place', async () => {
    const { storage } = await renderApp({ players: [players[3]] });

    await press(/^Ana,/);
    await press('Increase rating');
    await press('Save');

    expect(storage.readValue('players')).toMatchObject([{ id: players[3].id, rating: 5.5 }]);
  });

  test('stays open with an empty form after Save & add another', async () => {
    const services = await renderApp();

    await press('Add player');
    await typeText('Name', 'Ana');
    await press('Save & add another');

    expect(listStoredNames(services)).toEqual(['Ana']);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('closes on Save of the empty form after Save & add another', async () => {
    await renderApp();
    await press('Add player');
    await typeText('Name', 'Ana');
    await press('Save & add another');

    await press('Save');

    expect(isSheetOpen()).toBe(false);
  });

  test('confirms a rename that takes the player out of the search results', async () => {
    await renderApp({ players });
    await typeText('Search players', 'ana');
    await press(/^Ana,/);
    await typeText('Name', 'Xavi');

    await press('Save');

    expect(screen.getByText('Xavi saved')).toBeOnTheScreen();
  });

  test('refuses a name of only invisible characters', async () => {
    await renderApp();

    await addPlayer({ name: '\u200b\u3164\u2800' });

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('hints at a duplicate name', async () => {
    await renderApp({ players });

    await press('Add player');
    await typeText('Name', 'chloe');

    expect(screen.getByText(/^Another player has this name/)).toBeOnTheScreen();
  });

  test('refuses a name of 41 characters', async () => {
    await renderApp();

    await addPlayer({ name: 'x'.repeat(41) });

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  test('closes on system Back when nothing was entered', async () => {
    await renderApp();
    await press('Add player');

    await pressSystemBack();

    expect(isSheetOpen()).toBe(false);
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await renderApp();
    await press('Add player');
    await typeText('Name', 'Ana');

    await pressSystemBack();
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });

  test('deletes only after confirmation', async () => {
    await renderApp({ players });
    await press(/^Ana,/);

    await press('Delete');
    expect(screen.getByText('DELETE PLAYER?')).toBeOnTheScreen();
    await press('Delete');

    expect(listRosterNames()).not.toContain('Ana');
  });
});

describe('delayed delete', () => {
  test('restores the player on Undo', async () => {
    await renderApp({ players });

    await deleteRow(/^ben,/);
    await press('Undo');

    expect(listRosterNames()).toEqual(['Ana', 'ben', 'Chloé', 'Zoë']);
  });

  test('restores every player of successive deletions on Undo', async () => {
    await renderApp({ players });
    await deleteRow(/^ben,/);
    await deleteRow(/^Zoë,/);
    expect(screen.getByText('ben and Zoë deleted')).toBeOnTheScreen();

    await press('Undo');

    expect(listRosterNames()).toEqual(['Ana', 'ben', 'Chloé', 'Zoë']);
  });

  test('deletes the swiped player when the list shifts before the swipe settles', async () => {
    await renderApp({ players });
    const swipedRow = screen.UNSAFE_getAllByType(ReanimatedSwipeable)[1];

    await deleteRow(/^Ana,/);
    act(() => swipedRow.props.onSwipeableOpen());

    expect(listRosterNames()).toEqual(['Chloé', 'Zoë']);
  });

  test('is announced', async () => {
    await renderApp({ players });

    await deleteRow(/^Zoë,/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Zoë deleted');
  });

  test('reaches storage after 5 seconds and not before', async () => {
    const services = await renderApp({ players });

    await deleteRow(/^ben,/);
    await advanceTime(4500);
    expect(listStoredNames(services)).toContain('ben');
    await advanceTime(500);

    expect(listStoredNames(services)).not.toContain('ben');
  });

  test('completes when the user leaves the app', async () => {
    const services = await renderApp({ players });
    await deleteRow(/^ben,/);

    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    await settleApp();

    expect(listStoredNames(services)).not.toContain('ben');
  });
});
