import * as limits from '../limits.js';
import { calculateSizeRule, findOverfullTeamIndex } from './teamSizes.js';

const { MAX_RANDOMNESS, MAX_RATING, MAX_TEAM_COUNT, MIN_RATING, MIN_TEAM_COUNT } = limits;

function assertArgument(isValid, parameter, requirement, value, ErrorClass = RangeError) {
  if (isValid) return;
  const received = ['string', 'object'].includes(typeof value) ? JSON.stringify(value) : value;
  throw new ErrorClass(`${parameter} must ${requirement}, received ${String(received)}`);
}

function assertType(isValid, parameter, typeName, value) {
  assertArgument(isValid, parameter, `be ${typeName}`, value, TypeError);
}

function assertRange(parameter, value, min, max, step) {
  const isValid = typeof value === 'number' && value >= min && value <= max;
  assertArgument(isValid, parameter, `be between ${min} and ${max}`, value);
  assertArgument(!step || value % step === 0, parameter, `be a multiple of ${step}`, value);
}

/** Returns the set of player ids, as the strings that object keys are. */
function validatePlayers(players, teamCount) {
  assertType(Array.isArray(players), 'players', 'an array', players);
  assertRange('players.length', players.length, teamCount * limits.MIN_TEAM_SIZE, Infinity);

  const playerIds = new Set();
  players.forEach((player, index) => {
    const { id = null, rating, isGoalkeeper } = player ?? {};
    const path = `players[${index}]`;
    assertArgument(id !== null && !playerIds.has(String(id)), `${path}.id`, 'be unique', id);
    assertRange(`${path}.rating`, rating, MIN_RATING, MAX_RATING, limits.RATING_STEP);
    assertType(typeof isGoalkeeper === 'boolean', `${path}.isGoalkeeper`, 'boolean', isGoalkeeper);
    playerIds.add(String(id));
  });
  return playerIds;
}

function validateLocks(locks, playerIds, teamCount) {
  const parameter = 'lockedTeamIndexByPlayerId';
  assertType(typeof locks === 'object' && locks !== null, parameter, 'an object', locks);

  const counts = new Array(teamCount).fill(0);
  for (const [playerId, teamIndex] of Object.entries(locks)) {
    assertArgument(playerIds.has(playerId), parameter, 'have only player ids as keys', playerId);
    assertRange(`${parameter}[${playerId}]`, teamIndex, 0, teamCount - 1, 1);
    counts[teamIndex] += 1;
  }
  const index = findOverfullTeamIndex(counts, calculateSizeRule(playerIds.size, teamCount));
  assertArgument(index === -1, parameter, `fit the size of team index ${index}`, counts[index]);
}

const isSplit = (value) =>
  Array.isArray(value) && value.length <= MAX_TEAM_COUNT && value.every(Array.isArray);

/** Throws a TypeError or RangeError that names the first invalid argument of generateTeams. */
export function validateArguments(input) {
  const { players, teamCount, randomness, recentSplits, getRandomNumber } = input;
  assertRange('teamCount', teamCount, MIN_TEAM_COUNT, MAX_TEAM_COUNT, 1);
  assertRange('randomness', randomness, 0, MAX_RANDOMNESS);
  validateLocks(input.lockedTeamIndexByPlayerId, validatePlayers(players, teamCount), teamCount);
  const isHistory = Array.isArray(recentSplits) && recentSplits.every(isSplit);
  assertType(isHistory, 'recentSplits', 'an array of splits', recentSplits);
  assertType(typeof getRandomNumber === 'function', 'getRandomNumber', 'callable', getRandomNumber);
}
