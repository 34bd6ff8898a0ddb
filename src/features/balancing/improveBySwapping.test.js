import { createPlayers } from '../../../test/createPlayers.js';
import { createProblem, sumHalfPoints } from './createProblem.js';
import { improveBySwapping, reducesGap, reducesVariance } from './improveBySwapping.js';

/** Returns the sorted totals after swaps. With hasGoalkeepers, each team's first player is a goalkeeper. */
function listImprovedTotals(ratingsByTeam, isImprovement, { hasGoalkeepers = false } = {}) {
  const problem = createProblem({
    players: createPlayers(ratingsByTeam.flat()),
    teamCount: ratingsByTeam.length,
    randomness: 0,
    lockedTeamIndexByPlayerId: {},
  });
  const players = [...problem.players].sort((first, second) => (first.id < second.id ? -1 : 1));
  const teams = ratingsByTeam.map((ratings) => players.splice(0, ratings.length));
  const firstPlayers = hasGoalkeepers ? teams.map((team) => team[0]) : [];
  const roles = [firstPlayers, teams.flat().filter((player) => !firstPlayers.includes(player))];

  return improveBySwapping(problem, teams, roles, isImprovement, 0)
    .map((team) => sumHalfPoints(team) / 2)
    .sort((first, second) => first - second);
}

test('step 5 swaps while the gap falls', () => {
  expect(
    listImprovedTotals(
      [
        [9, 8, 7],
        [3, 2, 1],
      ],
      reducesGap,
    ),
  ).toEqual([14, 16]);
});

test('step 5 swaps only players of the same role', () => {
  // Swapping the second team's first player for a 3 would give 11 and 11.
  const ratingsByTeam = [
    [5, 3, 1],
    [5, 7, 1],
  ];

  expect(listImprovedTotals(ratingsByTeam, reducesGap, { hasGoalkeepers: true })).toEqual([9, 13]);
});

describe('with two strongest and two weakest teams', () => {
  const ratingsByTeam = [
    [9, 9],
    [9, 9],
    [1, 1],
    [1, 1],
  ];

  test('no single swap reduces the gap', () => {
    expect(listImprovedTotals(ratingsByTeam, reducesGap)).toEqual([2, 2, 18, 18]);
  });

  test('reducing the variance evens the teams', () => {
    expect(listImprovedTotals(ratingsByTeam, reducesVariance)).toEqual([10, 10, 10, 10]);
  });
});
