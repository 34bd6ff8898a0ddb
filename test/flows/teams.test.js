import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { TeamPitch } from '../../src/screens/teams/board/TeamPitch.js';
import { colors } from '../../src/theme/colors.js';
import { createPlayers } from '../createPlayers.js';
import { createFixedSetup, createGeneratedSetup } from '../createSetups.js';
import {
  advanceTime,
  getControl,
  renderApp,
  isSheetOpen,
  moveSlider,
  openTab,
  press,
  pressSystemBack,
  restartApp,
  selectOption,
  typeText,
} from '../renderApp.js';
import {
  editTeamPlayer,
  listTeamMembers,
  makeTeams,
  renameTeam,
  renderTeams,
} from '../userSteps.js';

const RATINGS_BY_TEAM = [
  [9, 6, 3],
  [8, 6, 4],
];
const setup = createFixedSetup(RATINGS_BY_TEAM);
const provedSetup = createGeneratedSetup(createPlayers([10, 9, 8, 7, 6, 5]));

describe('balance', () => {
  test('leads with the averages of unequal teams, and gives their sizes and totals', async () => {
    await renderTeams(
      createFixedSetup([
        [6, 6, 6],
        [7, 7],
      ]),
    );

    expect(screen.getByLabelText('Avg 7')).toBeOnTheScreen();
    expect(screen.getByText(/^2 players/)).toBeOnTheScreen();
    expect(screen.getByText(/Total 14/)).toBeOnTheScreen();
  });

  test('is headed "Uneven sides" when a side is 2 short, with the gap per player', async () => {
    await renderTeams(
      createFixedSetup([
        [5, 5, 5, 5],
        [5, 5],
      ]),
    );

    expect(screen.getByText('UNEVEN SIDES')).toBeOnTheScreen();
    expect(screen.getByText('Per player: Balanced, gap 0 · 0%')).toBeOnTheScreen();
  });

  test('puts the marker of the gauge in the zone of the label', async () => {
    await renderTeams(
      createFixedSetup([
        [10, 10, 1],
        [10, 8, 1],
      ]),
    );

    const marker = screen.getByTestId('gauge-marker', { includeHiddenElements: true });

    expect(parseFloat(StyleSheet.flatten(marker.props.style).left)).toBeCloseTo(66.7, 1);
  });

  test('shows one goalkeeper in goal in a team that has two', async () => {
    await renderTeams(createFixedSetup(RATINGS_BY_TEAM, { goalkeeperIds: ['p0', 'p1'] }));

    expect(screen.getAllByText('GK')).toHaveLength(1);
  });

  test('evens the teams by its suggestion in one tap', async () => {
    await renderTeams(
      createFixedSetup([
        [9, 8, 1],
        [2, 6, 4],
      ]),
    );

    await press(/^Swap P\d for P\d\. Makes it /);

    expect(screen.getByText('BALANCED')).toBeOnTheScreen();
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
  const pairedPlayers = createPlayers([9, 8, 2, 1]);

  test('says when all the fair splits have been seen', async () => {
    await renderTeams(
      createFixedSetup([
        [5, 5],
        [5, 5],
      ]),
    );
    await press('Randomness 0%');
    await moveSlider('Randomness', 20);
    await press('Shuffle now');
    await press('Shuffle');
    expect(screen.queryByText(/^You have seen/)).toBeNull();

    await press('Shuffle');

    expect(
      screen.getByText('You have seen all the fair splits at 20% randomness.'),
    ).toBeOnTheScreen();
  });

  test('says the same after a Generate that can only repeat the last teams', async () => {
    await renderApp({ players: pairedPlayers, currentSetup: createGeneratedSetup(pairedPlayers) });

    await makeTeams({ randomness: 20 });

    expect(screen.getByText(/^You have seen all the fair splits/)).toBeOnTheScreen();
  });

  test('names the locks when they leave no other split', async () => {
    const lockedSetup = createFixedSetup(RATINGS_BY_TEAM, { lockedIds: ['p0', 'p1', 'p2'] });
    await renderTeams({ ...lockedSetup, randomness: 20 });

    await press('Shuffle');

    expect(screen.getByText(/^Your locks leave no other way/)).toBeOnTheScreen();
  });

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
  test('names the player who is swapped for a lock to another team', async () => {
    await renderTeams(setup);

    await press(/^P0,/);
    await press('Lock to Team 2');

    expect(screen.getByText('P0 locked to Team 2. P3 moved to Team 1.')).toBeOnTheScreen();
  });

  test('refuses one lock too many and stays open', async () => {
    await renderTeams(createFixedSetup(RATINGS_BY_TEAM, { lockedIds: ['p3', 'p4', 'p5'] }));

    await press(/^P0,/);
    await press('Lock to Team 2');

    expect(
      screen.getByText('Too many locked players for Team 2. Unlock one of its players first.'),
    ).toBeOnTheScreen();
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

    expect(screen.getByLabelText(/^Gap 2 · /)).toBeOnTheScreen();
  });

  test('warns of a swap that takes a team’s last goalkeeper, and lists it last', async () => {
    await renderTeams(
      createFixedSetup(
        [
          [5, 6, 7],
          [6, 3, 9],
        ],
        { goalkeeperIds: ['p0', 'p3'] },
      ),
    );

    await editTeamPlayer('P1', 'Swap with…');

    const lastOption = getControl(/^Swap with P/);
    expect(lastOption).toHaveAccessibleName('Swap with P3, gap 0');
    expect(within(lastOption).getByText('Leaves Team 2 without a goalkeeper')).toBeOnTheScreen();
    expect(within(lastOption).getByText('0')).not.toHaveStyle({ color: colors.success });
  });

  test('warns of a lock that takes a team’s last goalkeeper', async () => {
    await renderTeams(
      createFixedSetup(RATINGS_BY_TEAM, { goalkeeperIds: ['p0', 'p3'], lockedIds: ['p3'] }),
    );

    await editTeamPlayer('P0');

    expect(
      within(getControl('Lock to Team 2')).getByText(/^Leaves Team 1 without/),
    ).toBeOnTheScreen();
  });

  test('warns of a move that takes a team’s last goalkeeper', async () => {
    await renderTeams(createFixedSetup(RATINGS_BY_TEAM, { goalkeeperIds: ['p0'] }));

    await editTeamPlayer('P0', 'Move to team…');

    expect(screen.getByText('Leaves Team 1 without a goalkeeper')).toBeOnTheScreen();
  });

  test('highlights a player who changed team, for a moment', async () => {
    await renderTeams(setup);
    const highlight = { backgroundColor: colors.highlight };

    await editTeamPlayer('P0', 'Move to team…', 'Move to Team 2');
    expect(getControl(/^P0, Team 2/)).toHaveStyle(highlight);
    await advanceTime(3000);

    expect(getControl(/^P0, Team 2/)).not.toHaveStyle(highlight);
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

describe('team style', () => {
  const players = createPlayers([8, 7, 6, 5, 5, 4, 3, 2]);
  const listTeamNames = ({ storage }) =>
    storage.readValue('currentSetup').teams.map(({ name }) => name);

  async function generateAgain(teamCount) {
    await press('Back');
    await selectOption(teamCount);
    await press('Generate');
  }

  test('of the fourth team is remembered across a match of two', async () => {
    const services = await renderApp({ players, settings: { defaultTeamCount: 4 } });
    await makeTeams({ randomness: 0 });
    await renameTeam('Team 4', 'Wolves');

    await generateAgain('2');
    await generateAgain('4');

    expect(listTeamNames(services)).toEqual(['Team 1', 'Team 2', 'Team 3', 'Wolves']);
  });

  test('is remembered although an old setup is reopened and edited', async () => {
    const services = await renderTeams(setup, {
      players,
      setups: [{ ...setup, id: 'old', title: 'Old' }],
    });
    await renameTeam('Team 1', 'Reds');
    await press('Back');
    await openTab('Saved setups');
    await press(/^Old,/);
    await editTeamPlayer('P0', 'Lock to Team 1');
    await press('Back');

    await openTab('Roster');
    await makeTeams({ randomness: 0 });

    expect(listTeamNames(services)).toEqual(['Reds', 'Team 2']);
  });

  test('refuses the name of another team inline', async () => {
    const services = await renderTeams(setup);

    await renameTeam('Team 1', 'team 2');

    expect(screen.getByText('Another team has this name.')).toBeOnTheScreen();
    expect(listTeamNames(services)).toEqual(['Team 1', 'Team 2']);
  });

  test('hints at a color that another team has', async () => {
    await renderTeams(setup);
    await press(/^Team 1, strength/);

    await selectOption('Blue');

    expect(screen.getByText('Team 2 wear this color too.')).toBeOnTheScreen();
  });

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
    await press('Pitch view');

    await restartApp(services);
    await press(/^Current teams/);

    expect(screen.UNSAFE_getAllByType(TeamPitch)).toHaveLength(2);
  });

  test('opens the player sheet like the list', async () => {
    await renderTeams(setup, { settings: { teamsView: 'pitch' } });

    await press(/^P4,/);

    expect(getControl('Lock to Team 2')).toBeOnTheScreen();
  });

  test('is offered at 14 players a team', async () => {
    await renderTeams(createGeneratedSetup(createPlayers(new Array(28).fill(5))));

    await press('Pitch view');

    expect(screen.UNSAFE_getAllByType(TeamPitch)).toHaveLength(2);
  });

  test('says why it is not offered at 15', async () => {
    await renderTeams(createGeneratedSetup(createPlayers(new Array(29).fill(5))));

    await press('Pitch view');

    expect(screen.getByText(/^The pitch has room for 14 players a team/)).toBeOnTheScreen();
  });

  test('orders the players alphabetically, not by rating', async () => {
    await renderTeams(
      createFixedSetup([
        [1, 5, 9],
        [5, 5, 5],
      ]),
      { settings: { teamsView: 'pitch' } },
    );

    const names = screen.getAllByText(/^P[012]$/).map((text) => text.props.children);

    expect(names).toEqual(['P0', 'P1', 'P2']);
  });
});
