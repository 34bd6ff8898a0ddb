import { screen } from '@testing-library/react-native';
import { createPlayer, createPlayers } from '../createPlayers.js';
import { createFixedSetup, createGeneratedSetup } from '../createSetups.js';
import { getControl, press, typeText } from '../renderApp.js';
import {
  editTeamPlayer,
  listSelectedNames,
  listTeamMembers,
  renderTeams,
  shareImage,
} from '../userSteps.js';

const setup = createFixedSetup([
  [9, 6, 3],
  [8, 6, 4],
]);
const mia = createPlayer({ name: 'Mia', rating: 7, available: false });
const players = [...createPlayers([9, 6, 3, 8, 6, 4]), mia];

async function typeLateName(name) {
  const services = await renderTeams(setup, { players });
  await press('Add a late player');
  await typeText('Name', name);
  return services;
}

async function addMia() {
  const services = await typeLateName('');
  await press('Add Mia');
  return services;
}

describe('late player', () => {
  test('joins with nobody else moved', async () => {
    await addMia();

    expect(listTeamMembers('Team 1')).toEqual(['Mia', 'P0', 'P1', 'P2']);
  });

  test('is in the shared image', async () => {
    await addMia();

    expect((await shareImage()).texts).toContain('Mia');
  });

  test('is selected in the roster', async () => {
    expect(listSelectedNames(await addMia())).toContain('Mia');
  });

  test('leaves the teams and the selection on Undo', async () => {
    const services = await addMia();

    await press('Undo last change');

    expect(listTeamMembers('Team 1')).not.toContain('Mia');
    expect(listSelectedNames(services)).not.toContain('Mia');
  });

  test('with a typed name that is in the roster is that player', async () => {
    const { storage } = await typeLateName('mia');

    await press('Add to the match');

    expect(getControl('Mia, Team 1, Field, rating 7')).toBeOnTheScreen();
    expect(storage.readValue('players')).toHaveLength(players.length);
  });

  test('with that name is a new player when the user asks for one', async () => {
    const { storage } = await typeLateName('Mia');

    await press('Someone else with this name');
    await press('Add as a new player');

    expect(storage.readValue('players')).toHaveLength(players.length + 1);
  });

  test('with a name that is in the match gets a hint', async () => {
    await typeLateName('p1');

    expect(screen.getByText(/already in the match/)).toBeOnTheScreen();
  });

  test('with a new name also joins the roster', async () => {
    const services = await typeLateName('Zed');

    await press('Add as a new player');

    expect(getControl(/^Zed, Team/)).toBeOnTheScreen();
    expect(listSelectedNames(services)).toContain('Zed');
  });
});

describe('removed player', () => {
  test('is unselected in the roster', async () => {
    const services = await renderTeams(setup, { players });

    await editTeamPlayer('P0', 'Remove from this match');

    expect(listSelectedNames(services)).not.toContain('P0');
  });

  test('can be replaced from the message', async () => {
    await renderTeams(setup, { players });
    await editTeamPlayer('P0', 'Remove from this match');

    await press('Add a replacement');
    await press('Add Mia');

    expect(listTeamMembers('Team 1')).toEqual(['Mia', 'P1', 'P2']);
  });

  test('stays when another team’s locks would not fit, with what to unlock', async () => {
    const lockedIds = ['p0', 'p1', 'p2', 'p3'];
    await renderTeams(
      createFixedSetup(
        [
          [5, 5, 5, 5],
          [5, 5, 5],
        ],
        { lockedIds },
      ),
    );

    await editTeamPlayer('P4', 'Remove from this match');

    expect(screen.getByText(/^Too many locked players for Team 1\. Unlock one/)).toBeOnTheScreen();
  });
});

describe('roster edit', () => {
  test('reaches the current teams, and keeps their locks', async () => {
    await renderTeams(
      createFixedSetup(
        [
          [9, 6, 3],
          [8, 6, 4],
        ],
        { lockedIds: ['p0'] },
      ),
      { players },
    );
    await press('Back');
    await press(/^P0,/);
    await press('Decrease rating');
    await press('Save');

    await press(/^Current teams/);

    expect(getControl('P0, Team 1, Field, rating 8.5, locked')).toBeOnTheScreen();
  });

  test('from the player sheet reaches the roster', async () => {
    const { storage } = await renderTeams(setup, { players });

    await editTeamPlayer('P0', 'Edit player', 'Decrease rating', 'Save');

    expect(storage.readValue('players').find(({ id }) => id === 'p0').rating).toBe(8.5);
  });

  test('of a rating ends the claim that no fairer split exists', async () => {
    await renderTeams(createGeneratedSetup(players), { players });

    await editTeamPlayer('P0', 'Edit player', 'Decrease rating', 'Save');

    expect(screen.queryByText('No fairer split exists')).toBeNull();
  });

  test('is not offered for a player who has left the roster', async () => {
    await renderTeams(setup);

    await editTeamPlayer('P0');

    expect(screen.queryByRole('button', { name: 'Edit player' })).toBeNull();
  });
});

test('Undo goes back over three shuffles to the first teams', async () => {
  await renderTeams({ ...setup, randomness: 80 });
  for (let index = 0; index < 3; index += 1) await press('Shuffle');

  for (let index = 0; index < 3; index += 1) await press('Undo last change');

  expect(listTeamMembers('Team 1')).toEqual(['P0', 'P1', 'P2']);
});
