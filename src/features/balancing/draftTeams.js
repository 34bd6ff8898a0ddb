import { sumRatings } from './strength.js';

function hasGoalkeeper(players) {
  return players.some((player) => player.isGoalkeeper);
}

/** Returns the team with the lowest total among `candidates` that have room, if any has. */
function findWeakestTeamWithRoom(candidates, teams, { baseSize, largerTeamCount }) {
  const canGrowPastBase = teams.filter((team) => team.length > baseSize).length < largerTeamCount;
  const capacity = canGrowPastBase ? baseSize + 1 : baseSize;

  let weakestTeam;
  let lowestTotal = Infinity;
  for (const team of candidates) {
    const total = team.length < capacity ? sumRatings(team) : Infinity;
    if (total < lowestTotal) {
      weakestTeam = team;
      lowestTotal = total;
    }
  }
  return weakestTeam;
}

/** Step 1: returns one array per team, holding the players who are locked to it. */
function placeLockedPlayers({ players, teamCount }) {
  return Array.from({ length: teamCount }, (_, teamIndex) =>
    players.filter((player) => player.lockedTeamIndex === teamIndex),
  );
}

/**
 * Step 2: adds the strongest goalkeeper to the weakest team that has none, until the goalkeepers
 * or the slots run out. Returns the goalkeepers that it added.
 */
function distributeGoalkeepers(teams, unlockedPlayers, sizeRule) {
  const slotGoalkeepers = [];
  for (const goalkeeper of unlockedPlayers.filter((player) => player.isGoalkeeper)) {
    const candidates = teams.filter((team) => !hasGoalkeeper(team));
    const team = findWeakestTeamWithRoom(candidates, teams, sizeRule);
    if (!team) break;
    team.push(goalkeeper);
    slotGoalkeepers.push(goalkeeper);
  }
  return slotGoalkeepers;
}

/** Step 3: returns `players` by descending rating + uniform(-maxNoise, maxNoise). */
function sortByNoisyRating(players, maxNoise, getRandomNumber) {
  if (maxNoise === 0) return players;
  return players
    .map((player) => ({
      player,
      noisyRating: player.rating + (getRandomNumber() * 2 - 1) * maxNoise,
    }))
    .sort((first, second) => second.noisyRating - first.noisyRating)
    .map(({ player }) => player);
}

/** Step 4: adds each player in turn to the weakest team that has room. */
function distributeFieldPlayers(teams, fieldPlayers, sizeRule) {
  for (const player of fieldPlayers) findWeakestTeamWithRoom(teams, teams, sizeRule).push(player);
}

/**
 * Runs steps 1 to 4. Returns the split and the roles that later steps keep:
 * - lockedTeams: the locked players of each team
 * - slotGoalkeepers: the unlocked goalkeepers who each fill one team's slot, strongest first
 * - fieldPlayers: all other unlocked players, highest noisy rating first
 */
export function draftTeams(problem, getRandomNumber) {
  const { players, sizeRule, maxNoise } = problem;
  const unlockedPlayers = players.filter((player) => player.lockedTeamIndex === null);

  const lockedTeams = placeLockedPlayers(problem);
  const teams = lockedTeams.map((lockedPlayers) => [...lockedPlayers]);
  const slotGoalkeepers = distributeGoalkeepers(teams, unlockedPlayers, sizeRule);
  const fieldPlayers = sortByNoisyRating(
    unlockedPlayers.filter((player) => !slotGoalkeepers.includes(player)),
    maxNoise,
    getRandomNumber,
  );
  distributeFieldPlayers(teams, fieldPlayers, sizeRule);

  return { teams, lockedTeams, slotGoalkeepers, fieldPlayers };
}
