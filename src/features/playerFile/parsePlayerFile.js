import * as v from 'valibot';
import { MAX_ROSTER_SIZE } from '../limits.js';
import { roundRating } from '../players/playerSchema.js';
import { normalizeText } from '../text.js';
import { decodeJson } from './decodeJson.js';
import { coerceEntry, coerceNumber, entrySchema } from './entrySchema.js';
import { indexByNormalizedKey, listIgnoredKeys } from './fileKeys.js';
import { PlayerFileError, validateFileSize } from './PlayerFileError.js';
import { PLAYER_FILE_VERSION } from './serializePlayerFile.js';

export { PlayerFileError };

/** A list far beyond the roster limit is refused before any entry is validated. */
const MAX_ENTRY_COUNT = MAX_ROSTER_SIZE * 10;

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function validateVersion(version) {
  if (version === PLAYER_FILE_VERSION) return;
  const isNumber = typeof version === 'number';
  const code = isNumber && version > PLAYER_FILE_VERSION ? 'newerVersion' : 'unknownVersion';
  const received = isNumber ? version : `a value of type ${typeof version}`;
  throw new PlayerFileError(code, `version must be ${PLAYER_FILE_VERSION}, received ${received}`);
}

function getEntries(json) {
  const valueByKey = indexByNormalizedKey(isObject(json) ? json : { players: json });
  validateVersion(coerceNumber(valueByKey.get('version') ?? PLAYER_FILE_VERSION));

  const entries = valueByKey.get('players');
  if (!Array.isArray(entries)) {
    const message = `players must be an array, received a value of type ${typeof entries}`;
    throw new PlayerFileError('noPlayerList', message);
  }
  if (entries.length > MAX_ENTRY_COUNT) {
    const message = `players.length must be at most ${MAX_ENTRY_COUNT}, received ${entries.length}`;
    throw new PlayerFileError('tooManyEntries', message);
  }
  return entries;
}

/** Returns { player } or { name, errorCode, invalidValue }, and adds the id to earlierIds. */
function parseEntry(entry, earlierIds) {
  if (!isObject(entry)) return { name: undefined, errorCode: 'notPlayer', invalidValue: entry };

  const fields = coerceEntry(indexByNormalizedKey(entry));
  const isDuplicate = earlierIds.has(fields.id);
  if (fields.id !== undefined) earlierIds.add(fields.id);

  const { output, issues } = v.safeParse(entrySchema, fields, { abortEarly: true });
  if (!issues && !isDuplicate) return { player: output };

  return {
    name: (typeof fields.name === 'string' && normalizeText(fields.name)) || undefined,
    errorCode: issues ? issues[0].message : 'idDuplicate',
    invalidValue: issues ? issues[0].input : fields.id,
  };
}

/**
 * Parses the bytes of a player file; docs/data.md lists what it accepts. Returns { players,
 * roundedRatingCount, invalidEntries: [{ index, name, errorCode, invalidValue }], ignoredKeys }.
 * A player's id and isGoalkeeper are undefined where the file gives none.
 * Throws PlayerFileError when the file as a whole is not a player list.
 */
export function parsePlayerFile(bytes) {
  validateFileSize(bytes.length);
  const entries = getEntries(decodeJson(bytes));

  const ignoredKeys = listIgnoredKeys(entries.filter(isObject));
  const result = { players: [], roundedRatingCount: 0, invalidEntries: [], ignoredKeys };
  const earlierIds = new Set();
  entries.forEach((entry, index) => {
    const { player, ...problem } = parseEntry(entry, earlierIds);
    if (!player) {
      result.invalidEntries.push({ index, ...problem });
      return;
    }
    const rating = roundRating(player.rating);
    if (rating !== player.rating) result.roundedRatingCount += 1;
    result.players.push({ ...player, rating });
  });
  return result;
}
