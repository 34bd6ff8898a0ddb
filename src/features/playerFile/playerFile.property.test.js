import fc from 'fast-check';
import * as v from 'valibot';
import { ratingArbitrary } from '../../../test/balancing/arbitraries.js';
import { playerNameSchema, ratingSchema } from '../players/playerSchema.js';
import { normalizeText } from '../text.js';
import { parsePlayerFile, PlayerFileError } from './parsePlayerFile.js';
import { serializePlayerFile } from './serializePlayerFile.js';

const encodeText = (text) => new TextEncoder().encode(text);

const nameArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 40 })
  .map(normalizeText)
  .filter((name) => v.is(playerNameSchema, name));

const rosterArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    name: nameArbitrary,
    rating: ratingArbitrary,
    isGoalkeeper: fc.boolean(),
  }),
  { selector: (player) => player.id },
);

const keyArbitrary = fc.constantFrom(
  'id',
  'name',
  'rating',
  'isGoalkeeper',
  'players',
  'version',
  '__proto__',
  'constructor',
);
const valueArbitrary = fc.oneof(fc.jsonValue(), ratingArbitrary, nameArbitrary);
const entryListArbitrary = fc.array(fc.dictionary(keyArbitrary, valueArbitrary));

/** Returns whether `bytes` give only valid players, or the specified error. */
function hasSpecifiedOutcome(bytes) {
  try {
    return parsePlayerFile(bytes).players.every(
      ({ name, rating }) => v.is(playerNameSchema, name) && v.is(ratingSchema, rating),
    );
  } catch (error) {
    return error instanceof PlayerFileError;
  }
}

test('an export imports as the same players', () => {
  fc.assert(
    fc.property(rosterArbitrary, (players) => {
      const bytes = encodeText(serializePlayerFile(players, '2027-01-10T00:00:00.000Z'));
      expect(parsePlayerFile(bytes)).toEqual({
        players,
        roundedRatingCount: 0,
        invalidEntries: [],
        ignoredKeys: [],
      });
    }),
  );
});

test.each([
  ['arbitrary bytes', fc.uint8Array()],
  ['arbitrary JSON', fc.json().map(encodeText)],
  ['entries with arbitrary values', entryListArbitrary.map(JSON.stringify).map(encodeText)],
])('%s give a result or PlayerFileError', (_, bytesArbitrary) => {
  fc.assert(
    fc.property(bytesArbitrary, (bytes) => {
      expect(hasSpecifiedOutcome(bytes)).toBe(true);
    }),
    { numRuns: 300 },
  );
});

test.each(['id', 'name', 'rating', 'isGoalkeeper'])(
  'deep nesting in %s gives a result or PlayerFileError',
  (key) => {
    const nestedText = '['.repeat(100_000) + ']'.repeat(100_000);
    const text = `[{"name":"Ana","rating":5,"${key}":${nestedText}}]`;

    expect(hasSpecifiedOutcome(encodeText(text))).toBe(true);
  },
);
