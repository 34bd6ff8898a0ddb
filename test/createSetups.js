import { createSetup } from '../src/features/setups/createSetup.js';
import { updateSplit } from '../src/features/setups/setup.js';
import { createPlayers } from './createPlayers.js';

/** Returns a setup generated from `players`, at randomness 0 unless `fields` says otherwise. */
export function createGeneratedSetup(players, { title = '', previousTeams, ...fields } = {}) {
  const teamSize = Math.min(Math.floor(players.length / (fields.teamCount ?? 2)), 11);
  const setup = createSetup({
    id: 'setup-1',
    createdAt: '2027-01-07T18:00:00.000Z',
    teamCount: 2,
    format: `${teamSize}v${teamSize}`,
    randomness: 0,
    players,
    teamStyles: previousTeams,
    ...fields,
  });
  return { ...setup, title };
}

/**
 * Returns a setup with exactly these teams. The players are P0, P1, … with ids p0, p1, … across
 * all teams; goalkeeperIds and lockedIds list ids.
 */
export function createFixedSetup(ratingsByTeam, { goalkeeperIds = [], lockedIds = [] } = {}) {
  const players = createPlayers(ratingsByTeam.flat()).map((player) => ({
    ...player,
    isGoalkeeper: goalkeeperIds.includes(player.id),
  }));
  const setup = createGeneratedSetup(players, { teamCount: ratingsByTeam.length });
  const remainingIds = players.map((player) => player.id);
  const teams = setup.teams.map((team) => {
    const playerIds = remainingIds.splice(0, ratingsByTeam[team.index].length);
    return { ...team, playerIds, lockedIds: playerIds.filter((id) => lockedIds.includes(id)) };
  });
  return updateSplit(setup, { teams });
}
