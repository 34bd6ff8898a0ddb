import { sumHalfPoints } from '../createProblem.js';
import { calculateAdjustedStrength } from '../strength.js';
import { isSumReachable } from './reachableSums.js';

/**
 * Returns the totals that the next team, of `size` players, can have within maxScaledGap.
 * `lowest` and `highest` are the extreme strengths among the teams that have a total already.
 */
function calculateTotalRange(state, size, maxScaledGap, referenceSize) {
  const { remainingTotal, remainingSize, lowest, highest } = state;
  // The mean strength of the remaining teams lies between their extremes, so it is a bound too.
  const mean = calculateAdjustedStrength(remainingTotal, remainingSize, referenceSize);
  const minStrength = Math.max(highest, mean) - maxScaledGap;
  const maxStrength = Math.min(lowest, mean) + maxScaledGap;
  const getMinTotal = (count) => Math.ceil((minStrength * count) / referenceSize);
  const getMaxTotal = (count) => Math.floor((maxStrength * count) / referenceSize);

  // What this team leaves must keep the later teams within the same bounds.
  const laterSize = remainingSize - size;
  return {
    minTotal: Math.max(getMinTotal(size), remainingTotal - getMaxTotal(laterSize)),
    maxTotal: Math.min(getMaxTotal(size), remainingTotal - getMinTotal(laterSize)),
  };
}

/**
 * Returns every { scaledGap, targets } with a gap in the range, smallest gap first. A team's target
 * is the count of unlocked players that it takes and the sum of their ratings. Each target is
 * reachable on its own; whether all are at once is for the assigner to decide.
 */
export function listTargetSets({ problem, teamLayouts, sumTable }, minScaledGap, maxScaledGap) {
  const { players, referenceSize } = problem;
  const targetSets = [];
  const targets = [];

  function chooseTotals(layout, depth, state) {
    if (depth === layout.length) {
      const scaledGap = state.highest - state.lowest;
      if (scaledGap >= minScaledGap) targetSets.push({ scaledGap, targets: [...targets] });
      return;
    }
    const { teamIndex, size, unlockedCount, lockedTotal, isSymmetric } = layout[depth];
    const { minTotal, maxTotal } = calculateTotalRange(state, size, maxScaledGap, referenceSize);

    for (let total = minTotal; total <= maxTotal; total += 1) {
      if (isSymmetric && total > state.previousTotal) break;
      if (!isSumReachable(sumTable[0], unlockedCount, total - lockedTotal)) continue;
      targets[teamIndex] = { count: unlockedCount, sum: total - lockedTotal };
      const strength = calculateAdjustedStrength(total, size, referenceSize);
      chooseTotals(layout, depth + 1, {
        remainingTotal: state.remainingTotal - total,
        remainingSize: state.remainingSize - size,
        previousTotal: total,
        lowest: Math.min(state.lowest, strength),
        highest: Math.max(state.highest, strength),
      });
    }
  }

  const initialState = {
    remainingTotal: sumHalfPoints(players),
    remainingSize: players.length,
    lowest: Infinity,
    highest: -Infinity,
  };
  for (const layout of teamLayouts) chooseTotals(layout, 0, initialState);
  return targetSets.sort((first, second) => first.scaledGap - second.scaledGap);
}
