import fc from 'fast-check';
import { createPlayers } from '../createPlayers.js';

export const ratingArbitrary = fc.integer({ min: 2, max: 20 }).map((halfPoints) => halfPoints / 2);

/** Keeps each requested lock that still fits the team sizes. */
function createLocks(players, teamCount, requestedTeamIndexes) {
  const baseSize = Math.floor(players.length / teamCount);
  const counts = new Array(teamCount).fill(0);
  const locks = {};
  players.forEach((player, playerIndex) => {
    const teamIndex = requestedTeamIndexes[playerIndex];
    const largerTeamCount = counts.filter((count) => count > baseSize).length;
    const capacity = largerTeamCount < players.length % teamCount ? baseSize + 1 : baseSize;
    if (teamIndex === null || counts[teamIndex] >= capacity) return;
    counts[teamIndex] += 1;
    locks[player.id] = teamIndex;
  });
  return locks;
}

/**
 * Returns an arbitrary of generateTeams inputs that are small enough to enumerate. Each option
 * narrows one dimension; lockedTeamIndex receives teamCount and the player's index.
 */
export function createInputArbitrary({
  rating = ratingArbitrary,
  playerCount = (teamCount) => fc.integer({ min: teamCount * 2, max: teamCount === 2 ? 11 : 9 }),
  goalkeeperCount = (teamCount) => fc.nat(teamCount + 2),
  lockedTeamIndex = () => fc.constant(null),
}) {
  return fc
    .integer({ min: 2, max: 4 })
    .chain((teamCount) => fc.tuple(fc.constant(teamCount), playerCount(teamCount)))
    .chain(([teamCount, count]) =>
      fc.tuple(
        fc.constant(teamCount),
        fc.array(rating, { minLength: count, maxLength: count }),
        goalkeeperCount(teamCount),
        fc.tuple(...Array.from({ length: count }, (_, index) => lockedTeamIndex(teamCount, index))),
      ),
    )
    .map(([teamCount, ratings, count, requestedTeamIndexes]) => {
      const players = createPlayers(ratings, count);
      const lockedTeamIndexByPlayerId = createLocks(players, teamCount, requestedTeamIndexes);
      return { players, teamCount, lockedTeamIndexByPlayerId };
    });
}
