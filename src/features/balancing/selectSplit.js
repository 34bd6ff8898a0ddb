import { calculateScaledGap } from './createProblem.js';
import { draftTeams, sortByNoisyRating } from './draftTeams.js';
import { orderGoalkeepers, replacePlayers } from './orderGoalkeepers.js';
import { sampleSplit } from './sampleSplit.js';
import { searchSplits } from './search/searchSplits.js';
import { createRepeatCounter, findSplitAge, getTeamPlayerIds, NEW_SPLIT_AGE } from './splits.js';

/** The sample count is this divided by the player count, since a larger sample costs more. */
const SAMPLED_PLAYER_COUNT = 260;

/** Returns the players that guarantee 6 separates. fieldPlayers are in order of noisy rating. */
function selectTopPlayers({ isGapLimited, teamCount, lockedTeams }, fieldPlayers) {
  return isGapLimited && lockedTeams.flat().length === 0 ? fieldPlayers.slice(0, teamCount) : [];
}

/** Returns teams drawn with new noise. At 100% there are no swaps, so they are another draft. */
function drawCandidate(problem, draft, targetScaledGap, getRandomNumber) {
  if (!problem.isGapLimited) {
    return orderGoalkeepers(draftTeams(problem, getRandomNumber).teams, draft.slotGoalkeepers);
  }
  const players = sortByNoisyRating(draft.fieldPlayers, problem.halfPointNoise, getRandomNumber);
  const separatedPlayers = selectTopPlayers(problem, players);
  return sampleSplit(problem, draft, { separatedPlayers, targetScaledGap, getRandomNumber });
}

/** Returns `teams` after each swap of two interchangeable players, which the search leaves out. */
function listEquivalentTeams(teams) {
  const players = teams.flat().filter((player) => !player.isLocked);
  return players.flatMap((first, index) =>
    players
      .slice(index + 1)
      .filter((second) => second.halfPointRating === first.halfPointRating)
      .filter((second) => second.isGoalkeeper === first.isGoalkeeper)
      .map((second) => replacePlayers(teams, new Map().set(first, second).set(second, first))),
  );
}

/** Ranks by guarantee 5, then 6, then 7. */
function isBetter(first, second) {
  if (first.age !== second.age) return first.age > second.age;
  if (first.areTopPlayersApart !== second.areTopPlayersApart) return first.areTopPlayersApart;
  return first.repeatCount < second.repeatCount;
}

/** Returns the best teams by guarantees 5 to 7, among those whose gap is in gapRange. */
export function selectSplit(problem, draft, gapRange, recentSplits, getRandomNumber) {
  const { minScaledGap, maxScaledGap, knownTeams } = gapRange;
  const topPlayers = selectTopPlayers(problem, draft.fieldPlayers);
  const countRepeats = createRepeatCounter(recentSplits);
  const visitedAges = new Set();
  let best;

  const hasOneTopPlayer = (team) => topPlayers.filter((top) => team.includes(top)).length <= 1;

  function addCandidate(teams, areTopPlayersApart = teams.every(hasOneTopPlayer)) {
    if (calculateScaledGap(teams, problem) > maxScaledGap) return;
    const split = getTeamPlayerIds(teams);
    const age = findSplitAge(split, recentSplits);
    if (visitedAges.has(age)) return;

    const candidate = { teams, age, areTopPlayersApart, repeatCount: countRepeats(split) };
    if (!best || isBetter(candidate, best)) best = candidate;
    if (age === NEW_SPLIT_AGE) return;
    visitedAges.add(age);
    for (const equivalentTeams of listEquivalentTeams(teams)) addCandidate(equivalentTeams);
  }

  function searchUntil(isSatisfied, separatedPlayers) {
    if (isSatisfied()) return;
    function onSplit(teams) {
      addCandidate(teams);
      return isSatisfied();
    }
    searchSplits(problem, draft, { minScaledGap, maxScaledGap, separatedPlayers, onSplit });
  }

  addCandidate(draft.teams);
  addCandidate(knownTeams);
  const sampleCount = recentSplits.length > 0 ? SAMPLED_PLAYER_COUNT / problem.players.length : 0;
  for (let index = 0; index < sampleCount; index += 1) {
    addCandidate(drawCandidate(problem, draft, maxScaledGap, getRandomNumber), true);
  }
  searchUntil(() => best.age === NEW_SPLIT_AGE && best.areTopPlayersApart, topPlayers);
  searchUntil(() => best.age === NEW_SPLIT_AGE, []);
  return best.teams;
}
