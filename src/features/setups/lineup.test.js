import { createFixedSetup } from '../../../test/createSetups.js';
import { createLineups, createPitchRows } from './lineup.js';

const RATINGS_BY_TEAM = [
  [4, 9, 6],
  [5, 5, 5],
];

function findGoalkeeperId(lockedIds) {
  const setup = createFixedSetup(RATINGS_BY_TEAM, { goalkeeperIds: ['p0', 'p1'], lockedIds });
  return createLineups(setup, { isRanked: true }).lineups[0].goalkeeper.id;
}

test('puts the strongest of several goalkeepers in goal', () => {
  expect(findGoalkeeperId([])).toBe('p1');
});

test('puts a locked goalkeeper in goal before a stronger one', () => {
  expect(findGoalkeeperId(['p0'])).toBe('p0');
});

test.each([
  [1, [1]],
  [4, [2, 2]],
  [6, [3, 3]],
  [10, [4, 3, 3]],
  [14, [4, 4, 3, 3]],
])('divides %i field players into rows of %j', (playerCount, expectedLengths) => {
  const rows = createPitchRows(new Array(playerCount).fill({}));

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
});
