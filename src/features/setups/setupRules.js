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

/**
 * Throws unless the locks of all teams together fit an even split, which keeps a shuffle possible.
 * When teams compete for one extra player, the error names the team at editedTeamIndex.
 */
export function validateLocks(teams, editedTeamIndex) {
  const playerCount = teams.reduce((count, team) => count + team.playerIds.length, 0);
  const orderedTeams = [
    ...teams.filter((team) => team.index !== editedTeamIndex),
    ...teams.filter((team) => team.index === editedTeamIndex),
  ];
  const lockedCounts = orderedTeams.map((team) => team.lockedIds.length);
  const sizeRule = calculateSizeRule(playerCount, teams.length);

  const team = orderedTeams[findOverfullTeamIndex(lockedCounts, sizeRule)];
  if (team) {
    const message = `teams[${team.index}].lockedIds.length ${team.lockedIds.length} exceeds the team's share of ${playerCount} players`;
    throw new RuleError('tooManyLocks', message, { teamName: team.name });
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
