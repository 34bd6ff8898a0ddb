import { MAX_RATING, RATING_STEP } from '../limits.js';
import { calculateSplitGap } from './createProblem.js';
import { orderGoalkeepers } from './orderGoalkeepers.js';
import { createSplitSearch } from './search/createSplitSearch.js';
import { exchangePlayers, getTeamPlayerIds, haveSameTeammates } from './teammates.js';

/** Returns the field players to put on different teams. */
function selectTopPlayers({ isGapLimited, teamCount }, { lockedTeams, fieldPlayers }) {
  const hasLocks = lockedTeams.some((players) => players.length > 0);
  return isGapLimited && !hasLocks ? fieldPlayers.slice(0, teamCount) : [];
}

function areSeparated(teams, players) {
  return teams.every((team) => players.filter((player) => team.includes(player)).length <= 1);
}

/**
 * Returns `teams` with a slot goalkeeper exchanged for an equally rated extra goalkeeper, or null.
 * Either may fill the slot, but the search only considers the one that the draft chose.
 */
function exchangeTiedGoalkeepers(teams, { slotGoalkeepers, fieldPlayers }) {
  const weakest = slotGoalkeepers.at(-1);
  const team = teams.find((players) => players.includes(weakest));
  const tiedGoalkeeper = fieldPlayers.find(
    (player) => player.isGoalkeeper && player.rating === weakest?.rating && !team.includes(player),
  );
  return tiedGoalkeeper ? exchangePlayers(teams, weakest, tiedGoalkeeper) : null;
}

/**
 * Returns the range of gaps that the result may have, and the splits in that range that are
 * already known, most preferred first. isLowerBound says that no split has a gap below minGap.
 */
function findGapRange(problem, draftedTeams, search) {
  if (!problem.isGapLimited) {
    const maxGap = (MAX_RATING / RATING_STEP) * problem.referenceSize;
    return {
      minGap: problem.gapLowerBound,
      maxGap,
      isLowerBound: true,
      knownSplits: [draftedTeams],
    };
  }

  const draftedGap = calculateSplitGap(draftedTeams, problem);
  const fairestTeams =
    search.findSplit({ minGap: problem.gapLowerBound, maxGap: draftedGap - 1 }) ?? draftedTeams;
  const minGap = calculateSplitGap(fairestTeams, problem);
  const maxGap = minGap + problem.gapTolerance;
  return {
    minGap,
    maxGap,
    isLowerBound: search.isExhaustive(),
    knownSplits: draftedGap <= maxGap ? [draftedTeams, fairestTeams] : [fairestTeams],
  };
}

/**
 * Step 6: returns the drafted split when it meets every guarantee, and otherwise searches for one
 * that does. The guarantees, by rank: a gap within the tolerance, other teammates than
 * excludedTeamPlayerIds (when given), top players apart.
 */
export function refineTeams(problem, draft, excludedTeamPlayerIds) {
  const topPlayers = selectTopPlayers(problem, draft);
  const search = createSplitSearch(problem, draft, topPlayers);
  const draftedTeams = orderGoalkeepers(draft.teams, draft.slotGoalkeepers);
  const { minGap, maxGap, isLowerBound, knownSplits } = findGapRange(problem, draftedTeams, search);

  const isChanged = (teams) =>
    !excludedTeamPlayerIds || !haveSameTeammates(getTeamPlayerIds(teams), excludedTeamPlayerIds);
  const changedSplits = knownSplits.filter(isChanged);

  const teams =
    changedSplits.find((split) => areSeparated(split, topPlayers)) ??
    search.findSplit({ minGap, maxGap, isAcceptable: isChanged, separateTopPlayers: true }) ??
    changedSplits[0] ??
    search.findSplit({ minGap, maxGap, isAcceptable: isChanged }) ??
    exchangeTiedGoalkeepers(knownSplits[0], draft) ??
    knownSplits[0];

  return { teams, isMinimumGap: isLowerBound && calculateSplitGap(teams, problem) === minGap };
}
