import { sumHalfPoints } from './createProblem.js';
import { orderGoalkeepers } from './orderGoalkeepers.js';
import { calculateGap } from './strength.js';

const MAX_PASS_COUNT = 200;

/** Step 5's criterion for a swap that moves `amount` half points between two team indexes. */
export function reducesGap({ totals, sizes, referenceSize, scaledGap }, from, to, amount) {
  const swappedTotals = totals.slice();
  swappedTotals[from] -= amount;
  swappedTotals[to] += amount;
  return calculateGap(swappedTotals, sizes, referenceSize) < scaledGap;
}

/** Whether the sum of total² / size falls. It covers all teams, so it has fewer local minima. */
export function reducesVariance({ totals, sizes }, from, to, amount) {
  const gain = (2 * totals[to] + amount) * sizes[from];
  const loss = (2 * totals[from] - amount) * sizes[to];
  return amount * (gain - loss) < 0;
}

/**
 * Returns initialTeams after every swap within one array of `roles` for which isImprovement holds,
 * down to targetScaledGap. roles[0] is the slot goalkeepers, whom it orders at the end.
 */
export function improveBySwapping(problem, initialTeams, roles, isImprovement, targetScaledGap) {
  const teams = initialTeams.map((team) => [...team]);
  const totals = teams.map(sumHalfPoints);
  const sizes = teams.map((team) => team.length);
  const state = { totals, sizes, referenceSize: problem.referenceSize };
  const updateGap = () => (state.scaledGap = calculateGap(totals, sizes, state.referenceSize));

  function swapMembers(first, second, amount) {
    const [from, to] = [first.teamIndex, second.teamIndex];
    teams[from][teams[from].indexOf(first.player)] = second.player;
    teams[to][teams[to].indexOf(second.player)] = first.player;
    [first.teamIndex, second.teamIndex] = [to, from];
    totals[from] -= amount;
    totals[to] += amount;
    updateGap();
  }

  /** Tries every pair of `members` once, and returns whether it swapped any. */
  function runSwapPass(members) {
    let hasSwapped = false;
    for (let index = 0; index < members.length && state.scaledGap > targetScaledGap; index += 1) {
      const first = members[index];
      for (let otherIndex = index + 1; otherIndex < members.length; otherIndex += 1) {
        const second = members[otherIndex];
        const amount = first.player.halfPointRating - second.player.halfPointRating;
        if (amount === 0 || first.teamIndex === second.teamIndex) continue;
        if (!isImprovement(state, first.teamIndex, second.teamIndex, amount)) continue;
        swapMembers(first, second, amount);
        hasSwapped = true;
      }
    }
    return hasSwapped;
  }

  const findTeamIndex = (player) => teams.findIndex((team) => team.includes(player));
  const createMember = (player) => ({ player, teamIndex: findTeamIndex(player) });
  const membersByRole = roles.map((players) => players.map(createMember));
  updateGap();
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    if (!membersByRole.map(runSwapPass).includes(true)) break;
  }
  return orderGoalkeepers(teams, roles[0]);
}
