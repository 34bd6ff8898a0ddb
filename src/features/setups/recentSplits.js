import { isSameSplit } from '../balancing/splits.js';

const MAX_RECENT_SPLIT_COUNT = 10;

const hasSamePlayersAndTeams = (first, second) =>
  first.flat().length === second.flat().length && isSameSplit(first, second);

/** Returns recentSplits with `split` first and only there, and without replacedSplit. */
export function addRecentSplit(recentSplits, split, replacedSplit = split) {
  const olderSplits = recentSplits.filter(
    (other) =>
      !hasSamePlayersAndTeams(other, split) && !hasSamePlayersAndTeams(other, replacedSplit),
  );
  return [split, ...olderSplits].slice(0, MAX_RECENT_SPLIT_COUNT);
}
