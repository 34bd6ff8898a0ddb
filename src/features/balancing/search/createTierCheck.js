/** Two neighboring ratings at least this many half points apart divide players into two tiers. */
const MIN_TIER_DISTANCE = 5;

/** Returns the highest and lowest sums of 0, 1, 2, … of `ratings`, which are in descending order. */
function createTier(ratings) {
  const maxSums = [0];
  const minSums = [0];
  ratings.forEach((rating, index) => {
    maxSums.push(maxSums[index] + rating);
    minSums.push(minSums[index] + ratings[ratings.length - 1 - index]);
  });
  return { maxSums, minSums };
}

function isWithinBounds({ upperTier, lowerTier }, { count, sum, upperCount }) {
  const lowerCount = count - upperCount;
  // A count that a tier cannot supply reads undefined, which fails both comparisons.
  return (
    sum <= upperTier.maxSums[upperCount] + lowerTier.maxSums[lowerCount] &&
    sum >= upperTier.minSums[upperCount] + lowerTier.minSums[lowerCount]
  );
}

/** `unions` holds one combined vacancy for each subset of the teams before teamIndex. */
function canShareTiers(tiers, vacancies, teamIndex, unions) {
  if (teamIndex === vacancies.length) return true;
  const { count, sum } = vacancies[teamIndex];

  for (let upperCount = 0; upperCount <= count; upperCount += 1) {
    if (!isWithinBounds(tiers, { count, sum, upperCount })) continue;
    const newUnions = unions.map((union) => ({
      count: union.count + count,
      sum: union.sum + sum,
      upperCount: union.upperCount + upperCount,
    }));
    if (
      newUnions.every((union) => isWithinBounds(tiers, union)) &&
      canShareTiers(tiers, vacancies, teamIndex + 1, [...unions, ...newUnions])
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Returns fitsRatingTiers(vacancies), a necessary condition for filling them. When ratings form
 * distant tiers, such as adults and children, a team's sum nearly fixes how many upper-tier
 * players it needs. Those counts can conflict in ways that the sum table does not show and that
 * the assigner would take many nodes to rule out.
 */
export function createTierCheck(players, teamCount) {
  // With two teams the sum table is exact already.
  if (teamCount === 2) return () => true;

  const ratings = players.map((player) => player.rating).sort((first, second) => second - first);
  const divisions = [];
  for (let index = 1; index < ratings.length; index += 1) {
    if (ratings[index - 1] - ratings[index] < MIN_TIER_DISTANCE) continue;
    divisions.push({
      upperTier: createTier(ratings.slice(0, index)),
      lowerTier: createTier(ratings.slice(index)),
    });
  }

  const emptyUnion = { count: 0, sum: 0, upperCount: 0 };
  return (vacancies) =>
    divisions.every((tiers) => canShareTiers(tiers, vacancies, 0, [emptyUnion]));
}
