import { screen } from '@testing-library/react-native';
import { createRandom } from '../../src/features/random.js';
import { createLargeRoster } from '../createLargeData.js';
import { createPlayer } from '../createPlayers.js';
import { getControl, press, renderApp, typeText } from '../renderApp.js';
import { listSelectedNames, pasteList } from '../userSteps.js';

const players = ['Ana Duarte', 'Ben Okafor', 'Sam K', 'Sam Oduya', 'Uma Rao'].map((name) =>
  createPlayer({ name }),
);

async function reviewList(text, roster = players) {
  const services = await renderApp({ players: roster });
  await pasteList(text);
  await press(/^Check \d+ names?$/);
  return services;
}

const confirmList = () => press(/^Select \d+ players?$/);

describe('the text', () => {
  test('cannot be checked while it is empty', async () => {
    await renderApp();

    await press('Paste a list');

    expect(getControl('Check names')).toBeDisabled();
  });

  test.each([
    ['no names', '1.\n2.\n3.', /^No names found/],
    ['too many characters', 'x'.repeat(100_001), /up to 100,000 characters/],
    ['too many names', 'Ana\n'.repeat(501), /^This list has 501 names/],
  ])('with %s is refused with that cause', async (_, text, expectedMessage) => {
    await renderApp();

    await pasteList(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not cut by the field', async () => {
    await renderApp();

    await press('Paste a list');

    expect(screen.getByLabelText('List of players').props.maxLength).toBeUndefined();
  });

  test('is not discarded without a question', async () => {
    await reviewList('Ana\nBen');

    await press('Close');

    expect(getControl('Keep editing')).toBeOnTheScreen();
  });
});

describe('the review', () => {
  test('changes nothing before it is confirmed', async () => {
    const { storage } = await reviewList('Ana\nZed');

    expect(storage.readValue('players')).toEqual(players);
  });

  test('lists a reserve unticked under the heading', async () => {
    await reviewList('1. Ana\n2. Ben\n\nReserves:\n1. Uma');

    expect(screen.getByText('UNDER “RESERVES”')).toBeOnTheScreen();
    expect(getControl('Uma Rao plays', 'checkbox')).not.toBeChecked();
  });

  test('shows what a table changes in a roster player', async () => {
    await reviewList('Ana Duarte\tGK\t7\nBen Okafor\tCB\t5');

    expect(screen.getByText('5 → 7 · Field → Goalkeeper')).toBeOnTheScreen();
  });

  test('says why a table gave no ratings', async () => {
    await reviewList('Ada\t7\t6\nBo\t4\t9');

    expect(screen.getByText(/^No ratings were taken, because several columns/)).toBeOnTheScreen();
  });

  test('keeps its choices across a look at the unchanged text', async () => {
    await reviewList('Ana\nBen');
    await press('Ben Okafor plays', 'checkbox');

    await press('Back');
    await press('Check 2 names');

    expect(getControl('Select 1 player')).toBeOnTheScreen();
  });

  test('does not offer a player whom another row stands for', async () => {
    await reviewList('Sam K\nZed');

    await press(/^Zed,/);

    expect(screen.queryByRole('button', { name: 'Choose Sam K' })).toBeNull();
  });
});

describe('confirming', () => {
  test('selects exactly the ticked players', async () => {
    const services = await reviewList('1. ana\n2. Ben\n3. Zed');
    await press('Ben Okafor plays', 'checkbox');

    await confirmList();

    expect(listSelectedNames(services)).toEqual(['Ana Duarte', 'Zed']);
  });

  test('adds a new player with the rating from the row', async () => {
    const { storage } = await reviewList('Zed (GK)', []);
    await press('Increase rating of Zed');

    await confirmList();

    expect(storage.readValue('players')).toMatchObject([
      { name: 'Zed', rating: 5.5, isGoalkeeper: true },
    ]);
  });

  test('leaves out a name that still needs a choice', async () => {
    const services = await reviewList('Ana\nSam');

    await confirmList();

    expect(listSelectedNames(services)).toEqual(['Ana Duarte']);
  });

  test.each([
    ['Choose Sam Oduya', 'Sam Oduya'],
    ['A new player', 'Sam'],
  ])('after "%s" selects %s', async (choiceName, expectedName) => {
    const services = await reviewList('Sam');
    await press('Sam, Sam K or Sam Oduya');
    await press(choiceName);

    await confirmList();

    expect(listSelectedNames(services)).toEqual([expectedName]);
  });

  test('selects the player whom a row was pointed at', async () => {
    const services = await reviewList('Benny');
    await press(/^Benny,/);
    await typeText('Who is “Benny”?', 'oka');
    await press('Choose Ben Okafor');

    await confirmList();

    expect(listSelectedNames(services)).toEqual(['Ben Okafor']);
  });

  test('is undone as one change', async () => {
    const { storage } = await reviewList('Ana Duarte\t9\nZed\t3');
    await confirmList();

    await press('Undo');

    expect(storage.readValue('players')).toEqual(players);
  });

  test('is undone for a player who was unticked since', async () => {
    const { storage } = await reviewList('Ana Duarte\t9\nBen Okafor\t3');
    await confirmList();
    await press('Ana Duarte available', 'checkbox');

    await press('Undo');

    expect(storage.readValue('players')[0]).toMatchObject({ rating: 5, available: false });
  });

  test('is refused with the limit when the roster is full', async () => {
    await reviewList('Zed, Zoe', createLargeRoster(1999, createRandom(1)));

    await confirmList();

    expect(
      screen.getByText(/can hold 2,000 players, and this would make it 2,001/),
    ).toBeOnTheScreen();
  });
});
