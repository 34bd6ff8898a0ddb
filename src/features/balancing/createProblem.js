import { MAX_RANDOMNESS, RATING_STEP } from '../limits.js';
import { calculateGap, sumRatings } from './strength.js';
import { calculateSizeRule } from './teamSizes.js';

const MAX_NOISE_IN_POINTS = 3;
const ROUNDING_EPSILON = 1e-9;

/** Orders by rating, then by id, so that neither input order nor locale affects a result. */
export function compareStrongestFirst(first, second) {
  return second.rating - first.rating || (first.id < second.id ? -1 : 1);
}

/** Teams of one size whose total does not divide evenly are at least one half point apart. */
function calculateGapLowerBound(players, teamCount, { baseSize, largerTeamCount }) {
  return largerTeamCount === 0 && sumRatings(players) % teamCount !== 0 ? baseSize : 0;
}

/**
 * Converts validated arguments to the form that every generation step works on. Ratings are in
 * half points and referenceSize is a multiple of every team size, so totals, adjusted strengths
 * and gaps are integers and compare exactly.
 */
export function createProblem({ players, teamCount, randomness, lockedTeamIndexByPlayerId }) {
  const sizeRule = calculateSizeRule(players.length, teamCount);
  const largestSize = Math.ceil(players.length / teamCount);
  const maxNoise = (randomness * MAX_NOISE_IN_POINTS) / (MAX_RANDOMNESS * RATING_STEP);
  const halfPointPlayers = players
    .map(({ id, rating, isGoalkeeper }) => ({
      id,
      rating: rating / RATING_STEP,
      isGoalkeeper,
      lockedTeamIndex: Object.hasOwn(lockedTeamIndexByPlayerId, id)
        ? lockedTeamIndexByPlayerId[id]
        : null,
    }))
    .sort(compareStrongestFirst);

  return {
    players: halfPointPlayers,
    teamCount,
    sizeRule,
    // With this referenceSize, a gap of one half point has the value baseSize.
    referenceSize: sizeRule.baseSize * largestSize,
    gapLowerBound: calculateGapLowerBound(halfPointPlayers, teamCount, sizeRule),
    isGapLimited: randomness < MAX_RANDOMNESS,
    maxNoise,
    gapTolerance: Math.floor(maxNoise * sizeRule.baseSize + ROUNDING_EPSILON),
  };
}

/** Returns the integer gap of `teams`, an array of player arrays. */
export function calculateSplitGap(teams, problem) {
  const sizes = teams.map((players) => players.length);
  return calculateGap(teams.map(sumRatings), sizes, problem.referenceSize);
}
