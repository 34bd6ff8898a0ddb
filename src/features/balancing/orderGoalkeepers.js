import { sumHalfPoints } from './createProblem.js';

const compareSizes = (first, second) => first.team.length - second.team.length;
const compareFieldTotals = (first, second) => first.fieldTotal - second.fieldTotal;
const compareGoalkeepers = (first, second) =>
  second.goalkeeper.halfPointRating - first.goalkeeper.halfPointRating;

/** Returns `teams` with each key of replacementByPlayer replaced by its value. */
export function replacePlayers(teams, replacementByPlayer) {
  return teams.map((team) => team.map((player) => replacementByPlayer.get(player) ?? player));
}

/**
 * Guarantee 3: returns `teams` with slotGoalkeepers swapped so that, among teams of equal size, a
 * stronger goalkeeper never has the stronger field players. This cannot widen the gap.
 */
export function orderGoalkeepers(teams, slotGoalkeepers) {
  const slots = slotGoalkeepers.map((goalkeeper) => {
    const team = teams.find((players) => players.includes(goalkeeper));
    return { goalkeeper, team, fieldTotal: sumHalfPoints(team) - goalkeeper.halfPointRating };
  });

  // The two orders are identical exactly when the split already meets the guarantee.
  const slotsByGoalkeeper = slots.sort(
    (first, second) =>
      compareSizes(first, second) ||
      compareGoalkeepers(first, second) ||
      compareFieldTotals(first, second),
  );
  const slotsByFieldTotal = [...slotsByGoalkeeper].sort(
    (first, second) => compareSizes(first, second) || compareFieldTotals(first, second),
  );
  const replacements = slotsByFieldTotal.map(({ goalkeeper }, index) => [
    goalkeeper,
    slotsByGoalkeeper[index].goalkeeper,
  ]);
  return replacePlayers(teams, new Map(replacements));
}
