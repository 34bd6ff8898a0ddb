import { sumRatings } from './strength.js';

const compareSizes = (first, second) => first.team.length - second.team.length;
const compareGoalkeepers = (first, second) => second.goalkeeper.rating - first.goalkeeper.rating;
const compareFieldTotals = (first, second) => first.fieldTotal - second.fieldTotal;

/**
 * Returns `teams` with slotGoalkeepers exchanged so that, among teams of equal size, a stronger
 * goalkeeper never has the stronger field players. This cannot widen the gap, and it changes
 * nothing in a split that already has the property.
 */
export function orderGoalkeepers(teams, slotGoalkeepers) {
  const slots = slotGoalkeepers.map((goalkeeper) => {
    const team = teams.find((players) => players.includes(goalkeeper));
    return { goalkeeper, team, fieldTotal: sumRatings(team) - goalkeeper.rating };
  });

  // The two orders are identical exactly when the split already has the property.
  const slotsByGoalkeeper = [...slots].sort(
    (first, second) =>
      compareSizes(first, second) ||
      compareGoalkeepers(first, second) ||
      compareFieldTotals(first, second),
  );
  const slotsByFieldTotal = [...slotsByGoalkeeper].sort(
    (first, second) => compareSizes(first, second) || compareFieldTotals(first, second),
  );
  const replacementByGoalkeeper = new Map(
    slotsByFieldTotal.map((slot, index) => [slot.goalkeeper, slotsByGoalkeeper[index].goalkeeper]),
  );

  return teams.map((players) =>
    players.map((player) => replacementByGoalkeeper.get(player) ?? player),
  );
}
