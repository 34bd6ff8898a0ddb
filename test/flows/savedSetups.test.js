import { screen } from '@testing-library/react-native';
import { createPlayers } from '../createPlayers.js';
import { createFixedSetup, createGeneratedSetup } from '../createSetups.js';
import { getControl, moveSlider, openTab, press, renderApp, typeText } from '../renderApp.js';
import { deleteRow, editTeamPlayer, listTeamMembers, renderTeams } from '../userSteps.js';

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

  expect(screen.getByText('NO SAVED SETUPS')).toBeOnTheScreen();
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

test('moves an updated setup to the top, under the date of that save', async () => {
  const newer = { ...setup, id: 'newer', title: 'Friday', createdAt: '2027-01-08T18:00:00.000Z' };
  await renderSavedSetups([setup, newer]);
  await press(/^Thursday,/);

  await press('Save');
  await press('Update');
  await press('Back');

  expect(listTitles()).toEqual(['Thursday', 'Friday']);
  expect(getControl(/^Thursday, Sun 10 Jan/)).toBeOnTheScreen();
});

test('tells two untitled setups of one day apart by their time', async () => {
  const createUntitled = (hour) => ({
    ...setup,
    id: `${hour}`,
    title: '',
    createdAt: new Date(2027, 0, 7, hour).toISOString(),
  });

  await renderSavedSetups([createUntitled(9), createUntitled(18)]);

  expect(listTitles()).toEqual(['Thu 7 Jan 18:00', 'Thu 7 Jan 09:00']);
});

test('labels the card of uneven sides with their sizes', async () => {
  await renderSavedSetups([
    createFixedSetup([
      [5, 5, 5, 5],
      [5, 5],
    ]),
  ]);

  expect(getControl(/Uneven sides, 4 v 2$/)).toBeOnTheScreen();
});

describe('looking at a saved setup', () => {
  const currentSetup = {
    ...createFixedSetup([
      [1, 2],
      [3, 4],
    ]),
    id: 'current',
    title: 'Today',
  };

  async function openSavedSetup(roster = players) {
    const setups = [setup, { ...setup, id: 'other', title: 'Other' }];
    const services = await renderSavedSetups(setups, { currentSetup, players: roster });
    await press(/^Thursday,/);
    return services;
  }

  test('shows its title and that it is saved', async () => {
    await openSavedSetup();

    expect(screen.getByRole('heading', { name: 'Thursday' })).toBeOnTheScreen();
    expect(screen.getByText(/^3 v 3 · Saved \d Jan$/)).toBeOnTheScreen();
  });

  test('and then at another leaves the current teams', async () => {
    await openSavedSetup();
    await press('Back');
    await press(/^Other,/);
    await press('Back');

    await openTab('Roster');
    await press(/^Current teams/);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('stores nothing', async () => {
    const { storage } = await openSavedSetup();

    expect(storage.readValue('currentSetup')).toEqual(currentSetup);
  });

  test.each(['Update', 'Save as new'])('and %s change only the saved list', async (buttonName) => {
    const { storage } = await openSavedSetup();

    await press('Save');
    await typeText('Title', 'Final');
    await press(buttonName);

    expect(screen.getByRole('heading', { name: 'Final' })).toBeOnTheScreen();
    expect(storage.readValue('currentSetup')).toEqual(currentSetup);
  });

  test('and changing its randomness leaves the current teams', async () => {
    const { storage } = await openSavedSetup();

    await press('Randomness 80%');
    await moveSlider('Randomness', 40);

    expect(storage.readValue('currentSetup')).toEqual(currentSetup);
  });

  test('and saving an unchanged player leaves the current teams', async () => {
    const { storage } = await openSavedSetup(players.map((player) => ({ ...player, rating: 2 })));

    await editTeamPlayer('P5', 'Edit player', 'Save');

    expect(storage.readValue('currentSetup')).toEqual(currentSetup);
  });

  test('ends at the first edit, which makes it the unsaved current teams', async () => {
    const { storage } = await openSavedSetup();

    await editTeamPlayer('P0', 'Remove from this match');

    expect(storage.readValue('currentSetup').title).toBe('Thursday');
    expect(screen.getByText(/ · Not saved$/)).toBeOnTheScreen();
  });

  test('and editing it can be undone, back to the earlier teams', async () => {
    const { storage } = await openSavedSetup();
    await press('Shuffle');

    await press('Undo last change');

    expect(storage.readValue('currentSetup')).toEqual(currentSetup);
  });

  test('disables Undo, although the current teams have steps', async () => {
    await openSavedSetup();
    await press('Shuffle');
    await press('Back');

    await press(/^Other,/);

    expect(getControl('Undo last change')).toBeDisabled();
  });

  test('shows the saved ratings until Shuffle takes the roster’s', async () => {
    await openSavedSetup(players.map((player) => ({ ...player, rating: 2 })));
    expect(getControl(/^P0, .*rating 9$/)).toBeOnTheScreen();

    await press('Shuffle');

    expect(getControl(/^P0, .*rating 2$/)).toBeOnTheScreen();
  });

  test('and editing a player from its sheet shows the new rating', async () => {
    await openSavedSetup();

    await editTeamPlayer('P0', 'Edit player', 'Increase rating', 'Save');

    expect(getControl(/^P0, .*rating 9.5$/)).toBeOnTheScreen();
  });
});

test('deletes without a swipe and restores on Undo', async () => {
  await renderSavedSetups([setup]);

  await press('Delete Thursday');
  expect(listTitles()).toEqual([]);
  await press('Undo');

  expect(listTitles()).toEqual(['Thursday']);
});
