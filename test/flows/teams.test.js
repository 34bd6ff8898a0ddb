import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPlayer, createPlayers } from '../createPlayers.js';
import { createFixedSetup, createGeneratedSetup } from '../createSetups.js';
import {
  getControl,
  isSheetOpen,
  moveSlider,
  press,
  pressSystemBack,
  restartApp,
  selectOption,
  typeText,
} from '../renderApp.js';
import { listTeamMembers, renderTeams, shareImage } from '../userSteps.js';

const RATINGS_BY_TEAM = [
  [9, 6, 3],
  [8, 6, 4],
];
const setup = createFixedSetup(RATINGS_BY_TEAM);
const provedSetup = createGeneratedSetup(createPlayers([10, 9, 8, 7, 6, 5]));

describe('balance', () => {
  test('says what a smaller team counts as', async () => {
    await renderTeams(
      createFixedSetup([
        [6, 6, 6],
        [7, 7],
      ]),
    );

    expect(screen.getByText('Counts as 21')).toBeOnTheScreen();
    expect(screen.getByText('Adjusted for team size')).toBeOnTheScreen();
  });

  test('qualifies the proof once a player is locked', async () => {
    await renderTeams(provedSetup);
    expect(screen.getByText('No fairer split exists')).toBeOnTheScreen();

    await press(/, Team 1, Field/);
    await press('Lock to Team 1');

    expect(screen.getByText('No fairer split exists with these locks')).toBeOnTheScreen();
  });
});

describe('shuffle', () => {
  test('announces the new balance', async () => {
    await renderTeams({ ...setup, randomness: 80 });

    await press('Shuffle');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Teams shuffled\. \w+, gap [\d.]+\.$/),
    );
  });

  test('leads to the randomness control when nothing changed', async () => {
    await renderTeams(provedSetup);
    const previousMembers = listTeamMembers('Team 1');

    await press('Shuffle');
    await press('Randomness');
    await moveSlider('Randomness', 60);
    await press('Shuffle now');

    expect(listTeamMembers('Team 1')).not.toEqual(previousMembers);
  });
});

describe('player sheet', () => {
  test('names the player who is exchanged for a lock to another team', async () => {
    await renderTeams(setup);

    await press(/^P0,/);
    await press('Lock to Team 2');

    expect(screen.getByText('P0 locked to Team 2. P3 moved to Team 1.')).toBeOnTheScreen();
  });

  test('refuses one lock too many and stays open', async () => {
    await renderTeams(createFixedSetup(RATINGS_BY_TEAM, { lockedIds: ['p3', 'p4', 'p5'] }));

    await press(/^P0,/);
    await press('Lock to Team 2');

    expect(screen.getByText('Too many locked players for Team 2')).toBeOnTheScreen();
    expect(isSheetOpen()).toBe(true);
  });

  test('unlocks a player', async () => {
    await renderTeams(createFixedSetup(RATINGS_BY_TEAM, { lockedIds: ['p0'] }));

    await press(/^P0,.*locked$/);
    await press('Unlock');

    expect(getControl('P0, Team 1, Field, rating 9')).toBeOnTheScreen();
  });

  test('moves a player', async () => {
    await renderTeams(setup);

    await press(/^P0,/);
    await press('Move to team…');
    await press('Move to Team 2');

    expect(listTeamMembers('Team 1')).toEqual(['P1', 'P2']);
  });

  test('swaps a player for the gap that it showed', async () => {
    await renderTeams(setup);

    await press(/^P0,/);
    await press('Swap with…');
    await press('Swap with P3, gap 2');

    expect(screen.getByText(/^Gap 2 · /)).toBeOnTheScreen();
  });

  test('returns from a submenu on system Back', async () => {
    await renderTeams(setup);
    await press(/^P0,/);
    await press('Swap with…');

    await pressSystemBack();

    expect(getControl('Lock to Team 1')).toBeOnTheScreen();
  });

  test('undoes a removal', async () => {
    await renderTeams(setup);
    await press(/^P0,/);
    await press('Remove from this match');
    expect(listTeamMembers('Team 1')).toEqual(['P1', 'P2']);

    await press('Undo last change');

    expect(listTeamMembers('Team 1')).toEqual(['P0', 'P1', 'P2']);
  });
});

describe('late player', () => {
  test('is placed and shared in three taps, with nobody else moved', async () => {
    const players = [createPlayer({ name: 'Mia', rating: 7, available: false })];
    await renderTeams(setup, { players });

    await press('Add a late player');
    await press('Add Mia');
    const { texts } = await shareImage();

    expect(texts).toContain('Mia');
    expect(listTeamMembers('Team 1')).toEqual(['Mia', 'P0', 'P1', 'P2']);
  });

  test('with a name that is in the match gets a hint', async () => {
    await renderTeams(setup);

    await press('Add a late player');
    await typeText('Name', 'p1');

    expect(screen.getByText(/already in the match/)).toBeOnTheScreen();
  });

  test('with a new name also joins the roster', async () => {
    const { storage } = await renderTeams(setup);

    await press('Add a late player');
    await typeText('Name', 'Mia');
    await press('Add as a new player');

    expect(getControl(/^Mia, Team/)).toBeOnTheScreen();
    expect(storage.readValue('players')).toMatchObject([{ name: 'Mia', available: true }]);
  });
});

describe('team style', () => {
  test('stores a hex entry in its canonical form', async () => {
    const { storage } = await renderTeams(setup);

    await press(/^Team 2, strength/);
    await typeText('Hex color', '#a1b2c3');
    await press('Apply');

    expect(storage.readValue('currentSetup').teams[1].color).toBe('#A1B2C3');
  });

  test('refuses an invalid hex entry inline', async () => {
    await renderTeams(setup);

    await press(/^Team 2, strength/);
    await typeText('Hex color', '12G');
    await press('Apply');

    expect(screen.getByText(/^Use 6 characters/)).toBeOnTheScreen();
  });
});

describe('pitch view', () => {
  test('is remembered after a restart', async () => {
    const services = await renderTeams(setup);
    await selectOption('Pitch view');

    await restartApp(services);
    await press(/^Current teams/);

    expect(getControl('Pitch view', 'radio')).toBeChecked();
  });

  test('opens the player sheet like the list', async () => {
    await renderTeams(setup, { settings: { teamsView: 'pitch' } });

    await press(/^P4,/);

    expect(getControl('Lock to Team 2')).toBeOnTheScreen();
  });

  test('is not offered above 14 players a team', async () => {
    await renderTeams(createGeneratedSetup(createPlayers(new Array(29).fill(5))));

    expect(screen.queryByRole('radio', { name: 'Pitch view' })).toBeNull();
  });
});
