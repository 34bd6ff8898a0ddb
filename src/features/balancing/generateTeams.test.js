import { createTeammateKey, measureGap } from '../../../test/balancing/enumeration.js';
import { createPlayers } from '../../../test/createPlayers.js';
import { createRandom } from '../../../test/createRandom.js';
import balanceCases from '../../../test/fixtures/balanceCases.json';
import { generateTeams } from './generateTeams.js';

function generate(input) {
  const result = generateTeams({ teamCount: 2, randomness: 0, ...input });
  const teams = result.teamPlayerIds.map((ids) =>
    input.players.filter((player) => ids.includes(player.id)),
  );
  return { ...result, teams };
}

test('reaches and proves the known minimum gap of all 120 reference cases', () => {
  const results = balanceCases.map(({ ratings, goalkeeperCount, teamCount, locks }) => {
    const players = createPlayers(ratings, goalkeeperCount);
    const lockedTeamIndexByPlayerId = Object.fromEntries(
      Object.entries(locks).map(([playerIndex, teamIndex]) => [players[playerIndex].id, teamIndex]),
    );
    const { teams, isMinimumGap } = generate({ players, teamCount, lockedTeamIndexByPlayerId });
    return { gap: measureGap(teams), isMinimumGap };
  });

  expect(results).toHaveLength(120);
  expect(results).toEqual(
    balanceCases.map(({ minimumGap }) => ({
      gap: expect.closeTo(minimumGap, 5),
      isMinimumGap: true,
    })),
  );
});

test('assigns the strongest goalkeeper to the team with the weakest field players', () => {
  const { teams } = generate({ players: createPlayers([9, 4, 8, 3], 2) });

  expect(createTeammateKey(teams)).toBe('p0,p3|p1,p2');
});

test('never calls getRandomNumber at randomness 0', () => {
  const getRandomNumber = jest.fn();

  generate({ players: createPlayers([10, 9, 8, 7, 6, 5]), getRandomNumber });

  expect(getRandomNumber).not.toHaveBeenCalled();
});

test('ignores currentTeamPlayerIds at randomness 0', () => {
  const players = createPlayers([5, 5, 5, 5]);
  const { teamPlayerIds } = generate({ players });

  expect(generate({ players, currentTeamPlayerIds: teamPlayerIds }).teamPlayerIds).toEqual(
    teamPlayerIds,
  );
});

test('changes the teammates by exchanging equally rated goalkeepers when nothing else can', () => {
  const players = createPlayers([9, 5, 5, 9], 3);
  const currentTeamPlayerIds = [
    ['p0', 'p2'],
    ['p1', 'p3'],
  ];

  const { teams } = generate({ players, currentTeamPlayerIds, randomness: 1 });

  expect(createTeammateKey(teams)).toBe('p0,p1|p2,p3');
});

describe('the worked example in docs/balancing.md', () => {
  const players = createPlayers([8, 5, 10, 10, 9, 9, 9, 7, 7, 2], 2);

  test('keeps the gap of steps 1 to 4 at randomness 100', () => {
    const { teams } = generate({ players, randomness: 100, getRandomNumber: () => 0.5 });

    expect(measureGap(teams)).toBe(4);
  });

  test('reaches a gap of 0 at randomness 0', () => {
    expect(measureGap(generate({ players }).teams)).toBe(0);
  });
});

test('gives varied teams over repeated shuffles at the default randomness', () => {
  const players = createPlayers([8, 6.5, 9, 7, 6.5, 6, 5, 4, 8.5, 7.5, 7.5, 6, 5, 4], 2);
  const getRandomNumber = createRandom(1);

  const keys = Array.from({ length: 20 }, () =>
    createTeammateKey(generate({ players, randomness: 20, getRandomNumber }).teams),
  );

  expect(new Set(keys).size).toBeGreaterThanOrEqual(10);
});

test('returns its best split unproved when the search reaches the node limit', () => {
  const countByRating = { 1: 8, 1.5: 6, 2: 6, 9: 7, 9.5: 6, 10: 8 };
  const ratings = Object.entries(countByRating).flatMap(([rating, count]) =>
    new Array(count).fill(Number(rating)),
  );

  const { teamPlayerIds, isMinimumGap } = generate({
    players: createPlayers(ratings),
    teamCount: 4,
  });

  expect(new Set(teamPlayerIds.flat()).size).toBe(ratings.length);
  expect(isMinimumGap).toBe(false);
});

test('accepts player ids that are also Object.prototype keys', () => {
  const ids = ['constructor', '__proto__', 'toString', 'valueOf'];
  const players = ids.map((id) => ({ id, rating: 5, isGoalkeeper: false }));

  expect(generate({ players }).teamPlayerIds.flat().sort()).toEqual([...ids].sort());
});

describe('invalid arguments', () => {
  const players = createPlayers([5, 6, 7, 8]);
  const replaceFirst = (fields) => [{ ...players[0], ...fields }, ...players.slice(1)];

  test.each([
    [{ teamCount: 5 }, /^teamCount .* received 5$/],
    [{ teamCount: '2' }, /^teamCount .* received "2"$/],
    [{ randomness: NaN }, /^randomness .* received NaN$/],
    [{ randomness: 101 }, /^randomness .* received 101$/],
    [{ players: null }, /^players .* received null$/],
    [{ players: players.slice(1) }, /^players\.length .* received 3$/],
    [{ players: replaceFirst({ id: 'p1' }) }, /^players\[1]\.id .* received "p1"$/],
    [{ players: replaceFirst({ rating: 7.3 }) }, /^players\[0]\.rating .* received 7.3$/],
    [{ players: replaceFirst({ isGoalkeeper: 1 }) }, /^players\[0]\.isGoalkeeper .* received 1$/],
    [{ lockedTeamIndexByPlayerId: { x: 0 } }, /^lockedTeamIndexByPlayerId .* received "x"$/],
    [{ lockedTeamIndexByPlayerId: { p0: 2 } }, /^lockedTeamIndexByPlayerId\[p0] .* received 2$/],
    [{ lockedTeamIndexByPlayerId: { p0: 1, p1: 1, p2: 1 } }, /team index 1, received 3$/],
    [{ currentTeamPlayerIds: ['p0'] }, /^currentTeamPlayerIds .* received \["p0"]$/],
    [{ getRandomNumber: 0.5 }, /^getRandomNumber .* received 0.5$/],
  ])('names the parameter and its value: case %#', (overrides, expectedMessage) => {
    expect(() => generateTeams({ players, teamCount: 2, randomness: 0, ...overrides })).toThrow(
      expectedMessage,
    );
  });
});
