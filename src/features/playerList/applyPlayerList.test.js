import { createPlayer, createPlayers } from '../../../test/createPlayers.js';
import { MAX_ROSTER_SIZE } from '../limits.js';
import { applyPlayerList } from './applyPlayerList.js';

const timestamp = '2027-01-10T00:00:00.000Z';
const options = { createId: () => 'created', timestamp };
const ana = createPlayer({ id: 'a', name: 'Ana Duarte', rating: 8, isGoalkeeper: true });
const anaRow = { name: 'ana', isIncluded: true, playerId: 'a' };
const newRow = { name: 'Abe', isIncluded: true, playerId: null };

test('a matched row selects the player and keeps their name, rating and role', () => {
  expect(applyPlayerList([{ ...ana, available: false }], [anaRow], options)).toEqual([
    { ...ana, updatedAt: timestamp },
  ]);
});

test.each([{ rating: 6 }, { isGoalkeeper: false }])('a matched row applies %j', (fields) => {
  expect(applyPlayerList([ana], [{ ...anaRow, ...fields }], options)).toMatchObject([fields]);
});

test('an unmatched row adds an available player with the default rating and role', () => {
  expect(applyPlayerList([], [newRow], options)).toEqual([
    {
      id: 'created',
      name: 'Abe',
      rating: 5,
      isGoalkeeper: false,
      available: true,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ]);
});

test('a player without a row becomes unavailable', () => {
  expect(applyPlayerList([ana], [], options)[0].available).toBe(false);
});

test('a row that is not included adds and changes nothing', () => {
  const roster = [{ ...ana, available: false }];
  const rows = [anaRow, newRow].map((row) => ({ ...row, rating: 2, isIncluded: false }));

  expect(applyPlayerList(roster, rows, options)).toEqual(roster);
});

test('an unchanged player is the same object', () => {
  expect(applyPlayerList([ana], [anaRow], options)[0]).toBe(ana);
});

test('two rows for one player leave one player', () => {
  expect(applyPlayerList([ana], [anaRow, anaRow], options)).toEqual([ana]);
});

test('the roster is sorted by name', () => {
  expect(applyPlayerList([ana], [newRow], options).map(({ name }) => name)).toEqual([
    'Abe',
    'Ana Duarte',
  ]);
});

test('a new player in a full roster is refused', () => {
  const roster = createPlayers(new Array(MAX_ROSTER_SIZE).fill(5));

  expect(() => applyPlayerList(roster, [newRow], options)).toThrow(
    expect.objectContaining({ code: 'rosterFull' }),
  );
});
