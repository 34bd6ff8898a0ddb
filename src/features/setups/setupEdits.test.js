import { createPlayer, createPlayers } from '../../../test/createPlayers.js';
import { createFixedSetup, createGeneratedSetup } from '../../../test/createSetups.js';
import { addLatePlayer, removePlayer } from './changeAttendance.js';
import { lockPlayer, unlockPlayer } from './lockPlayers.js';
import { listSwapOptions, movePlayer } from './movePlayers.js';
import { findTeamOfPlayer } from './setup.js';

const listSplit = (setup) => setup.teams.map((team) => [...team.playerIds].sort().join(' '));
const createEvenSetup = (sizes, options) =>
  createFixedSetup(
    sizes.map((size) => new Array(size).fill(5)),
    options,
  );
const createRefusal = (code, details = expect.anything()) =>
  expect.objectContaining({ code, details });

describe('lockPlayer', () => {
  test('moves the player alone when the sizes stay within 1', () => {
    const { setup } = lockPlayer(createEvenSetup([3, 2]), 'p0', 1);

    expect(listSplit(setup)).toEqual(['p1 p2', 'p0 p3 p4']);
  });

  test('swaps the player who leaves the smallest gap', () => {
    const setup = createFixedSetup([
      [7, 5, 3],
      [2, 7, 6],
    ]);

    expect(lockPlayer(setup, 'p0', 1).swappedPlayer.id).toBe('p4');
  });

  test('prefers to swap a player of the same role', () => {
    const setup = createFixedSetup(
      [
        [7, 5, 3],
        [2, 7, 6],
      ],
      { goalkeeperIds: ['p0', 'p3'] },
    );

    expect(lockPlayer(setup, 'p0', 1).swappedPlayer.id).toBe('p3');
  });

  test('swaps a team’s only goalkeeper with the other’s, although the sizes would allow a move', () => {
    const setup = createEvenSetup([5, 4], { goalkeeperIds: ['p0', 'p5'] });

    expect(lockPlayer(setup, 'p0', 1).swappedPlayer.id).toBe('p5');
  });

  test('moves one of two goalkeepers alone', () => {
    const setup = createEvenSetup([5, 4], { goalkeeperIds: ['p0', 'p1', 'p5'] });

    expect(lockPlayer(setup, 'p0', 1).swappedPlayer).toBeNull();
  });

  test('names the edited team when two teams compete for the one extra player', () => {
    const lockedIds = ['p0', 'p1', 'p4', 'p5', 'p6'];
    const setup = createEvenSetup([2, 2, 3], { lockedIds });

    expect(() => lockPlayer(setup, 'p2', 0)).toThrow(
      createRefusal('tooManyLocks', { teamName: 'Team 1' }),
    );
  });

  test('drops the proof when an extra goalkeeper is locked', () => {
    const setup = createGeneratedSetup(createPlayers([9, 8, 2, 5], 3));

    const { index } = findTeamOfPlayer(setup, 'p2');

    expect(lockPlayer(setup, 'p2', index).setup.isMinimumGap).toBe(false);
  });
});

test('unlockPlayer drops the proof of a gap above 0', () => {
  const setup = createFixedSetup(
    [
      [9, 8],
      [2, 1],
    ],
    { lockedIds: ['p0', 'p1'] },
  );

  expect(unlockPlayer({ ...setup, isMinimumGap: true }, 'p0').isMinimumGap).toBe(false);
});

describe('movePlayer', () => {
  test('allows sizes 2 apart', () => {
    expect(listSplit(movePlayer(createEvenSetup([3, 3]), 'p0', 1))).toEqual([
      'p1 p2',
      'p0 p3 p4 p5',
    ]);
  });

  test('refuses sizes more than 2 apart', () => {
    expect(() => movePlayer(createEvenSetup([4, 5]), 'p0', 1)).toThrow(
      createRefusal('sizesTooUneven', { sizes: [3, 6] }),
    );
  });

  test('allows a move that narrows a spread left by removals', () => {
    expect(movePlayer(createEvenSetup([7, 2]), 'p0', 1).teams[1].playerIds).toHaveLength(3);
  });

  test('refuses to leave a team with 1 player', () => {
    expect(() => movePlayer(createEvenSetup([2, 2]), 'p0', 1)).toThrow(
      createRefusal('teamTooSmall'),
    );
  });

  test('moves the lock too', () => {
    const setup = movePlayer(createEvenSetup([3, 3], { lockedIds: ['p0'] }), 'p0', 1);

    expect(setup.teams.map((team) => team.lockedIds)).toEqual([[], ['p0']]);
  });
});

test('listSwapOptions lists the unlocked players of other teams, smallest gap first', () => {
  const setup = createFixedSetup(
    [
      [9, 5, 4],
      [3, 7, 6],
    ],
    { lockedIds: ['p5'] },
  );

  const options = listSwapOptions(setup, 'p0').map(({ partner, gap }) => [partner.id, gap]);

  expect(options).toEqual([
    ['p4', 2],
    ['p3', 10],
  ]);
});

test('listSwapOptions lists the same role before a smaller gap', () => {
  const setup = createFixedSetup(
    [
      [6, 5],
      [6, 5],
    ],
    { goalkeeperIds: ['p1', 'p2'] },
  );

  expect(listSwapOptions(setup, 'p0').map(({ partner }) => partner.id)).toEqual(['p3', 'p2']);
});

describe('addLatePlayer', () => {
  function findJoinedIndex(setup, fields) {
    const player = createPlayer({ name: 'Late', ...fields });
    return findTeamOfPlayer(addLatePlayer(setup, player), player.id).index;
  }

  test('joins the smallest team', () => {
    expect(
      findJoinedIndex(
        createFixedSetup([
          [1, 1, 1],
          [9, 9],
        ]),
        { rating: 10 },
      ),
    ).toBe(1);
  });

  test.each([1, 9])('rated %i, joins the weaker of equal teams', (rating) => {
    expect(
      findJoinedIndex(
        createFixedSetup([
          [6, 6],
          [4, 4],
        ]),
        { rating },
      ),
    ).toBe(1);
  });

  test('puts a goalkeeper in a team that has none', () => {
    const setup = createFixedSetup(
      [
        [6, 6],
        [4, 4],
      ],
      { goalkeeperIds: ['p2'] },
    );

    expect(findJoinedIndex(setup, { rating: 9, isGoalkeeper: true })).toBe(0);
  });

  test('refuses a 101st player', () => {
    expect(() => findJoinedIndex(createEvenSetup([50, 50]))).toThrow(createRefusal('matchFull'));
  });
});

describe('removePlayer', () => {
  test('moves nobody else', () => {
    expect(listSplit(removePlayer(createEvenSetup([3, 3]), 'p1'))).toEqual(['p0 p2', 'p3 p4 p5']);
  });

  test('refuses to leave a team with 1 player', () => {
    expect(() => removePlayer(createEvenSetup([2, 3]), 'p0')).toThrow(
      createRefusal('teamTooSmall'),
    );
  });

  test('refuses when the locks of another team would no longer fit', () => {
    const setup = createEvenSetup([4, 3], { lockedIds: ['p0', 'p1', 'p2', 'p3'] });

    expect(() => removePlayer(setup, 'p4')).toThrow(createRefusal('tooManyLocks'));
  });
});
