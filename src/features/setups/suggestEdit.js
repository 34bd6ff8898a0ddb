import { calculateBalance, GAP_EPSILON } from '../balancing/strength.js';
import { countGoalkeepers } from '../players/roster.js';
import { movePlayer, swapPlayers } from './movePlayers.js';
import { createEditPreview, listUnlockedPlayers } from './previewEdits.js';
import { getTeamPlayers } from './setup.js';

/** Returns the measures that a suggestion lowers, most important first. */
function scoreOutcome({ sizes, goalkeeperCounts, gap }) {
  return {
    // The sum of squares is lowest exactly when the sizes differ by at most 1.
    sizes: sizes.reduce((sum, size) => sum + size ** 2, 0),
    goalkeepers: goalkeeperCounts.filter((count) => count === 0).length,
    gap,
  };
}

/** Returns the name of the first measure in which the scores differ, if `score` is lower in it. */
function findImprovement(score, otherScore) {
  const name = ['sizes', 'goalkeepers', 'gap'].find(
    (measure) => Math.abs(score[measure] - otherScore[measure]) > GAP_EPSILON,
  );
  return score[name] < otherScore[name] ? name : null;
}

/** Returns { player, team, partner } for each move to a smaller team and each swap. */
function listEdits(setup) {
  const members = listUnlockedPlayers(setup);
  return members.flatMap(({ player, team: sourceTeam }) => [
    ...setup.teams
      .filter((team) => team.playerIds.length < sourceTeam.playerIds.length)
      .map((team) => ({ player, team })),
    ...members
      .filter(({ team }) => team.index > sourceTeam.index)
      .map(({ player: partner, team }) => ({ player, team, partner })),
  ]);
}

/**
 * Returns the one move or swap of unlocked players that helps most, or null when the teams need
 * none or none helps: { player, team, partner, improvement, setup }. A move has no `partner`,
 * `improvement` is 'sizes', 'goalkeepers' or 'gap', and `setup` is the result.
 */
export function suggestEdit(setup) {
  const teamPlayers = getTeamPlayers(setup);
  const { sizes, sizeSpread, gap, label } = calculateBalance(teamPlayers);
  const goalkeeperCounts = teamPlayers.map(countGoalkeepers);
  const hasUnevenGoalkeepers = goalkeeperCounts.includes(0) && Math.max(...goalkeeperCounts) > 1;
  const isBalanced = label === 'Balanced';
  if (setup.isMinimumGap || (isBalanced && sizeSpread <= 1 && !hasUnevenGoalkeepers)) return null;

  const previewEdit = createEditPreview(setup);
  const currentScore = scoreOutcome({ sizes, goalkeeperCounts, gap });
  let best = { score: currentScore };
  for (const edit of listEdits(setup)) {
    const outcome = previewEdit(edit.player, edit.team, edit.partner);
    const score = scoreOutcome(outcome);
    if (!outcome.teamLosingGoalkeeper && findImprovement(score, best.score)) best = { edit, score };
  }

  const improvement = findImprovement(best.score, currentScore);
  if (!improvement || (improvement === 'gap' && isBalanced)) return null;
  const { player, team, partner } = best.edit;
  const editedSetup = partner
    ? swapPlayers(setup, player.id, partner.id)
    : movePlayer(setup, player.id, team.index);
  return { ...best.edit, improvement, setup: editedSetup };
}
