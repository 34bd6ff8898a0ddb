import { shuffleItems } from '../random.js';
import { assignGoalkeepers, assignLockedPlayers } from './draftTeams.js';
import { improveBySwapping, reducesVariance } from './improveBySwapping.js';
import { calculateCapacity } from './teamSizes.js';

/**
 * Returns random teams with one of separatedPlayers in each, evened out by swaps down to
 * targetScaledGap where possible. They meet guarantees 1 to 3.
 */
export function sampleSplit(problem, { slotGoalkeepers, fieldPlayers }, options) {
  const { separatedPlayers, targetScaledGap, getRandomNumber } = options;
  const shuffleList = (items) => shuffleItems(items, getRandomNumber);
  const players = shuffleList(fieldPlayers.filter((player) => !separatedPlayers.includes(player)));
  const roles = [slotGoalkeepers, separatedPlayers, [...players]];

  const teams = assignLockedPlayers(problem);
  assignGoalkeepers(teams, slotGoalkeepers, problem.sizeRule, (choices) => shuffleList(choices)[0]);
  shuffleList(separatedPlayers).forEach((player, teamIndex) => teams[teamIndex].push(player));
  for (const team of shuffleList(teams)) {
    team.push(...players.splice(0, calculateCapacity(teams, problem.sizeRule) - team.length));
  }
  return improveBySwapping(problem, teams, roles, reducesVariance, targetScaledGap);
}
