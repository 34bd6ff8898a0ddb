import fc from 'fast-check';
import { createInputArbitrary } from '../../../test/balancing/arbitraries.js';
import {
  areGoalkeepersOrdered,
  areTopPlayersApart,
  createTeammateKey,
  EPSILON,
  findMinimumGap,
  getGapTolerance,
  listAllowedSplits,
  listSplitsByGoalkeeperRule,
  listSplitsByRules,
  measureGap,
} from '../../../test/balancing/enumeration.js';
import { listSuccessiveDraws } from '../../../test/balancing/listSuccessiveDraws.js';
import { createRandom } from '../random.js';
import { generateTeams } from './generateTeams.js';
import { getTeamPlayerIds } from './splits.js';

const RUN_COUNT = 25;

const createOptionalLockArbitrary = (teamCount) => fc.option(fc.nat(teamCount - 1), { freq: 2 });

const UNLOCKED_INPUTS = {
  'any ratings': createInputArbitrary({}),
  'few distinct ratings': createInputArbitrary({ rating: fc.constantFrom(2, 5, 9) }),
  'equal ratings': createInputArbitrary({ rating: fc.constant(6) }),
  'only goalkeepers': createInputArbitrary({ goalkeeperCount: () => fc.constant(Infinity) }),
  '2 players a team': createInputArbitrary({ playerCount: (count) => fc.constant(count * 2) }),
};

const ALL_INPUTS = {
  ...UNLOCKED_INPUTS,
  'any locks': createInputArbitrary({ lockedTeamIndex: createOptionalLockArbitrary }),
  'locked goalkeepers': createInputArbitrary({
    rating: fc.constantFrom(3, 5, 8.5),
    goalkeeperCount: (teamCount) => fc.integer({ min: 2, max: teamCount + 2 }),
    lockedTeamIndex: (teamCount, index) => (index < 2 ? fc.nat(teamCount - 1) : fc.constant(null)),
  }),
  'a team filled by locks': createInputArbitrary({
    lockedTeamIndex: (teamCount, index) => fc.constant(index < 2 ? null : 0),
  }),
};

const anyRandomness = fc.constantFrom(0, 5, 20, 60, 100);

function generateSplit(input) {
  const { teamPlayerIds, isMinimumGap } = generateTeams(input);
  const findPlayer = (id) => input.players.find((player) => player.id === id);
  return { teamPlayerIds, isMinimumGap, teams: teamPlayerIds.map((ids) => ids.map(findPlayer)) };
}

/** Returns drawCount successive results, newest first. Each also names a player who is absent. */
function createHistory(input, drawCount) {
  return listSuccessiveDraws(input, drawCount)
    .map(getTeamPlayerIds)
    .map(([firstIds, ...otherIds]) => [['absent', ...firstIds], ...otherIds])
    .reverse();
}

function createHistoryKey(split) {
  return createTeammateKey(
    split.map((ids) => ids.filter((id) => id !== 'absent').map((id) => ({ id }))),
  );
}

function checkProperty(inputArbitrary, randomnessArbitrary, checkInput) {
  fc.assert(
    fc.property(inputArbitrary, randomnessArbitrary, fc.nat(), (shape, randomness, seed) => {
      const input = { ...shape, randomness, getRandomNumber: createRandom(seed) };
      checkInput({ ...input, recentSplits: createHistory(input, seed % 11) });
    }),
    { numRuns: RUN_COUNT },
  );
}

describe.each(Object.entries(ALL_INPUTS))('with %s', (_, inputs) => {
  test('1: assigns every player once, with sizes at most 1 apart', () => {
    checkProperty(inputs, anyRandomness, (input) => {
      const validKeys = listSplitsByRules(input).map(createTeammateKey);
      expect(validKeys).toContain(createTeammateKey(generateSplit(input).teams));
    });
  });

  test('1: keeps every locked player in the locked team', () => {
    checkProperty(inputs, anyRandomness, (input) => {
      const entries = generateSplit(input).teamPlayerIds.flatMap((ids, teamIndex) =>
        ids.map((id) => [id, teamIndex]),
      );
      expect(Object.fromEntries(entries)).toMatchObject(input.lockedTeamIndexByPlayerId);
    });
  });

  test('2: fills the goalkeeper slots with the strongest goalkeepers', () => {
    checkProperty(inputs, anyRandomness, (input) => {
      const validKeys = listSplitsByGoalkeeperRule(input).map(createTeammateKey);
      expect(validKeys).toContain(createTeammateKey(generateSplit(input).teams));
    });
  });

  test('3: never gives a stronger goalkeeper the stronger field players', () => {
    checkProperty(inputs, anyRandomness, (input) => {
      expect(areGoalkeepersOrdered(generateSplit(input).teams, input)).toBe(true);
    });
  });

  test('4: reaches and proves the minimum gap at randomness 0', () => {
    checkProperty(inputs, fc.constant(0), (input) => {
      const { teams, isMinimumGap } = generateSplit(input);
      expect(measureGap(teams)).toBeCloseTo(findMinimumGap(input), 9);
      expect(isMinimumGap).toBe(true);
    });
  });

  test('4: stays within the tolerance of the minimum gap', () => {
    checkProperty(inputs, fc.integer({ min: 1, max: 99 }), (input) => {
      const { teams } = generateSplit(input);
      expect(measureGap(teams)).toBeLessThanOrEqual(findMinimumGap(input) + getGapTolerance(input));
    });
  });

  test('4: reports isMinimumGap exactly when the gap is the minimum', () => {
    checkProperty(inputs, fc.integer({ min: 1, max: 99 }), (input) => {
      const { teams, isMinimumGap } = generateSplit(input);
      expect(isMinimumGap).toBe(measureGap(teams) < findMinimumGap(input) + EPSILON);
    });
  });

  test('5: returns a new split whenever one is allowed, and otherwise the least recent', () => {
    checkProperty(inputs, fc.constantFrom(1, 20, 100), (input) => {
      const recentKeys = input.recentSplits.map(createHistoryKey);
      const getAge = (teams) =>
        [...recentKeys, createTeammateKey(teams)].indexOf(createTeammateKey(teams));

      const maxAge = Math.max(...listAllowedSplits(input).map(getAge));

      expect(getAge(generateSplit(input).teams)).toBe(maxAge);
    });
  });

  test('ignores the order of players at randomness 0', () => {
    checkProperty(inputs, fc.constant(0), (input) => {
      const reversedInput = { ...input, players: [...input.players].reverse() };
      expect(generateTeams(reversedInput)).toEqual(generateTeams(input));
    });
  });
});

describe.each(Object.entries(UNLOCKED_INPUTS))('with %s and no locks', (_, inputs) => {
  test('6: puts the top field players apart whenever a new, allowed split does', () => {
    checkProperty(inputs, fc.constantFrom(0, 20, 60), (input) => {
      const recentKeys = input.randomness > 0 ? input.recentSplits.map(createHistoryKey) : [];
      const newSplits = listAllowedSplits(input).filter(
        (split) => !recentKeys.includes(createTeammateKey(split)),
      );
      fc.pre(newSplits.length > 0);

      // A random number of 0.5 is a noise of 0, which makes the top ratings known.
      const { teams } = generateSplit({ ...input, getRandomNumber: () => 0.5 });

      const isPossible = newSplits.some((split) => areTopPlayersApart(split, input));
      expect(areTopPlayersApart(teams, input)).toBe(isPossible);
    });
  });
});
