import { screen } from '@testing-library/react-native';
import { createPlayer } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import { getControl, openTab, press, renderApp, restartApp } from '../renderApp.js';
import { editTeamPlayer, pasteList, pickFile, renderTeams, shareImage } from '../userSteps.js';

// No total, average, count or gap of these players equals one of the ratings.
const RATING_BY_NAME = { Zed: 9.5, Yan: 8.5, Cy: 1.5, Bo: 1.5, Di: 9.5, Al: 8.5, Mia: 3.5 };
const RATING_PATTERN = /(?<![\d.])[1389]\.5(?!\d)|rating \d/;

const players = Object.entries(RATING_BY_NAME).map(([name, rating]) =>
  createPlayer({ name, rating }),
);
const setup = createGeneratedSetup(players.slice(0, 6), { title: 'Thursday' });
const storedValues = { players, currentSetup: setup, setups: [setup] };

/** Returns the texts and accessible labels with a rating, on every mounted screen and sheet. */
function listShownRatings() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap(({ children, props }) => [
      ...children,
      props.accessibilityLabel,
      props['aria-label'],
      props.accessibilityHint,
    ])
    .filter((text) => typeof text === 'string' && RATING_PATTERN.test(text));
}

async function pressAll(...names) {
  for (const name of names) await press(name);
}

async function openPlayerMenu(...names) {
  await press(/^Current teams/);
  await editTeamPlayer('Zed', ...names);
}

const ENTER_BY_STATE_NAME = {
  Roster: async () => {},
  'Match setup': () => press('Make teams'),
  Teams: () => press(/^Current teams/),
  'the pitch': () => pressAll(/^Current teams/, 'Pitch view'),
  'the player sheet': () => openPlayerMenu(),
  'the move menu': () => openPlayerMenu('Move to team…'),
  'the swap menu': () => openPlayerMenu('Swap with…'),
  'the late player sheet': () => pressAll(/^Current teams/, 'Add a late player'),
  'Team style': () => pressAll(/^Current teams/, /^Team 1, strength/),
  'the save sheet': () => pressAll(/^Current teams/, 'Save'),
  'the randomness sheet': () => pressAll(/^Current teams/, /^Randomness/),
  'Saved setups': () => openTab('Saved setups'),
  'a saved setup': () => openTab('Saved setups').then(() => press(/^Thursday,/)),
  Settings: () => openTab('Settings'),
  async 'the import preview'(services) {
    await openTab('Settings');
    await pickFile(services, '[{"name":"Zed","rating":3.5}]');
  },
  'the review of a table': () => pasteList('Zed\t3.5\nYan\t8.5').then(() => press(/^Check/)),
  'the choice of a player': () => pasteList('Zed\nYan').then(() => pressAll(/^Check/, 'Yan')),
};

test.each(Object.keys(ENTER_BY_STATE_NAME))(
  '%s shows no rating while they are hidden',
  async (name) => {
    const services = await renderApp(storedValues);
    expect(listShownRatings()).not.toEqual([]);
    await press('Hide ratings');

    await ENTER_BY_STATE_NAME[name](services);

    expect(listShownRatings()).toEqual([]);
  },
);

test('hidden ratings stay out of the image, whatever its own setting', async () => {
  await renderTeams(setup, { settings: { hideRatings: true, showRatingsInImage: true } });

  expect((await shareImage()).texts.join(' ')).not.toMatch(RATING_PATTERN);
});

test('hiding orders a team alphabetically', async () => {
  await renderTeams(setup);

  await press('Hide ratings');

  const names = screen
    .getAllByRole('button', { name: /, Team 1, Field/ })
    .map((row) => row.props.accessibilityLabel);
  expect(names).toEqual([...names].sort());
});

test('the choice is remembered after a restart', async () => {
  const services = await renderApp(storedValues);
  await press('Hide ratings');

  await restartApp(services);

  expect(getControl('Show ratings')).toBeOnTheScreen();
});

test('Player edit still shows the rating', async () => {
  await renderApp({ players, settings: { hideRatings: true } });

  await press(/^Zed,/);

  expect(screen.getByText('9.5')).toBeOnTheScreen();
});
