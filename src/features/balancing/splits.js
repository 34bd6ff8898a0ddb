// A split is one array of player ids per team.

/** Each split of the history weighs this much of the next newer one. */
const AGE_WEIGHT = 0.7;

export const NEW_SPLIT_AGE = Infinity;

/** Converts arrays of players to a split. */
export function getTeamPlayerIds(teams) {
  return teams.map((players) => players.map((player) => player.id));
}

/** Returns whether otherSplit groups the players of `split` alike, whoever else it holds. */
export function isSameSplit(split, otherSplit) {
  const otherTeams = new Set();
  return split.every((ids) => {
    const otherIds = otherSplit.find((candidateIds) => candidateIds.includes(ids[0]));
    if (!otherIds || otherTeams.has(otherIds)) return false;
    otherTeams.add(otherIds);
    return ids.every((id) => otherIds.includes(id));
  });
}

/** Returns the index of the newest of recentSplits that equals `split`, or NEW_SPLIT_AGE. */
export function findSplitAge(split, recentSplits) {
  const age = recentSplits.findIndex((recentSplit) => isSameSplit(split, recentSplit));
  return age === -1 ? NEW_SPLIT_AGE : age;
}

/** Returns countRepeats(split): its teammate pairs that recentSplits had too, weighted by age. */
export function createRepeatCounter(recentSplits) {
  const history = recentSplits.map((split, age) => ({
    weight: AGE_WEIGHT ** age,
    teamIndexById: new Map(split.flatMap((ids, teamIndex) => ids.map((id) => [id, teamIndex]))),
  }));

  return function countRepeats(split) {
    let repeatCount = 0;
    for (const { weight, teamIndexById } of history) {
      for (const ids of split) {
        // Each player forms one repeated pair with every earlier one from the same former team.
        const countByFormerTeam = [0, 0, 0, 0];
        for (let index = 0; index < ids.length; index += 1) {
          const teamIndex = teamIndexById.get(ids[index]);
          if (teamIndex === undefined) continue;
          repeatCount += weight * countByFormerTeam[teamIndex];
          countByFormerTeam[teamIndex] += 1;
        }
      }
    }
    return repeatCount;
  };
}
