import { MAX_RANDOMNESS } from '../../features/limits.js';
import { hasLocks } from '../../features/setups/setup.js';
import { formatDecimal } from '../shared/format.js';

export function describeShuffleResult({ balanceLabel, gap }) {
  return `Teams shuffled. ${balanceLabel}, gap ${formatDecimal(gap)}.`;
}

export function describeUnchangedShuffle(setup) {
  if (setup.randomness === 0) return 'At 0% randomness, Shuffle always gives these teams.';

  const condition = hasLocks(setup) ? ' with these locks' : '';
  return setup.randomness === MAX_RANDOMNESS
    ? `No other split is possible${condition}.`
    : `No other split is fair enough at ${setup.randomness}% randomness${condition}.`;
}
