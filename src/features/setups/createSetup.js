import { generateTeams } from '../balancing/generateTeams.js';
import { isSameSplit } from '../balancing/splits.js';
import { MAX_RANDOMNESS } from '../limits.js';
import { createSnapshot } from '../players/playerSchema.js';
import { getSplit, updateSplit } from './setup.js';
import { validateMatchSize } from './setupRules.js';
import { createTeamStyles } from './teamStyle.js';

/** Regenerates the teams from the setup's snapshots, keeping its locks. */
export function shuffleSetup(setup, { recentSplits, getRandomNumber }) {
  const locks = setup.teams.flatMap((team) => team.lockedIds.map((id) => [id, team.index]));
  const { teamPlayerIds, isMinimumGap } = generateTeams({
    players: setup.players,
    teamCount: setup.teamCount,
    randomness: setup.randomness,
    lockedTeamIndexByPlayerId: Object.fromEntries(locks),
    recentSplits,
    getRandomNumber,
  });
  const teams = setup.teams.map((team) => ({ ...team, playerIds: teamPlayerIds[team.index] }));
  return updateSplit(setup, { teams, isMinimumGap });
}

/** Returns a new setup without locks, in the names and colors of teamStyles. */
export function createSetup({
  players,
  teamStyles = [],
  recentSplits,
  getRandomNumber,
  ...fields
}) {
  validateMatchSize(players.length);
  const { id, createdAt, teamCount, format, randomness } = fields;
  const teams = createTeamStyles(teamCount, teamStyles).map((style, index) => ({
    index,
    ...style,
    playerIds: [],
    lockedIds: [],
  }));
  const setup = { id, title: '', createdAt, teamCount, format, randomness, teams };
  return shuffleSetup(
    { ...setup, players: players.map(createSnapshot) },
    { recentSplits, getRandomNumber },
  );
}

/** Returns whether the locks and goalkeepers allow other teammates, however large the gap. */
export function hasOtherSplit(setup, getRandomNumber) {
  const split = getSplit(setup);
  const options = { recentSplits: [split], getRandomNumber };
  const otherSetup = shuffleSetup({ ...setup, randomness: MAX_RANDOMNESS }, options);
  return !isSameSplit(getSplit(otherSetup), split);
}
