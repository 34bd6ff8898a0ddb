import { MAX_RANDOMNESS } from '../../features/limits.js';
import { hasLocks } from '../../features/setups/setup.js';
import { formatGap } from '../shared/formatBalance.js';

export function describeShuffleResult({ balanceLabel, gap }) {
  return `Teams shuffled. ${balanceLabel}, gap ${formatGap(gap)}.`;
}

/**
 * Returns { text, offersRandomness } for a draw that brought no new teams. isOnlySplit means that
 * no randomness would.
 */
export function describeRepeat(setup, { isOnlySplit } = {}) {
  if (isOnlySplit) {
    const text = hasLocks(setup)
      ? 'Your locks leave no other way to split the teams. Unlock a player to shuffle.'
      : 'No other split gives each team its goalkeeper.';
    return { text, offersRandomness: false };
  }
  if (setup.randomness === 0) {
    return { text: 'At 0% randomness, Shuffle always gives these teams.', offersRandomness: true };
  }
  const condition = hasLocks(setup) ? ' with these locks' : '';
  return setup.randomness === MAX_RANDOMNESS
    ? { text: `You have seen every possible split${condition}.`, offersRandomness: false }
    : {
        text: `You have seen all the fair splits at ${setup.randomness}% randomness${condition}.`,
        offersRandomness: true,
      };
}

export function describeMove(player, team, partner) {
  return partner
    ? `${player.name} swapped with ${partner.name}.`
    : `${player.name} moved to ${team.name}.`;
}

export function describeGoalkeeperLoss(team) {
  return team && `Leaves ${team.name} without a goalkeeper`;
}
