import { orderGoalkeepers } from '../orderGoalkeepers.js';
import { createAssigner } from './createAssigner.js';
import { createSearchSpace } from './createSearchSpace.js';
import { listTargets } from './listTargets.js';

/** Bounds the work of one findSplit call. A count, unlike a timeout, keeps results reproducible. */
const MAX_NODE_COUNT = 8000;

/** One target may use this share of the remaining nodes, so a hard one cannot starve the rest. */
const TARGET_NODE_SHARE = 0.5;

/** The sum table grows with the cube of the player count; above this it is not built. */
const MAX_PLAYER_COUNT = 400;

/**
 * Returns the exact search over all splits that keep the locks, the size rule and the goalkeeper
 * rules of `draft`. topPlayers are the field players that a search can be asked to separate.
 */
export function createSplitSearch(problem, draft, topPlayers) {
  let space;
  let hasSkippedSplits = false;

  // The number of targets grows with the cube of the gap, so they are listed in ranges of
  // doubling width, starting at one half point.
  function* iterateTargets(minGap, maxGap) {
    let rangeStart = minGap;
    for (let width = problem.sizeRule.baseSize; rangeStart <= maxGap; width *= 2) {
      const rangeEnd = Math.min(rangeStart + width, maxGap);
      yield* listTargets(space, rangeStart, rangeEnd);
      rangeStart = rangeEnd + 1;
    }
  }

  /** Returns the split with the smallest gap from minGap to maxGap that isAcceptable, or null. */
  function findSplit({ minGap, maxGap, separateTopPlayers = false, isAcceptable = () => true }) {
    if (minGap > maxGap) return null;
    if (problem.players.length > MAX_PLAYER_COUNT) {
      hasSkippedSplits = true;
      return null;
    }
    space ??= createSearchSpace(problem, draft, topPlayers);

    const assignPlayers = createAssigner(space, separateTopPlayers ? topPlayers : [], (teams) => {
      const orderedTeams = orderGoalkeepers(teams, draft.slotGoalkeepers);
      return isAcceptable(orderedTeams) ? orderedTeams : null;
    });

    let remainingNodeCount = MAX_NODE_COUNT;
    for (const target of iterateTargets(minGap, maxGap)) {
      if (!space.fitsRatingTiers(target.vacancies)) continue;
      const maxNodeCount = Math.floor(remainingNodeCount * TARGET_NODE_SHARE);
      const { teams, nodeCount, isAborted } = assignPlayers(target, maxNodeCount);
      if (teams) return teams;
      hasSkippedSplits ||= isAborted;
      remainingNodeCount -= nodeCount;
      if (remainingNodeCount <= 0) break;
    }
    return null;
  }

  /** isExhaustive() is true while no limit has cut a findSplit call short. */
  return { findSplit, isExhaustive: () => !hasSkippedSplits };
}
