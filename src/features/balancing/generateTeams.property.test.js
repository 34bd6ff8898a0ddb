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
import { createRandom } from '../../../test/createRandom.js';
import { generateTeams } from './generateTeams.js';

const RUN_COUNT = 40;

const sometimesLocked = (teamCount) => fc.option(fc.nat(teamCount - 1), { freq: 2 });

const UNLOCKED_INPUTS = {
  'any ratings': createInputArbitrary({}),
  'few distinct ratings': createInputArbitrary({ rating: fc.constantFrom(2, 5, 9) }),
  'equal ratings': createInputArbitrary({ rating: fc.constant(6) }),
  'only goalkeepers': createInputArbitrary({ goalkeeperCount: () => fc.constant(Infinity) }),
  '2 players a team': createInputArbitrary({ playerCount: (count) => fc.constant(count * 2) }),
};

const ALL_INPUTS = {
  ...UNLOCKED_INPUTS,
  'any locks': createInputArbitrary({ lockedTeamIndex: sometimesLocked }),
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

function generate(input) {
  const { teamPlayerIds, isMinimumGap } = generateTeams(input);
  const findPlayer = (id) => input.players.find((player) => player.id === id);
  return { teamPlayerIds, isMinimumGap, teams: teamPlayerIds.map((ids) => ids.map(findPlayer)) };
}

function checkProperty(inputArbitrary, randomnessArbitrary, checkInput) {
  fc.assert(
    fc.property(inputArbitrary, randomnessArbitrary, fc.nat(), (input, randomness, seed) => {
      checkInput({ ...input, randomness, getRandomNumber: createRandom(seed) });
    }),
    { numRuns: RUN_COUNT },
  );
}

describe.each(Object.entries(ALL_INPUTS))('with %s', (_, inputs) => {
  test('1: assigns every player once, with sizes at most 1 apart', () => {
    checkProperty(inputs, anyRandomness, (input) => {
      const validKeys = listSplitsByRules(input).map(createTeammateKey);
      expect(validKeys).toContain(createTeammateKey(generate(input).teams));
    });
  });

  test('1: keeps every locked player in the locked team', () => {
    checkProperty(inputs, anyRandomness, (input) => {
      const entries = generate(input).teamPlayerIds.flatMap((ids, teamIndex) =>
        ids.map((id) => [id, teamIndex]),
      );
      expect(Object.fromEntries(entries)).toMatchObject(input.lockedTeamIndexByPlayerId);
    });
  });

  test('2: fills the goalkeeper slots with the strongest goalkeepers', () => {
    checkProperty(inputs, anyRandomness, (input) => {
      const validKeys = listSplitsByGoalkeeperRule(input).map(createTeammateKey);
      expect(validKeys).toContain(createTeammateKey(generate(input).teams));
    });
  });

  test('3: never gives a stronger goalkeeper the stronger field players', () => {
    checkProperty(inputs, anyRandomness, (input) => {
      expect(areGoalkeepersOrdered(generate(input).teams, input)).toBe(true);
    });
  });

  test('4: reaches and proves the minimum gap at randomness 0', () => {
    checkProperty(inputs, fc.constant(0), (input) => {
      const { teams, isMinimumGap } = generate(input);
      expect(measureGap(teams)).toBeCloseTo(findMinimumGap(input), 9);
      expect(isMinimumGap).toBe(true);
    });
  });

  test('4: stays within the tolerance of the minimum gap when shuffling', () => {
    checkProperty(inputs, fc.integer({ min: 1, max: 99 }), (input) => {
      const { teams } = generate({ ...input, currentTeamPlayerIds: generate(input).teamPlayerIds });
      expect(measureGap(teams)).toBeLessThanOrEqual(findMinimumGap(input) + getGapTolerance(input));
    });
  });

  test('4: reports isMinimumGap exactly when the gap is the minimum', () => {
    checkProperty(inputs, fc.integer({ min: 1, max: 99 }), (input) => {
      const { teams, isMinimumGap } = generate(input);
      expect(isMinimumGap).toBe(measureGap(teams) < findMinimumGap(input) + EPSILON);
    });
  });

  test('5: changes the teammates whenever another allowed split exists', () => {
    checkProperty(inputs, fc.constantFrom(1, 20, 100), (input) => {
      const current = generate(input);
      const currentKey = createTeammateKey(current.teams);
      const otherKeys = listAllowedSplits(input)
        .map(createTeammateKey)
        .filter((key) => key !== currentKey);

      const { teams } = generate({ ...input, currentTeamPlayerIds: current.teamPlayerIds });

      expect(otherKeys.length > 0 ? otherKeys : [currentKey]).toContain(createTeammateKey(teams));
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
  test('6: puts the top field players apart whenever an allowed split does', () => {
    checkProperty(inputs, fc.constantFrom(0, 20, 60), (input) => {
      // A random number of 0.5 is a noise of 0, which makes the top players known.
      const { teams } = generate({ ...input, getRandomNumber: () => 0.5 });
      const isPossible = listAllowedSplits(input).some((split) => areTopPlayersApart(split, input));
      expect(areTopPlayersApart(teams, input)).toBe(isPossible);
    });
  });
});
