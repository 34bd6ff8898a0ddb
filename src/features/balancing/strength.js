export const BALANCED_GAP_PERCENT = 5;
export const CLOSE_GAP_PERCENT = 10;

/** Absorbs floating-point error, so that a gap of exactly 5% is not classified as above 5%. */
export const GAP_EPSILON = 1e-9;

export function sumRatings(players) {
  let total = 0;
  for (const player of players) total += player.rating;
  return total;
}

/** Returns the team's average rating scaled to referenceSize, so that unequal teams compare. */
export function calculateAdjustedStrength(total, size, referenceSize) {
  return (total * referenceSize) / size;
}

/** Returns the highest adjusted strength minus the lowest. `totals` and `sizes` are by team. */
export function calculateGap(totals, sizes, referenceSize) {
  let lowest = Infinity;
  let highest = -Infinity;
  for (let teamIndex = 0; teamIndex < totals.length; teamIndex += 1) {
    const strength = calculateAdjustedStrength(totals[teamIndex], sizes[teamIndex], referenceSize);
    if (strength < lowest) lowest = strength;
    if (strength > highest) highest = strength;
  }
  return highest - lowest;
}

function classifyGap(gapPercent) {
  if (gapPercent <= BALANCED_GAP_PERCENT + GAP_EPSILON) return 'Balanced';
  if (gapPercent <= CLOSE_GAP_PERCENT + GAP_EPSILON) return 'Close';
  return 'Uneven';
}

/** Returns the unrounded figures of a split. `teams` holds one array of players per team. */
export function calculateBalance(teams) {
  const totals = teams.map(sumRatings);
  const sizes = teams.map((players) => players.length);
  const largestSize = Math.max(...sizes);
  const adjustedStrengths = totals.map((total, teamIndex) =>
    calculateAdjustedStrength(total, sizes[teamIndex], largestSize),
  );
  const meanStrength = adjustedStrengths.reduce((sum, strength) => sum + strength) / teams.length;
  const gap = calculateGap(totals, sizes, largestSize);
  const gapPercent = (gap / meanStrength) * 100;

  return {
    totals,
    sizes,
    adjustedStrengths,
    gap,
    gapPercent,
    label: classifyGap(gapPercent),
    sizeSpread: largestSize - Math.min(...sizes),
  };
}
