import { RuleError } from '../RuleError.js';
import { normalizeText } from '../text.js';
import { hasLetter } from './parseNameText.js';
import { readSections } from './readSections.js';
import { readTable } from './readTable.js';
import { removeChatPrefixes } from './removeChatPrefixes.js';
import { splitMarkedList } from './splitMarkedList.js';
import { splitPlainList } from './splitPlainList.js';
import { splitTable } from './splitTable.js';

/** In UTF-16 units. */
export const MAX_LIST_LENGTH = 100_000;
export const MAX_LIST_NAME_COUNT = 500;

/** A text with more lines that have a letter is refused unparsed, each line counted as a name. */
const MAX_LINE_COUNT = 4 * MAX_LIST_NAME_COUNT;

const LINE_END_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

function createNameCountError(nameCount) {
  const message = `nameCount must be at most ${MAX_LIST_NAME_COUNT}, received ${nameCount}`;
  return new RuleError('tooManyNames', message, { nameCount });
}

function readLines(rawLines) {
  const rows = splitTable(rawLines);
  if (rows) return readTable(rows);
  const sections = splitMarkedList(rawLines.map(normalizeText)) ?? splitPlainList(rawLines);
  return { entries: readSections(sections), ratingProblem: null };
}

/**
 * Parses a table, a numbered or bulleted list, or plain names. Returns { entries, ratingProblem }.
 *
 * `entries` are [{ name, rating, isGoalkeeper, isIncluded, heading, sourceText }], in the order of
 * the text. rating and isGoalkeeper are undefined where the text gives none, and `heading` is
 * defined only in a section that does not play. ratingProblem is null, or why a table with numbers
 * gave no rating: 'severalColumns' or 'outOfRange'.
 *
 * Throws a RuleError with the code listTooLong, tooManyNames or noNames.
 */
export function parsePlayerList(text) {
  if (text.length > MAX_LIST_LENGTH) {
    const message = `text.length must be at most ${MAX_LIST_LENGTH}, received ${text.length}`;
    throw new RuleError('listTooLong', message, { characterCount: text.length });
  }

  const rawLines = text.split(LINE_END_PATTERN);
  const lineCount = rawLines.filter(hasLetter).length;
  if (lineCount > MAX_LINE_COUNT) throw createNameCountError(lineCount);

  const result = readLines(removeChatPrefixes(rawLines));
  const nameCount = result.entries.length;
  if (nameCount === 0) throw new RuleError('noNames', 'text must contain at least one name');
  if (nameCount > MAX_LIST_NAME_COUNT) throw createNameCountError(nameCount);
  return result;
}
