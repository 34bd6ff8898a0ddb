const TIMESTAMP = '2027-01-07T18:00:00.000Z';

/** Returns a valid roster player with the given fields. */
export function createPlayer(fields) {
  return {
    id: `id-${fields.name}`,
    rating: 5,
    isGoalkeeper: false,
    available: true,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** Returns players P0, P1, … with ids p0, p1, …; the first goalkeeperCount are goalkeepers. */
export function createPlayers(ratings, goalkeeperCount = 0) {
  return ratings.map((rating, index) =>
    createPlayer({
      id: `p${index}`,
      name: `P${index}`,
      rating,
      isGoalkeeper: index < goalkeeperCount,
    }),
  );
}
