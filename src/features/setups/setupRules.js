import { calculateSizeRule, findOverfullTeamIndex } from '../balancing/teamSizes.js';
import { MAX_MATCH_SIZE, MIN_TEAM_SIZE } from '../limits.js';
import { RuleError } from '../RuleError.js';

/** Returns the largest team size minus the smallest. */
export function calculateSizeSpread(teams) {
  const sizes = teams.map((team) => team.playerIds.length);
  return Math.max(...sizes) - Math.min(...sizes);
}

export function validateMatchSize(playerCount) {
  if (playerCount > MAX_MATCH_SIZE) {
    const message = `playerCount must be at most ${MAX_MATCH_SIZE}, received ${playerCount}`;
    throw new RuleError('matchFull', message);
  }
}

/** Returns the first of `teams` whose locks fit no even split, which would prevent a shuffle. */
export function findOverlockedTeam(teams) {
  const playerCount = teams.reduce((count, team) => count + team.playerIds.length, 0);
  const lockedCounts = teams.map((team) => team.lockedIds.length);
  return teams[findOverfullTeamIndex(lockedCounts, calculateSizeRule(playerCount, teams.length))];
}

/**
 * Throws unless the locks of all teams together fit an even split. When teams compete for one
 * extra player, the error names the team at editedTeamIndex.
 */
export function validateLocks(teams, editedTeamIndex) {
  const overlockedTeam = findOverlockedTeam([
    ...teams.filter((team) => team.index !== editedTeamIndex),
    ...teams.filter((team) => team.index === editedTeamIndex),
  ]);
  if (overlockedTeam) {
    const { index, name, lockedIds } = overlockedTeam;
    const message = `teams[${index}].lockedIds.length must fit an even split, received ${lockedIds.length}`;
    throw new RuleError('tooManyLocks', message, { teamName: name });
  }
}

/** Throws unless `teams` is a split that the user may keep. Every edit ends with this. */
export function validateTeams(teams, editedTeamIndex) {
  const smallTeam = teams.find((team) => team.playerIds.length < MIN_TEAM_SIZE);
  if (smallTeam) {
    const message = `teams[${smallTeam.index}].playerIds.length must be at least ${MIN_TEAM_SIZE}, received ${smallTeam.playerIds.length}`;
    throw new RuleError('teamTooSmall', message, { teamName: smallTeam.name });
  }
  validateLocks(teams, editedTeamIndex);
}
