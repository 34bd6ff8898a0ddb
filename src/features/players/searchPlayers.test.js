import { isNameInUse, searchPlayers } from './searchPlayers.js';

const players = ['Chloé', 'Søren Łaski', 'İlkay', 'Жанна', 'A.J. (new)'].map((name) => ({
  id: name,
  name,
}));

test.each([
  ['CHLOE', 'Chloé'],
  ['soren  lask', 'Søren Łaski'],
  ['ilk', 'İlkay'],
  ['жАН', 'Жанна'],
  ['. (', 'A.J. (new)'],
])('the query %j finds %s', (query, expectedName) => {
  expect(searchPlayers(players, query).map((player) => player.name)).toEqual([expectedName]);
});

test('a blank query returns all players', () => {
  expect(searchPlayers(players, ' ')).toBe(players);
});

test('a player is not a duplicate of themselves', () => {
  expect(isNameInUse(players, 'Chloé', 'Chloé')).toBe(false);
});
