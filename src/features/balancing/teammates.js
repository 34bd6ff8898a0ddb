/** Returns whether two splits of player ids group the same players, in any team order. */
export function haveSameTeammates(firstSplit, secondSplit) {
  return firstSplit.every((playerIds) => {
    const counterpart = secondSplit.find((otherIds) => otherIds.includes(playerIds[0]));
    return (
      counterpart?.length === playerIds.length && playerIds.every((id) => counterpart.includes(id))
    );
  });
}

/** Converts arrays of players to arrays of their ids. */
export function getTeamPlayerIds(teams) {
  return teams.map((players) => players.map((player) => player.id));
}

/** Returns `teams` with the two players exchanged. */
export function exchangePlayers(teams, first, second) {
  return teams.map((players) =>
    players.map((player) => {
      if (player === first) return second;
      return player === second ? first : player;
    }),
  );
}
