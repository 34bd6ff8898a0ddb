import { shuffleItems } from '../random.js';
import { calculateScaledGap, createProblem } from './createProblem.js';
import { draftTeams } from './draftTeams.js';
import { findGapRange } from './findGapRange.js';
import { improveBySwapping, reducesGap } from './improveBySwapping.js';
import { orderGoalkeepers } from './orderGoalkeepers.js';
import { selectSplit } from './selectSplit.js';
import { getTeamPlayerIds } from './splits.js';
import { validateArguments } from './validateArguments.js';

/** A count, unlike a timeout, keeps results reproducible. */
const DEFAULT_MAX_NODE_COUNT = 12_000;

/** Steps 1 to 4, then step 5, which 100% randomness skips. The result meets guarantees 1 to 3. */
function createDraft(problem, getRandomNumber) {
  const { teams, slotGoalkeepers, fieldPlayers } = draftTeams(problem, getRandomNumber);
  const roles = [slotGoalkeepers, fieldPlayers];
  const improvedTeams = problem.isGapLimited
    ? improveBySwapping(problem, teams, roles, reducesGap, problem.scaledGapLowerBound)
    : orderGoalkeepers(teams, slotGoalkeepers);
  return { teams: improvedTeams, slotGoalkeepers, fieldPlayers };
}

/** Guarantee 8: returns `teams` with those that have no locked player in random order. */
function shuffleUnlockedTeams(teams, getRandomNumber) {
  const isUnlocked = (team) => team.every((player) => !player.isLocked);
  const unlockedTeams = shuffleItems(teams.filter(isUnlocked), getRandomNumber);
  return teams.map((team) => (isUnlocked(team) ? unlockedTeams.pop() : team));
}

/**
 * Splits `players` into teamCount balanced teams. docs/balancing.md numbers the steps and the
 * guarantees that the comments in this directory refer to.
 *
 * - players: [{ id, name, rating, isGoalkeeper }], at least 2 per team
 * - teamCount: 2 to 4
 * - randomness: 0 to 100; at 0 the result depends on the set of players and the locks alone
 * - lockedTeamIndexByPlayerId: { [playerId]: teamIndex }
 * - recentSplits: [[[playerId]]], the splits to avoid, newest first; may name absent players
 * - getRandomNumber: returns a number in [0, 1)
 * - maxNodeCount: bounds the work of each exact search
 *
 * Returns { teamPlayerIds, isMinimumGap }. isMinimumGap is true when the gap is a proved minimum.
 * Throws a TypeError or RangeError that names the invalid parameter.
 */
export function generateTeams({
  players,
  teamCount,
  randomness,
  lockedTeamIndexByPlayerId = {},
  recentSplits = [],
  getRandomNumber = Math.random,
  maxNodeCount = DEFAULT_MAX_NODE_COUNT,
}) {
  const input = { players, teamCount, randomness, lockedTeamIndexByPlayerId };
  validateArguments({ ...input, recentSplits, getRandomNumber });
  const problem = createProblem({ ...input, maxNodeCount });
  const draft = createDraft(problem, getRandomNumber);

  // Step 6: find the gaps that are allowed, then the best split with such a gap.
  const gapRange = findGapRange(problem, draft);
  const history = randomness > 0 ? recentSplits : [];
  const bestTeams = selectSplit(problem, draft, gapRange, history, getRandomNumber);
  const teams = randomness > 0 ? shuffleUnlockedTeams(bestTeams, getRandomNumber) : bestTeams;

  const isMinimumGap = calculateScaledGap(teams, problem) === gapRange.minScaledGap;
  return { teamPlayerIds: getTeamPlayerIds(teams), isMinimumGap };
}
