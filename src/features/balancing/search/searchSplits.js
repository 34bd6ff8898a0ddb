import { orderGoalkeepers } from '../orderGoalkeepers.js';
import { createAssigner } from './createAssigner.js';
import { listPlayerGroups } from './listPlayerGroups.js';
import { listTargetSets } from './listTargetSets.js';
import { listTeamLayouts } from './listTeamLayouts.js';
import { createSumTable } from './reachableSums.js';

/** The sum table grows with the cube of the player count; above this it is not built. */
const MAX_PLAYER_COUNT = 400;

/** The number of target sets grows with the cube of the gap, so they come in doubling ranges. */
function* iterateTargetSets(space, minScaledGap, maxScaledGap) {
  let rangeStart = minScaledGap;
  for (let width = space.problem.scaledHalfPoint; rangeStart <= maxScaledGap; width *= 2) {
    const rangeEnd = Math.min(rangeStart + width, maxScaledGap);
    yield* listTargetSets(space, rangeStart, rangeEnd);
    rangeStart = rangeEnd + 1;
  }
}

/**
 * The exact search. It passes the splits that meet guarantees 1 to 3, have a gap in the range and
 * keep separatedPlayers apart to onSplit, smallest gap first, until that returns true. Splits that
 * differ only by interchangeable players count as one. Returns the gap at which it stopped, at the
 * node limit too: it has visited every split below that.
 */
export function searchSplits(problem, draft, options) {
  const { minScaledGap, maxScaledGap, separatedPlayers = [], onSplit } = options;
  if (minScaledGap > maxScaledGap || problem.players.length > MAX_PLAYER_COUNT) return minScaledGap;

  const groups = listPlayerGroups(draft, separatedPlayers);
  const sumTable = createSumTable(groups, problem.sizeRule.baseSize + 1);
  const space = { problem, groups, sumTable, teamLayouts: listTeamLayouts(problem) };
  const assignPlayers = createAssigner(space, problem.maxNodeCount, (teams) =>
    onSplit(orderGoalkeepers(teams, draft.slotGoalkeepers)),
  );
  for (const { scaledGap, targets } of iterateTargetSets(space, minScaledGap, maxScaledGap)) {
    if (assignPlayers(targets)) return scaledGap;
  }
  return maxScaledGap + 1;
}
