import { createPlayers } from '../../../test/createPlayers.js';
import { calculateBalance } from './strength.js';

const calculateFromRatings = (...ratingsByTeam) =>
  calculateBalance(ratingsByTeam.map((ratings) => createPlayers(ratings)));

test('measures the gap from the strongest to the weakest team', () => {
  expect(calculateFromRatings([5, 5], [7, 6], [6, 5]).gap).toBe(3);
});

test('scales a smaller team to the size of the largest', () => {
  expect(calculateFromRatings([6, 6, 6], [7, 7])).toMatchObject({
    totals: [18, 14],
    adjustedStrengths: [18, 21],
    gap: 3,
    sizeSpread: 1,
  });
});

test.each([
  ['Balanced', 'exactly 5%', [10, 9.5, 1], [10, 8.5, 1]],
  ['Close', 'just above 5%', [10, 9, 1], [10, 8, 1]],
  ['Close', 'exactly 10%', [10, 10, 1], [10, 8, 1]],
  ['Uneven', 'just above 10%', [10, 9.5, 1], [10, 7.5, 1]],
])('returns %s for a gap of %s', (expectedLabel, _, firstRatings, secondRatings) => {
  expect(calculateFromRatings(firstRatings, secondRatings).label).toBe(expectedLabel);
});
