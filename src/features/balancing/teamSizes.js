/** Returns the size rule: largerTeamCount teams have baseSize + 1 players, the rest baseSize. */
export function calculateSizeRule(playerCount, teamCount) {
  return {
    baseSize: Math.floor(playerCount / teamCount),
    largerTeamCount: playerCount % teamCount,
  };
}

/** Returns the size up to which any of `teams` can grow next under sizeRule. */
export function calculateCapacity(teams, { baseSize, largerTeamCount }) {
  const fullTeamCount = teams.filter((team) => team.length > baseSize).length;
  return fullTeamCount < largerTeamCount ? baseSize + 1 : baseSize;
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
