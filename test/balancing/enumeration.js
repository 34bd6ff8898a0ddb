// A reference for the generator's guarantees by plain enumeration. It shares no code with src/.

export const EPSILON = 1e-9;

const sum = (values) => values.reduce((total, value) => total + value, 0);
const getRatings = (players) => players.map((player) => player.rating);
const sortDescending = (values) => [...values].sort((first, second) => second - first);

export function measureGap(teams) {
  const largestSize = Math.max(...teams.map((team) => team.length));
  const strengths = teams.map((team) => (sum(getRatings(team)) / team.length) * largestSize);
  return Math.max(...strengths) - Math.min(...strengths);
}

/** Returns a string that is equal for splits with the same teammates. */
export function createTeammateKey(teams) {
  return teams
    .map((team) => team.map((player) => player.id).sort())
    .sort()
    .join('|');
}

const isLocked = (player, input) => player.id in input.lockedTeamIndexByPlayerId;

/** Returns the unlocked goalkeeper who fills the team's slot, if any. */
function findSlotGoalkeeper(team, input) {
  const goalkeepers = team.filter((player) => player.isGoalkeeper);
  if (goalkeepers.some((player) => isLocked(player, input))) return undefined;
  return goalkeepers.sort((first, second) => second.rating - first.rating)[0];
}

function getSlotRatings(teams, input) {
  const goalkeepers = teams.map((team) => findSlotGoalkeeper(team, input)).filter(Boolean);
  return sortDescending(getRatings(goalkeepers));
}

/** Returns every split that follows guarantee 1: locks hold and sizes differ by at most 1. */
export function listSplitsByRules({ players, teamCount, lockedTeamIndexByPlayerId }) {
  const splits = [];
  const teams = Array.from({ length: teamCount }, () => []);
  const hasLocks = Object.keys(lockedTeamIndexByPlayerId).length > 0;

  function assignFrom(playerIndex) {
    const player = players[playerIndex];
    if (!player) {
      const isValid = teams.every((team) => team.length >= Math.floor(players.length / teamCount));
      if (isValid) splits.push(teams.map((team) => [...team]));
      return;
    }
    for (const [teamIndex, team] of teams.entries()) {
      const isAllowed = (lockedTeamIndexByPlayerId[player.id] ?? teamIndex) === teamIndex;
      if (!isAllowed || team.length >= players.length / teamCount) continue;
      team.push(player);
      assignFrom(playerIndex + 1);
      team.pop();
      // Without locks, the remaining empty teams would only renumber the same splits.
      if (!hasLocks && team.length === 0) break;
    }
  }
  assignFrom(0);
  return splits;
}

/** Returns every split that follows guarantees 1 and 2: most slots filled, by the strongest. */
export function listSplitsByGoalkeeperRule(input) {
  const splits = listSplitsByRules(input).map((teams) => ({
    teams,
    slotRatings: getSlotRatings(teams, input),
  }));
  const slotCount = splits.reduce((max, { slotRatings }) => Math.max(max, slotRatings.length), 0);
  const goalkeepers = input.players.filter(
    (player) => player.isGoalkeeper && !isLocked(player, input),
  );
  const expectedRatings = sortDescending(getRatings(goalkeepers)).slice(0, slotCount).join();
  return splits
    .filter(({ slotRatings }) => slotRatings.join() === expectedRatings)
    .map(({ teams }) => teams);
}

/** Guarantee 3. */
export function areGoalkeepersOrdered(teams, input) {
  const slots = teams.flatMap((team) => {
    const rating = findSlotGoalkeeper(team, input)?.rating;
    return rating
      ? [{ rating, size: team.length, fieldTotal: sum(getRatings(team)) - rating }]
      : [];
  });
  return slots.every((first) =>
    slots.every(
      (second) =>
        first.size !== second.size ||
        first.rating <= second.rating ||
        first.fieldTotal <= second.fieldTotal,
    ),
  );
}

export function findMinimumGap(input) {
  const gaps = listSplitsByGoalkeeperRule(input).map(measureGap);
  return gaps.reduce((minimum, gap) => Math.min(minimum, gap));
}

export function getGapTolerance({ randomness }) {
  return randomness === 100 ? Infinity : (randomness / 100) * 3 + EPSILON;
}

/** Returns every split that follows guarantees 1 to 4. */
export function listAllowedSplits(input) {
  const maxGap = findMinimumGap(input) + getGapTolerance(input);
  return listSplitsByGoalkeeperRule(input).filter(
    (teams) => areGoalkeepersOrdered(teams, input) && measureGap(teams) <= maxGap,
  );
}

/** Guarantee 6 without noise: the best field players of the teams are the best overall. */
export function areTopPlayersApart(teams, input) {
  const fieldRatingsByTeam = teams.map((team) => {
    const goalkeeper = findSlotGoalkeeper(team, input);
    return sortDescending(getRatings(team.filter((player) => player !== goalkeeper)));
  });
  const bestByTeam = sortDescending(fieldRatingsByTeam.map((ratings) => ratings[0]));
  const bestOverall = sortDescending(fieldRatingsByTeam.flat()).slice(0, teams.length);
  return bestByTeam.join() === bestOverall.join();
}
