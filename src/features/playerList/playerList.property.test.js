import fc from 'fast-check';
import * as v from 'valibot';
import { createPlayer } from '../../../test/createPlayers.js';
import { playerNameSchema, ratingSchema } from '../players/playerSchema.js';
import { findPlayersByName } from '../players/searchPlayers.js';
import { RuleError } from '../RuleError.js';
import { applyPlayerList } from './applyPlayerList.js';
import { matchPlayerList } from './matchPlayerList.js';
import { parsePlayerList } from './parsePlayerList.js';

const NAMES = ['Sam', 'sam', 'Sam Kerr', 'Sam K', 'Sam Oduya', 'Zé', 'Zé +1', 'Bo'];
const TOKENS = [
  ...['\n', '\n1. ', '\n2 ', '\n* ', '\r\n', '\t', ',', ';', ':', '"', '(', ')', ' - ', ' ', '~'],
  ...['7', '4,5', '11', '+1', 'GK', 'name', '🧤', '❌', '👩‍🦰', '1️⃣', 'ب', 'x'.repeat(39)],
  ...['\u0301', '\u200c', '\u2060', '\u3164', '\ud83d'],
];

const tokenArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...TOKENS, ...NAMES) },
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const textArbitrary = fc.string({ unit: tokenArbitrary, maxLength: 50, size: 'max' });

const listArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...NAMES), fc.constantFrom('', ' ❌', ' GK')), { minLength: 1 })
  .map((lines) => lines.map((parts) => parts.join('')).join('\n'));

const rosterArbitrary = fc
  .array(fc.record({ name: fc.constantFrom(...NAMES), available: fc.boolean() }))
  .map((fieldsList) =>
    fieldsList.map((fields, index) => createPlayer({ ...fields, id: `old-${index}` })),
  );

const listIds = (players) => players.map((player) => player.id).sort();

/** Returns the entries of `text`, or null if it is refused. */
function parseEntries(text) {
  try {
    return parsePlayerList(text).entries;
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

function assertAfterConfirming(assertResult) {
  fc.assert(
    fc.property(listArbitrary, rosterArbitrary, (text, roster) => {
      const rows = matchPlayerList(parseEntries(text), roster);
      let idCount = 0;
      const createId = () => `new-${(idCount += 1)}`;
      const players = applyPlayerList(roster, rows, { createId, timestamp: '2027-01-10' });
      assertResult({ roster, rows, players });
    }),
  );
}

test('any text gives valid entries or a RuleError', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const entries = parseEntries(text);
      expect(entries).not.toEqual([]);
      for (const { name, rating } of entries ?? []) {
        expect(v.parse(playerNameSchema, name)).toBe(name);
        expect(v.is(v.optional(ratingSchema), rating)).toBe(true);
      }
    }),
    { numRuns: 1000 },
  );
});

test('confirming keeps each roster player exactly once', () => {
  assertAfterConfirming(({ roster, players }) => {
    expect(listIds(players).filter((id) => id.startsWith('old'))).toEqual(listIds(roster));
  });
});

test('confirming selects one player for each included row', () => {
  assertAfterConfirming(({ rows, players }) => {
    expect(players.filter((player) => player.available)).toHaveLength(
      rows.filter((row) => row.isIncluded).length,
    );
  });
});

test('a row that is added without a choice has a name of its own', () => {
  assertAfterConfirming(({ roster, rows }) => {
    const newRows = rows.filter(
      (row) => row.isIncluded && row.playerId === null && row.candidateIds.length === 0,
    );
    for (const row of newRows) {
      expect(findPlayersByName([...roster, ...newRows], row.name)).toEqual([row]);
    }
  });
});
