import { generateTeams } from '../balancing/generateTeams.js';
import { createSnapshot } from '../players/playerSchema.js';
import { getSplit, updateSplit } from './setup.js';
import { validateMatchSize } from './setupRules.js';
import { createTeamStyles } from './teamStyle.js';

function assignGeneratedTeams(setup, options) {
  const locks = setup.teams.flatMap((team) => team.lockedIds.map((id) => [id, team.index]));
  const { teamPlayerIds, isMinimumGap } = generateTeams({
    players: setup.players,
    teamCount: setup.teamCount,
    randomness: setup.randomness,
    lockedTeamIndexByPlayerId: Object.fromEntries(locks),
    ...options,
  });
  const teams = setup.teams.map((team) => ({ ...team, playerIds: teamPlayerIds[team.index] }));
  return updateSplit(setup, { teams, isMinimumGap });
}

/** Returns a new setup without locks, in the names and colors of previousTeams. */
export function createSetup({ players, previousTeams = [], getRandomNumber, ...fields }) {
  validateMatchSize(players.length);
  const { id, createdAt, teamCount, format, randomness } = fields;
  const teams = createTeamStyles(teamCount, previousTeams).map((style, index) => ({
    index,
    ...style,
    playerIds: [],
    lockedIds: [],
  }));
  const setup = { id, title: '', createdAt, teamCount, format, randomness, teams };
  return assignGeneratedTeams(
    { ...setup, players: players.map(createSnapshot) },
    { getRandomNumber },
  );
}

/** Regenerates the teams from the setup's snapshots, keeping its locks. */
export function shuffleSetup(setup, getRandomNumber) {
  return assignGeneratedTeams(setup, { recentSplits: [getSplit(setup)], getRandomNumber });
}
