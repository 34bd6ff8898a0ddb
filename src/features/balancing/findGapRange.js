import { MAX_RATING, RATING_STEP } from '../limits.js';
import { createRandom } from '../random.js';
import { calculateScaledGap } from './createProblem.js';
import { sampleSplit } from './sampleSplit.js';
import { searchSplits } from './search/searchSplits.js';

const SAMPLE_COUNT = 20;

/** Returns the smallest-gap teams among initialTeams and samples that a fixed seed determines. */
function findBestSample(problem, draft, initialTeams, targetScaledGap) {
  const options = { separatedPlayers: [], targetScaledGap, getRandomNumber: createRandom(1) };
  const samples = Array.from({ length: SAMPLE_COUNT }, () => sampleSplit(problem, draft, options));
  const getGap = (teams) => calculateScaledGap(teams, problem);
  return samples.reduce((best, next) => (getGap(next) < getGap(best) ? next : best), initialTeams);
}

/**
 * Guarantee 4: returns the range of gaps that a result may have, and knownTeams with such a gap.
 * No split has a gap below minScaledGap.
 */
export function findGapRange(problem, draft) {
  let knownTeams = draft.teams;
  if (!problem.isGapLimited) {
    const maxScaledGap = (MAX_RATING / RATING_STEP) * problem.referenceSize;
    return { minScaledGap: problem.scaledGapLowerBound, maxScaledGap, knownTeams };
  }

  const minScaledGap = searchSplits(problem, draft, {
    minScaledGap: problem.scaledGapLowerBound,
    maxScaledGap: calculateScaledGap(knownTeams, problem) - 1,
    onSplit(minimumGapTeams) {
      knownTeams = minimumGapTeams;
      return true;
    },
  });
  const hasReachedNodeLimit = calculateScaledGap(knownTeams, problem) > minScaledGap;
  if (hasReachedNodeLimit) knownTeams = findBestSample(problem, draft, knownTeams, minScaledGap);

  const maxScaledGap = calculateScaledGap(knownTeams, problem) + problem.scaledGapTolerance;
  return { minScaledGap, maxScaledGap, knownTeams };
}
