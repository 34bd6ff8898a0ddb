import {
  MAX_PLAYER_NAME_LENGTH,
  MAX_RATING,
  MAX_ROSTER_SIZE,
  MIN_RATING,
} from '../../features/limits.js';
import { PlayerFileError } from '../../features/playerFile/PlayerFileError.js';
import { formatCount, formatInteger, joinWithAnd, listPlayerChanges } from '../shared/format.js';

const CAUSE_BY_FILE_ERROR_CODE = {
  fileTooLarge: 'It is larger than 1 MB.',
  emptyFile: 'It is empty.',
  notText: 'It is not a text file. It may be a picture, a PDF or a workbook.',
  notUtf8: 'Its text is not UTF-8. Save it again as UTF-8.',
  plainText: 'It is plain text, not JSON. If it lists players, open it as a list.',
  notJson: 'Its JSON is broken. It may be cut off, or have a stray comma or comment.',
  noPlayerList: 'It has no list of players.',
  tooManyEntries: `It has far more than the ${formatInteger(MAX_ROSTER_SIZE)} players a roster can hold.`,
  newerVersion: 'It comes from a newer Levelkick. Update the app, then try again.',
  unknownVersion: 'Its version is not one that Levelkick knows.',
};

/** Returns `value` as short text. A file can hold text of any length and any nesting. */
function quoteValue(value) {
  if (typeof value === 'object') return Array.isArray(value) ? '[…]' : '{…}';
  if (typeof value !== 'string') return String(value);
  const shortText = Array.from(value.slice(0, MAX_PLAYER_NAME_LENGTH * 2))
    .slice(0, MAX_PLAYER_NAME_LENGTH)
    .join('');
  return `“${shortText}${shortText === value ? '' : '…'}”`;
}

const REASON_BY_ENTRY_ERROR_CODE = {
  notPlayer: () => 'it is not a player',
  nameEmpty: () => 'it has no name',
  nameNotText: (value) => `the name ${quoteValue(value)} is not text`,
  nameTooLong: () => `the name is longer than ${MAX_PLAYER_NAME_LENGTH} characters`,
  ratingNotNumber: (value) =>
    (value ?? '') === '' ? 'it has no rating' : `rating ${quoteValue(value)} is not a number`,
  ratingOutOfRange: (value) => `rating ${value} is outside ${MIN_RATING}–${MAX_RATING}`,
  roleNotBoolean: (value) => `isGoalkeeper is ${quoteValue(value)}, not true or false`,
  idDuplicate: () => 'an earlier entry has the same id',
  idTooLong: () => 'its id is too long',
};

/** Returns { title, message } for an error from picking, reading or parsing a file. */
export function describeFileError(error) {
  return error instanceof PlayerFileError
    ? { title: 'File is not a valid player list', message: CAUSE_BY_FILE_ERROR_CODE[error.code] }
    : {
        title: 'Could not open the file',
        message: 'Check that it is on this phone, then try again.',
      };
}

export function describeInvalidEntry({ index, name, errorCode, invalidValue }) {
  const subject = name ? `Entry ${index + 1}, ${quoteValue(name)},` : `Entry ${index + 1}`;
  return `${subject} is skipped: ${REASON_BY_ENTRY_ERROR_CODE[errorCode](invalidValue)}.`;
}

export function listImportNotes({ roundedRatingCount, sharedNameCount, ignoredKeys }) {
  return [
    ignoredKeys.length > 0 &&
      `Ignored: ${joinWithAnd(ignoredKeys.map(quoteValue))}. Levelkick reads id, name, rating and isGoalkeeper.`,
    roundedRatingCount > 0 &&
      `${formatCount(roundedRatingCount, 'rating')} rounded to the nearest half point.`,
    sharedNameCount > 0 &&
      `${formatCount(sharedNameCount, 'new player')} with a name already in your roster. Merge keeps both.`,
  ].filter(Boolean);
}

export function describeChange({ previous, next }, showsRatings) {
  const changes = listPlayerChanges(previous, next, showsRatings).join(', ');
  return previous.name === next.name ? `${previous.name}: ${changes}` : changes;
}

export function describeMerge({ newCount, updatedCount }) {
  return `Adds ${formatInteger(newCount)}, updates ${formatInteger(updatedCount)}, deletes none`;
}
