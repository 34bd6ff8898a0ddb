import { calculateAdjustedStrength, sumRatings } from '../strength.js';
import { isSumReachable } from './reachableSums.js';

/**
 * Returns every target with a gap from minGap to maxGap, smallest gap first. A target gives each
 * team a vacancy: the count of unlocked players that it takes and the sum of their ratings. Each
 * vacancy is reachable on its own; whether all are at once is for the assigner to decide.
 */
export function listTargets({ problem, teamLayouts, sumTable }, minGap, maxGap) {
  const { players, teamCount, referenceSize } = problem;
  const targets = [];
  const vacancies = new Array(teamCount);

  function chooseTotals(layout, depth, state) {
    const { remainingTotal, remainingSize, previousTotal } = state;
    const { teamIndex, size, openCount, lockedTotal, interchangeableSize } = layout[depth];
    const laterSize = remainingSize - size;

    // The mean strength of the remaining teams lies between their lowest and highest, so it
    // bounds the gap too. With one team remaining, it is that team's strength.
    const mean = calculateAdjustedStrength(remainingTotal, remainingSize, referenceSize);
    const lowest = Math.min(state.lowest, mean);
    const highest = Math.max(state.highest, mean);

    // This team, and the later teams together, must stay within maxGap of both bounds.
    const getMinTotal = (count) => Math.ceil(((highest - maxGap) * count) / referenceSize);
    const getMaxTotal = (count) => Math.floor(((lowest + maxGap) * count) / referenceSize);
    const minTotal = Math.max(getMinTotal(size), remainingTotal - getMaxTotal(laterSize));
    const maxTotal = Math.min(
      getMaxTotal(size),
      remainingTotal - getMinTotal(laterSize),
      size === interchangeableSize ? previousTotal : Infinity,
    );

    for (let total = minTotal; total <= maxTotal; total += 1) {
      const sum = total - lockedTotal;
      if (!isSumReachable(sumTable[0], openCount, sum)) continue;
      vacancies[teamIndex] = { count: openCount, sum };

      if (laterSize > 0) {
        const strength = calculateAdjustedStrength(total, size, referenceSize);
        chooseTotals(layout, depth + 1, {
          remainingTotal: remainingTotal - total,
          remainingSize: laterSize,
          previousTotal: total,
          lowest: Math.min(state.lowest, strength),
          highest: Math.max(state.highest, strength),
        });
      } else if (highest - lowest >= minGap) {
        targets.push({ gap: highest - lowest, vacancies: [...vacancies] });
      }
    }
  }

  const initialState = {
    remainingTotal: sumRatings(players),
    remainingSize: players.length,
    previousTotal: Infinity,
    lowest: Infinity,
    highest: -Infinity,
  };
  for (const layout of teamLayouts) chooseTotals(layout, 0, initialState);
  return targets.sort((first, second) => first.gap - second.gap);
}
