import { createProblem } from './createProblem.js';
import { draftTeams } from './draftTeams.js';
import { improveBySwapping } from './improveBySwapping.js';
import { refineTeams } from './refineTeams.js';
import { getTeamPlayerIds } from './teammates.js';
import { validateArguments } from './validateArguments.js';

/**
 * Splits `players` into teamCount balanced teams. docs/balancing.md explains the method and lists
 * the guarantees.
 *
 * - players: [{ id, name, rating, isGoalkeeper }], at least 2 per team
 * - teamCount: 2 to 4
 * - randomness: 0 to 100; at 0 the result depends on the set of players and the locks alone
 * - lockedTeamIndexByPlayerId: { [playerId]: teamIndex }
 * - currentTeamPlayerIds: the split that the result must differ from when randomness is above 0
 * - getRandomNumber: returns a number in [0, 1)
 *
 * Returns { teamPlayerIds, isMinimumGap }. isMinimumGap is true when the gap is a proved minimum.
 * Throws a TypeError or RangeError that names the invalid parameter.
 */
export function generateTeams({
  players,
  teamCount,
  randomness,
  lockedTeamIndexByPlayerId = {},
  currentTeamPlayerIds,
  getRandomNumber = Math.random,
}) {
  const input = { players, teamCount, randomness, lockedTeamIndexByPlayerId };
  validateArguments({ ...input, currentTeamPlayerIds, getRandomNumber });
  const problem = createProblem(input);

  // Steps 1 to 4: locks, goalkeepers, noisy ratings, each player to the weakest team.
  const greedyDraft = draftTeams(problem, getRandomNumber);

  // Step 5: pairwise swaps, except at 100% randomness.
  const draft = problem.isGapLimited ? improveBySwapping(greedyDraft, problem) : greedyDraft;

  // Step 6: the exact search.
  const excludedTeamPlayerIds = randomness > 0 ? currentTeamPlayerIds : undefined;
  const { teams, isMinimumGap } = refineTeams(problem, draft, excludedTeamPlayerIds);

  return { teamPlayerIds: getTeamPlayerIds(teams), isMinimumGap };
}
