import { calculateGap, sumRatings } from './strength.js';

const MAX_PASS_COUNT = 200;

/**
 * Step 5: swaps unlocked players of the same role whenever that reduces the gap, until a pass
 * keeps no swap. Returns the draft with the improved teams.
 */
export function improveBySwapping(draft, { referenceSize, gapLowerBound }) {
  const teams = draft.teams.map((players) => [...players]);
  const totals = teams.map(sumRatings);
  const sizes = teams.map((players) => players.length);
  let gap = calculateGap(totals, sizes, referenceSize);

  const listPositions = (players) =>
    players.map((player) => {
      const teamIndex = teams.findIndex((team) => team.includes(player));
      return { team: teams[teamIndex], teamIndex, playerIndex: teams[teamIndex].indexOf(player) };
    });

  function swapIfBetter(first, second) {
    const firstPlayer = first.team[first.playerIndex];
    const secondPlayer = second.team[second.playerIndex];
    const ratingDifference = secondPlayer.rating - firstPlayer.rating;
    if (ratingDifference === 0) return;

    totals[first.teamIndex] += ratingDifference;
    totals[second.teamIndex] -= ratingDifference;
    const trialGap = calculateGap(totals, sizes, referenceSize);
    if (trialGap < gap) {
      gap = trialGap;
      first.team[first.playerIndex] = secondPlayer;
      second.team[second.playerIndex] = firstPlayer;
    } else {
      totals[first.teamIndex] -= ratingDifference;
      totals[second.teamIndex] += ratingDifference;
    }
  }

  function runSwapPass(positions) {
    for (let firstIndex = 0; firstIndex < positions.length; firstIndex += 1) {
      if (gap === gapLowerBound) return;
      const first = positions[firstIndex];
      for (let secondIndex = firstIndex + 1; secondIndex < positions.length; secondIndex += 1) {
        const second = positions[secondIndex];
        if (first.team !== second.team) swapIfBetter(first, second);
      }
    }
  }

  const positionsByRole = [draft.slotGoalkeepers, draft.fieldPlayers].map(listPositions);
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const previousGap = gap;
    positionsByRole.forEach(runSwapPass);
    if (gap === previousGap) break;
  }
  return { ...draft, teams };
}
