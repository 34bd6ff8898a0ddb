import {
  MAX_RANDOMNESS,
  MAX_RATING,
  MAX_TEAM_COUNT,
  MIN_RATING,
  MIN_TEAM_COUNT,
  MIN_TEAM_SIZE,
  RATING_STEP,
} from '../limits.js';
import { calculateSizeRule, findOverfullTeamIndex } from './teamSizes.js';

function createError(ErrorClass, parameter, requirement, value) {
  const isStructured = typeof value === 'string' || typeof value === 'object';
  const received = isStructured ? JSON.stringify(value) : String(value);
  return new ErrorClass(`${parameter} must ${requirement}, received ${received}`);
}

function isInRange(value, min, max, step) {
  return typeof value === 'number' && value >= min && value <= max && (!step || value % step === 0);
}

/** Returns the set of player ids, as the strings that object keys are. */
function validatePlayers(players, teamCount) {
  if (!Array.isArray(players)) throw createError(TypeError, 'players', 'be an array', players);
  const minCount = teamCount * MIN_TEAM_SIZE;
  if (players.length < minCount) {
    const requirement = `be at least ${minCount} for teamCount ${teamCount}`;
    throw createError(RangeError, 'players.length', requirement, players.length);
  }

  const playerIds = new Set();
  players.forEach((player, index) => {
    const { id = null, rating, isGoalkeeper } = player ?? {};
    if (id === null || playerIds.has(String(id))) {
      throw createError(RangeError, `players[${index}].id`, 'be present and unique', id);
    }
    if (!isInRange(rating, MIN_RATING, MAX_RATING, RATING_STEP)) {
      const requirement = `be between ${MIN_RATING} and ${MAX_RATING} in steps of ${RATING_STEP}`;
      throw createError(RangeError, `players[${index}].rating`, requirement, rating);
    }
    if (typeof isGoalkeeper !== 'boolean') {
      throw createError(TypeError, `players[${index}].isGoalkeeper`, 'be a boolean', isGoalkeeper);
    }
    playerIds.add(String(id));
  });
  return playerIds;
}

function validateLockedTeamIndexes(lockedTeamIndexByPlayerId, playerIds, teamCount) {
  const parameter = 'lockedTeamIndexByPlayerId';
  if (typeof lockedTeamIndexByPlayerId !== 'object' || lockedTeamIndexByPlayerId === null) {
    throw createError(TypeError, parameter, 'be an object', lockedTeamIndexByPlayerId);
  }

  const lockedCounts = new Array(teamCount).fill(0);
  for (const [playerId, teamIndex] of Object.entries(lockedTeamIndexByPlayerId)) {
    if (!playerIds.has(playerId)) {
      throw createError(RangeError, parameter, 'have only ids of players as keys', playerId);
    }
    if (!isInRange(teamIndex, 0, teamCount - 1, 1)) {
      const requirement = `be a team index between 0 and ${teamCount - 1}`;
      throw createError(RangeError, `${parameter}[${playerId}]`, requirement, teamIndex);
    }
    lockedCounts[teamIndex] += 1;
  }

  const sizeRule = calculateSizeRule(playerIds.size, teamCount);
  const overfullIndex = findOverfullTeamIndex(lockedCounts, sizeRule);
  if (overfullIndex !== -1) {
    const requirement = `lock no more players than fit in team index ${overfullIndex}`;
    throw createError(RangeError, parameter, requirement, lockedCounts[overfullIndex]);
  }
}

/** Throws a TypeError or RangeError that names the first invalid argument of generateTeams. */
export function validateArguments({
  players,
  teamCount,
  randomness,
  lockedTeamIndexByPlayerId,
  currentTeamPlayerIds = [],
  getRandomNumber,
}) {
  if (!isInRange(teamCount, MIN_TEAM_COUNT, MAX_TEAM_COUNT, 1)) {
    const requirement = `be an integer between ${MIN_TEAM_COUNT} and ${MAX_TEAM_COUNT}`;
    throw createError(RangeError, 'teamCount', requirement, teamCount);
  }
  if (!isInRange(randomness, 0, MAX_RANDOMNESS)) {
    throw createError(RangeError, 'randomness', `be between 0 and ${MAX_RANDOMNESS}`, randomness);
  }
  const playerIds = validatePlayers(players, teamCount);
  validateLockedTeamIndexes(lockedTeamIndexByPlayerId, playerIds, teamCount);
  if (!Array.isArray(currentTeamPlayerIds) || !currentTeamPlayerIds.every(Array.isArray)) {
    const requirement = 'be an array of arrays of player ids';
    throw createError(TypeError, 'currentTeamPlayerIds', requirement, currentTeamPlayerIds);
  }
  if (typeof getRandomNumber !== 'function') {
    throw createError(TypeError, 'getRandomNumber', 'be a function', getRandomNumber);
  }
}
