/** Returns the size rule: largerTeamCount teams have baseSize + 1 players, the rest baseSize. */
export function calculateSizeRule(playerCount, teamCount) {
  return {
    baseSize: Math.floor(playerCount / teamCount),
    largerTeamCount: playerCount % teamCount,
  };
}

/**
 * Returns the index of the first team whose entry in playerCounts cannot be part of any split
 * that follows sizeRule, or -1 when all entries fit together.
 */
export function findOverfullTeamIndex(playerCounts, { baseSize, largerTeamCount }) {
  let remainingLargerCount = largerTeamCount;
  for (let teamIndex = 0; teamIndex < playerCounts.length; teamIndex += 1) {
    const excessCount = playerCounts[teamIndex] - baseSize;
    if (excessCount === 1) remainingLargerCount -= 1;
    if (excessCount > 1 || remainingLargerCount < 0) return teamIndex;
  }
  return -1;
}

/** Returns every array of team sizes that follows sizeRule. */
export function listSizeLayouts(teamCount, { baseSize, largerTeamCount }) {
  if (largerTeamCount < 0 || largerTeamCount > teamCount) return [];
  if (teamCount === 0) return [[]];

  const listLayoutsStartingWith = (extraCount) =>
    listSizeLayouts(teamCount - 1, { baseSize, largerTeamCount: largerTeamCount - extraCount }).map(
      (sizes) => [baseSize + extraCount, ...sizes],
    );
  return [...listLayoutsStartingWith(1), ...listLayoutsStartingWith(0)];
}
