import { createPlayer } from '../../../test/createPlayers.js';
import { mergePlayers, summarizeMerge } from './mergePlayers.js';

const timestamp = '2027-01-10T00:00:00.000Z';
const options = { createId: () => 'created', timestamp };
const ana = createPlayer({ id: 'a', name: 'Ana', isGoalkeeper: true, available: false });

test('an updated player keeps availability, and the role when the file gives none', () => {
  expect(mergePlayers([ana], [{ id: 'a', name: 'Anna', rating: 9 }], options)).toEqual([
    { ...ana, name: 'Anna', rating: 9, updatedAt: timestamp },
  ]);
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

  expect(summarizeMerge([ana], importedPlayers)).toEqual({
    newCount: 2,
    updatedCount: 1,
    sharedNameCount: 1,
  });
});
