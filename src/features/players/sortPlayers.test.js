import fc from 'fast-check';
import { insertByName, sortByName } from './sortPlayers.js';

test('sorts accented letters with their base letter and numbers by value', () => {
  const players = ['Zed', 'P10', 'Émile', 'P2', 'dani'].map((name) => ({ name }));

  expect(sortByName(players).map(({ name }) => name)).toEqual([
    'dani',
    'Émile',
    'P2',
    'P10',
    'Zed',
  ]);
});

test('inserting gives the same order as sorting', () => {
  const playerArbitrary = fc.record({ name: fc.string() });
  fc.assert(
    fc.property(fc.array(playerArbitrary), playerArbitrary, (players, player) => {
      expect(insertByName(sortByName(players), player)).toEqual(sortByName([...players, player]));
    }),
  );
});
