import { createFixedSetup } from '../../../test/createSetups.js';
import { suggestEdit } from './suggestEdit.js';

function describeSuggestion(ratingsByTeam, options) {
  const suggestion = suggestEdit(createFixedSetup(ratingsByTeam, options));
  return suggestion && [suggestion.improvement, suggestion.player.id, suggestion.partner?.id];
}

test('offers nothing for Balanced teams, although a swap would narrow the gap', () => {
  expect(
    describeSuggestion([
      [10, 10, 6],
      [10, 9.5, 5.5],
    ]),
  ).toBeNull();
});

test('offers the swap that leaves the smallest gap', () => {
  expect(
    describeSuggestion([
      [9, 8],
      [2, 4],
    ]),
  ).toEqual(['gap', 'p0', 'p3']);
});

test('evens the sizes first, although that widens the gap', () => {
  expect(
    describeSuggestion([
      [7, 7, 2, 4],
      [5, 5],
    ]),
  ).toEqual(['sizes', 'p3', undefined]);
});

test('spreads the goalkeepers before it narrows the gap', () => {
  const options = { goalkeeperIds: ['p0', 'p1'] };

  expect(
    describeSuggestion(
      [
        [2, 3, 9],
        [5, 5, 4],
      ],
      options,
    ),
  ).toEqual(['goalkeepers', 'p1', 'p5']);
});

test('never takes a team’s last goalkeeper', () => {
  const options = { goalkeeperIds: ['p0'], lockedIds: ['p1'] };

  expect(
    describeSuggestion(
      [
        [9, 9],
        [1, 1],
      ],
      options,
    ),
  ).toBeNull();
});

test('leaves locked players where they are', () => {
  expect(
    describeSuggestion(
      [
        [9, 8],
        [2, 4],
      ],
      { lockedIds: ['p0'] },
    ),
  ).toEqual(['gap', 'p1', 'p2']);
});

test('offers nothing when no edit helps', () => {
  expect(
    describeSuggestion([
      [10, 1],
      [1, 1],
    ]),
  ).toBeNull();
});
