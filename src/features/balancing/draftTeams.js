import { sumHalfPoints } from './createProblem.js';
import { calculateCapacity } from './teamSizes.js';

export const hasGoalkeeper = (team) => team.some((player) => player.isGoalkeeper);

function listTeamsWithCapacity(teams, sizeRule) {
  const capacity = calculateCapacity(teams, sizeRule);
  return teams.filter((team) => team.length < capacity);
}

function findWeakestTeam(teams) {
  const totals = teams.map(sumHalfPoints);
  return teams[totals.indexOf(Math.min(...totals))];
}

/** Step 1: returns one new array per team, holding the players who are locked to it. */
export function assignLockedPlayers({ lockedTeams }) {
  return lockedTeams.map((lockedPlayers) => [...lockedPlayers]);
}

/** Step 2: adds `goalkeepers` to teams that have none, while any exists. Returns those it added. */
export function assignGoalkeepers(teams, goalkeepers, sizeRule, chooseTeam) {
  const slotGoalkeepers = [];
  for (const goalkeeper of goalkeepers) {
    const candidates = listTeamsWithCapacity(teams, sizeRule).filter(
      (team) => !hasGoalkeeper(team),
    );
    if (candidates.length === 0) break;
    chooseTeam(candidates).push(goalkeeper);
    slotGoalkeepers.push(goalkeeper);
  }
  return slotGoalkeepers;
}

/** Step 3: returns `players` by descending halfPointRating + uniform(-noise, noise). */
export function sortByNoisyRating(players, noise, getRandomNumber) {
  if (noise === 0) return players;
  return players
    .map((player) => ({
      player,
      key: player.halfPointRating + (getRandomNumber() * 2 - 1) * noise,
    }))
    .sort((first, second) => second.key - first.key)
    .map(({ player }) => player);
}

/**
 * Runs steps 1 to 4. Returns `teams` and the roles of the unlocked players, which later steps keep:
 * - slotGoalkeepers: those who each fill one team's goalkeeper slot, strongest first
 * - fieldPlayers: all others, highest noisy rating first
 */
export function draftTeams(problem, getRandomNumber) {
  const { sizeRule, halfPointNoise } = problem;
  const players = problem.players.filter((player) => !player.isLocked);
  const goalkeepers = players.filter((player) => player.isGoalkeeper);

  const teams = assignLockedPlayers(problem);
  const slotGoalkeepers = assignGoalkeepers(teams, goalkeepers, sizeRule, findWeakestTeam);
  const fieldPlayers = sortByNoisyRating(
    players.filter((player) => !slotGoalkeepers.includes(player)),
    halfPointNoise,
    getRandomNumber,
  );
  // Step 4.
  for (const player of fieldPlayers) {
    findWeakestTeam(listTeamsWithCapacity(teams, sizeRule)).push(player);
  }
  return { teams, slotGoalkeepers, fieldPlayers };
}
