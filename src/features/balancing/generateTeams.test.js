import { createTeammateKey, measureGap } from '../../../test/balancing/enumeration.js';
import { listSuccessiveDraws } from '../../../test/balancing/listSuccessiveDraws.js';
import { createPlayers } from '../../../test/createPlayers.js';
import balanceCases from '../../../test/fixtures/balanceCases.json';
import { createRandom } from '../random.js';
import { generateTeams } from './generateTeams.js';

function generateSplit(input) {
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
    const { teams, isMinimumGap } = generateSplit({
      players,
      teamCount,
      lockedTeamIndexByPlayerId,
    });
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
  const { teams } = generateSplit({ players: createPlayers([9, 4, 8, 3], 2) });

  expect(createTeammateKey(teams)).toBe('p0,p3|p1,p2');
});

test('never calls getRandomNumber at randomness 0', () => {
  const getRandomNumber = jest.fn();

  generateSplit({ players: createPlayers([10, 9, 8, 7, 6, 5]), getRandomNumber });

  expect(getRandomNumber).not.toHaveBeenCalled();
});

test('ignores recentSplits at randomness 0', () => {
  const players = createPlayers([5, 5, 5, 5]);
  const { teamPlayerIds } = generateSplit({ players });

  expect(generateSplit({ players, recentSplits: [teamPlayerIds] }).teamPlayerIds).toEqual(
    teamPlayerIds,
  );
});

test('changes the teammates by swapping equally rated goalkeepers when nothing else can', () => {
  const players = createPlayers([9, 5, 5, 9], 3);
  const recentSplit = [
    ['p0', 'p2'],
    ['p1', 'p3'],
  ];

  const { teams } = generateSplit({ players, recentSplits: [recentSplit], randomness: 1 });

  expect(createTeammateKey(teams)).toBe('p0,p1|p2,p3');
});

describe('the worked example in docs/balancing.md', () => {
  const players = createPlayers([8, 5, 10, 10, 9, 9, 9, 7, 7, 2], 2);

  test('keeps the gap of steps 1 to 4 at randomness 100', () => {
    const { teams } = generateSplit({ players, randomness: 100, getRandomNumber: () => 0.5 });

    expect(measureGap(teams)).toBe(4);
  });

  test('reaches a gap of 0 at randomness 0', () => {
    expect(measureGap(generateSplit({ players }).teams)).toBe(0);
  });
});

test('gives varied teams over repeated shuffles at the default randomness', () => {
  const players = createPlayers([8, 6.5, 9, 7, 6.5, 6, 5, 4, 8.5, 7.5, 7.5, 6, 5, 4], 2);
  const getRandomNumber = createRandom(1);

  const keys = Array.from({ length: 20 }, () =>
    createTeammateKey(generateSplit({ players, randomness: 20, getRandomNumber }).teams),
  );

  expect(new Set(keys).size).toBeGreaterThanOrEqual(10);
});

test('returns its best split unproved when the search reaches maxNodeCount', () => {
  // A gap of 0 needs both goalkeepers in one team, which only the search can rule out.
  const players = createPlayers([5, 5, 9, 1], 2);

  expect(generateSplit({ players }).isMinimumGap).toBe(true);
  expect(generateSplit({ players, maxNodeCount: 0 }).isMinimumGap).toBe(false);
});

describe.each([12_000, 0])('with clustered ratings and maxNodeCount %i', (maxNodeCount) => {
  test.each([
    [[10], { 10: 5, 9.5: 7, 9: 5, 2: 6, 1.5: 7, 1: 10 }, 0.55],
    [[5, 1], { 10: 10, 9.5: 1, 5: 8, 4.5: 1, 1: 7 }, 2.86],
  ])('goalkeepers %j and %j reach the gap %d', (goalkeeperRatings, countByRating, expectedGap) => {
    const fieldRatings = Object.entries(countByRating).flatMap(([rating, count]) =>
      new Array(count).fill(Number(rating)),
    );
    const players = createPlayers(
      [...goalkeeperRatings, ...fieldRatings],
      goalkeeperRatings.length,
    );

    const { teams } = generateSplit({ players, teamCount: 4, maxNodeCount });

    expect(measureGap(teams)).toBeCloseTo(expectedGap, 2);
  });
});

describe('successive draws at the default randomness', () => {
  function listDrawKeys(players, drawCount) {
    const input = { players, teamCount: 2, randomness: 20, getRandomNumber: createRandom(1) };
    return listSuccessiveDraws(input, drawCount).map(createTeammateKey);
  }

  test('5: repeat no split within 10 draws', () => {
    const keys = listDrawKeys(createPlayers([4, 3, 9, 7, 7, 6, 6, 6, 5, 2, 1], 2), 24);

    expect(keys.filter((key, index) => keys.slice(index + 1, index + 11).includes(key))).toEqual(
      [],
    );
  });

  test('5: reach all 12 equally fair splits in time', () => {
    const keys = listDrawKeys(createPlayers([10, 8, 7, 7, 6, 5, 5, 4, 4, 2]), 60);

    expect(new Set(keys).size).toBe(12);
  });
});

test('5: does not count a recent split that lacks one of the players', () => {
  const players = createPlayers([9, 8, 2, 1]);
  const input = { players, randomness: 70, getRandomNumber: createRandom(1) };
  const recentSplits = [
    [
      ['p0', 'p2'],
      ['p1', 'p3'],
    ],
    [['p0', 'p3'], ['p1']],
  ];

  const { teams } = generateSplit({ ...input, recentSplits });

  expect(createTeammateKey(teams)).toBe('p0,p3|p1,p2');
});

test('7: takes the new split that repeats the fewest teammates', () => {
  const players = createPlayers(new Array(8).fill(5));
  const recentSplits = [
    [
      ['p0', 'p1', 'p2', 'p3'],
      ['p4', 'p5', 'p6', 'p7'],
    ],
  ];
  const getRandomNumber = createRandom(1);

  const keptCounts = Array.from({ length: 20 }, () => {
    const { teamPlayerIds } = generateSplit({
      players,
      randomness: 20,
      recentSplits,
      getRandomNumber,
    });
    return teamPlayerIds[0].filter((id) => recentSplits[0][0].includes(id)).length;
  });

  expect(new Set(keptCounts)).toEqual(new Set([2]));
});

describe('8: every team is equally likely to', () => {
  const DRAW_COUNT = 600;

  test.each([
    ['have the better goalkeeper', 2, 10, (ids) => ids.includes('p0'), 1 / 2],
    ['have no goalkeeper', 3, 9, (ids) => !ids.includes('p0') && !ids.includes('p1'), 1 / 3],
    ['have the extra player', 3, 10, (ids) => ids.length === 4, 1 / 3],
  ])('%s', (_, teamCount, playerCount, isMatch, expectedShare) => {
    const players = createPlayers([8, 5, 8, 7, 7, 6, 6, 5, 5, 4].slice(0, playerCount), 2);
    const input = { players, teamCount, randomness: 20, getRandomNumber: createRandom(1) };

    const indexes = Array.from({ length: DRAW_COUNT }, () =>
      generateTeams(input).teamPlayerIds.findIndex(isMatch),
    );

    const shares = Array.from(
      { length: teamCount },
      (__, teamIndex) => indexes.filter((index) => index === teamIndex).length / DRAW_COUNT,
    );
    expect(shares).toEqual(shares.map(() => expect.closeTo(expectedShare, 1)));
  });
});

test('accepts player ids that are also Object.prototype keys', () => {
  const ids = ['constructor', '__proto__', 'toString', 'valueOf'];
  const players = ids.map((id) => ({ id, rating: 5, isGoalkeeper: false }));

  expect(generateSplit({ players }).teamPlayerIds.flat().sort()).toEqual([...ids].sort());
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
    [{ recentSplits: ['p0'] }, /^recentSplits .* received \["p0"]$/],
    [{ getRandomNumber: 0.5 }, /^getRandomNumber .* received 0.5$/],
  ])('names the parameter and its value: case %#', (overrides, expectedMessage) => {
    expect(() => generateTeams({ players, teamCount: 2, randomness: 0, ...overrides })).toThrow(
      expectedMessage,
    );
  });
});
