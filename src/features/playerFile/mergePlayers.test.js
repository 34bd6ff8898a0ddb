import { createPlayer } from '../../../test/createPlayers.js';
import { mergePlayers, summarizeMerge } from './mergePlayers.js';

const timestamp = '2027-01-10T00:00:00.000Z';
const options = { createId: () => 'created', timestamp };
const ana = createPlayer({ id: 'a', name: 'Ana', isGoalkeeper: true, available: false });

const updatePlayer = (player) =>
  mergePlayers([player], [{ id: 'a', name: 'Anna', rating: 9 }], options)[0];

describe('a player whose id matches', () => {
  test('takes the name and rating of the file', () => {
    expect(updatePlayer(ana)).toMatchObject({ name: 'Anna', rating: 9, updatedAt: timestamp });
  });

  test('keeps availability', () => {
    expect(updatePlayer(ana).available).toBe(false);
  });

  test('keeps the role when the file gives none', () => {
    expect(updatePlayer(ana).isGoalkeeper).toBe(true);
  });

  test('keeps fields that this version does not know', () => {
    expect(updatePlayer({ ...ana, shirtNumber: 9 }).shirtNumber).toBe(9);
  });
});

describe('an entry without an id', () => {
  const entry = { name: 'Ana', rating: 9 };

  test('updates the one player of that name', () => {
    expect(mergePlayers([ana], [entry], options)).toEqual([
      { ...ana, rating: 9, updatedAt: timestamp },
    ]);
  });

  test.each([
    ['the roster has the name twice', [ana, { ...ana, id: 'b' }], [entry], 1],
    ['the file has the name twice', [ana], [entry, { ...entry, name: 'ANA' }], 2],
    ['another entry has the id of that player', [ana], [entry, { ...ana, name: 'Xavi' }], 1],
  ])('is a new player when %s', (_, roster, importedPlayers, expectedCount) => {
    expect(summarizeMerge(roster, importedPlayers).newCount).toBe(expectedCount);
  });
});

test('an entry with an unknown id is not matched by name', () => {
  expect(mergePlayers([ana], [{ id: 'b', name: 'Ana', rating: 9 }], options)).toHaveLength(2);
});

test('a new player without an id or role arrives as an available field player', () => {
  expect(mergePlayers([], [{ name: 'Ben', rating: 6 }], options)).toEqual([
    {
      id: 'created',
      name: 'Ben',
      rating: 6,
      isGoalkeeper: false,
      available: true,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ]);
});

test('the summary counts new players who share a name with existing ones', () => {
  const importedPlayers = [ana, { name: 'ANA' }, { id: 'b', name: 'Ben' }];

  expect(summarizeMerge([ana], importedPlayers)).toMatchObject({
    newCount: 2,
    updatedCount: 1,
    sharedNameCount: 1,
  });
});

test.each([{ name: 'Xavi' }, { rating: 7 }, { isGoalkeeper: false }])(
  'the summary lists the change %j',
  (fields) => {
    expect(summarizeMerge([ana], [{ ...ana, ...fields }]).changes).toEqual([
      { previous: ana, next: { ...ana, ...fields } },
    ]);
  },
);

test('the summary lists no change for a matched player who stays the same', () => {
  expect(summarizeMerge([ana], [{ name: 'Ana', rating: ana.rating }]).changes).toEqual([]);
});
