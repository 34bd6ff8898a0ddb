import { MAX_TEXT_INPUT_LENGTH } from '../text.js';
import { findPlayersByName, isNameInUse, searchPlayers } from './searchPlayers.js';

const players = [
  'Chloé',
  'Søren Łaski',
  'İlkay',
  'Жанна',
  'A.J. (new)',
  'O’Neil',
  'Jean-Luc',
  'Zé Carlos',
  'H\u2060ugh',
  'علی\u200cرضا',
].map((name) => ({ id: name, name }));

const listNames = (foundPlayers) => foundPlayers.map((player) => player.name);

test.each([
  ['CHLOE', 'Chloé'],
  ['soren  lask', 'Søren Łaski'],
  ['ilk', 'İlkay'],
  ['жАН', 'Жанна'],
  ['. (', 'A.J. (new)'],
  ["o'neil", 'O’Neil'],
  ['oneil', 'O’Neil'],
  ['jean luc', 'Jean-Luc'],
  ['jeanluc', 'Jean-Luc'],
  ['ze-carlos', 'Zé Carlos'],
  ['carlos ze', 'Zé Carlos'],
  ['hugh', 'H\u2060ugh'],
  ['chl\u200boe', 'Chloé'],
  ['علیرضا', 'علی\u200cرضا'],
])('the query %j finds %s', (query, expectedName) => {
  expect(listNames(searchPlayers(players, query))).toEqual([expectedName]);
});

test('every word of the query must be in the name', () => {
  expect(searchPlayers(players, 'carlos luc')).toEqual([]);
});

test('a blank query returns all players', () => {
  expect(searchPlayers(players, ' ')).toBe(players);
});

test('an oversized query is cut off', () => {
  const query = 'chloe'.padEnd(MAX_TEXT_INPUT_LENGTH) + 'x'.repeat(100_000);

  expect(listNames(searchPlayers(players, query))).toEqual(['Chloé']);
});

test.each([
  ['oneil', ['O’Neil']],
  ['jean luc', ['Jean-Luc']],
  ['Carlos, Ze', ['Zé Carlos']],
  ['Hugh', ['H\u2060ugh']],
  ['Carlos', []],
])('the players named %j are %j', (name, expectedNames) => {
  expect(listNames(findPlayersByName(players, name))).toEqual(expectedNames);
});

test('a blank name does not equal a stored name of invisible characters', () => {
  expect(findPlayersByName([{ name: '\u200b' }], '')).toEqual([]);
});

test('a name that another player has is in use', () => {
  expect(isNameInUse(players, "o'neil", 'Chloé')).toBe(true);
});

test('a player is not a duplicate of themselves', () => {
  expect(isNameInUse(players, 'Chloé', 'Chloé')).toBe(false);
});
