// Generation counts in integers, so that gaps compare exactly. A halfPointRating is a rating times
// 2. A scaled gap is a gap in half points between teams adjusted to referenceSize players.
import { MAX_RANDOMNESS, RATING_STEP } from '../limits.js';
import { calculateGap } from './strength.js';
import { calculateSizeRule } from './teamSizes.js';

const MAX_NOISE_IN_POINTS = 3;
const ROUNDING_EPSILON = 1e-9;

/** Orders by rating, then by id, so that neither input order nor locale affects a result. */
function compareStrongestFirst(first, second) {
  return second.halfPointRating - first.halfPointRating || (first.id < second.id ? -1 : 1);
}

export function sumHalfPoints(players) {
  let total = 0;
  for (let index = 0; index < players.length; index += 1) total += players[index].halfPointRating;
  return total;
}

export function calculateScaledGap(teams, { referenceSize }) {
  const sizes = teams.map((team) => team.length);
  return calculateGap(teams.map(sumHalfPoints), sizes, referenceSize);
}

/** Converts validated arguments to the form that every generation step works on. */
export function createProblem(input) {
  const { players, teamCount, randomness, maxNodeCount, lockedTeamIndexByPlayerId: locks } = input;
  const sizeRule = calculateSizeRule(players.length, teamCount);
  const halfPointNoise = (randomness * MAX_NOISE_IN_POINTS) / (MAX_RANDOMNESS * RATING_STEP);
  const sortedPlayers = players
    .map(({ id, rating, isGoalkeeper }) => ({
      id,
      halfPointRating: rating / RATING_STEP,
      isGoalkeeper,
      isLocked: Object.hasOwn(locks, id),
    }))
    .sort(compareStrongestFirst);

  // referenceSize is a multiple of both team sizes, and scales a gap of one half point to baseSize.
  const referenceSize = sizeRule.baseSize * Math.ceil(players.length / teamCount);
  const scaledHalfPoint = sizeRule.baseSize;
  // Teams of one size whose total does not divide evenly are at least one half point apart.
  const hasRemainder =
    sizeRule.largerTeamCount === 0 && sumHalfPoints(sortedPlayers) % teamCount > 0;

  return {
    players: sortedPlayers,
    lockedTeams: Array.from({ length: teamCount }, (_, teamIndex) =>
      sortedPlayers.filter(({ id, isLocked }) => isLocked && locks[id] === teamIndex),
    ),
    teamCount,
    sizeRule,
    referenceSize,
    maxNodeCount,
    halfPointNoise,
    isGapLimited: randomness < MAX_RANDOMNESS,
    scaledHalfPoint,
    scaledGapLowerBound: hasRemainder ? scaledHalfPoint : 0,
    scaledGapTolerance: Math.floor(halfPointNoise * scaledHalfPoint + ROUNDING_EPSILON),
  };
}
