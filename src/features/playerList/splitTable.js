import Papa from 'papaparse';
import { coerceNumber } from '../playerFile/entrySchema.js';
import { normalizeText } from '../text.js';
import { endsWithColon, parseMark } from './parseMark.js';
import { hasLetter } from './parseNameText.js';
import { isLabeledNameList } from './splitPlainList.js';
import { hasOnlyGoalkeeperWords, scoreNameHeading } from './vocabulary.js';

/** In order of precedence: a table with tabs or semicolons may have decimal commas. */
const DELIMITERS = ['\t', ';', '|', ','];

const NOTE_PATTERN = /\([^()\t]*\)|\[[^[\]\t]*\]/g;

/** Returns the number in `cell`, or undefined. NFKC converts full-width digits. */
export function parseCellNumber(cell = '') {
  const value = coerceNumber(cell.normalize('NFKC'));
  return typeof value === 'number' ? value : undefined;
}

export function isNumberCell(cell) {
  return parseCellNumber(cell) !== undefined;
}

function removeDelimitersInNotes(rawLine) {
  return rawLine.replace(NOTE_PATTERN, (note) => note.replace(/[,;|]/g, ' '));
}

/** Returns whether the line has a mark and a name in its first cell, as "1 Ana, paid" has. */
function startsWithListItem(rawLine, delimiter) {
  const [firstCell] = rawLine.split(delimiter, 1);
  return hasLetter(parseMark(normalizeText(firstCell))?.text ?? '');
}

/**
 * "1. Ana, paid" is a list item, and so is "1.⇥Ana", which word processors produce. "1 Ana, paid"
 * is one if hasListItems, while "50 Cent,7" and "1.;Ana;7" are rows.
 */
function isTableRow(rawLine, delimiter, hasListItems) {
  if (!rawLine.includes(delimiter)) return false;
  const mark = parseMark(normalizeText(rawLine));
  if (mark === null) return true;
  if (delimiter !== '\t' && startsWithListItem(rawLine, delimiter)) {
    return mark.type === 'bareNumber' && !hasListItems;
  }
  return mark.type === 'bareNumber' || rawLine.trim().split(delimiter).length > 2;
}

/** Without a number or header, headings or distinct texts after ", " indicate a plain list. */
function isCommaSeparatedList(rawLines) {
  const cells = rawLines.flatMap((rawLine) => rawLine.split(',')).map(normalizeText);
  const isHeaderCell = (cell) => !cell.includes(':') && scoreNameHeading(cell) > 0;
  if (cells.some((cell) => isNumberCell(cell) || isHeaderCell(cell))) return false;
  if (rawLines.some((line) => endsWithColon(line.trim()) || isLabeledNameList(line))) return true;
  const texts = cells.filter(hasLetter);
  return (
    rawLines.some((rawLine) => rawLine.includes(', ')) &&
    new Set(texts).size === texts.length &&
    !texts.some(hasOnlyGoalkeeperWords)
  );
}

function isDelimitedBy(rawLines, delimiter) {
  if (!rawLines.some((rawLine) => rawLine.includes(delimiter))) return false;
  // One line is a list of names, unless it is a spreadsheet row with a number.
  if (rawLines.length === 1) {
    const [rawLine] = rawLines;
    const cells = rawLine.split('\t').map(normalizeText);
    return isTableRow(rawLine, delimiter, false) && cells.slice(1).some(isNumberCell);
  }
  if (delimiter === ',' && isCommaSeparatedList(rawLines)) return false;
  const hasListItems = rawLines.filter((line) => startsWithListItem(line, delimiter)).length > 1;
  const rowFlags = rawLines.map((rawLine) => isTableRow(rawLine, delimiter, hasListItems));
  const hasAdjacentRows = rowFlags.some((isRow, index) => isRow && rowFlags[index + 1]);
  return hasAdjacentRows && rowFlags.filter(Boolean).length * 2 >= rawLines.length;
}

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  // An unbalanced quote would take the following rows into its cell, so quotes are then plain text.
  return errors.length === 0
    ? data
    : Papa.parse(text, { delimiter, newline: '\n', fastMode: true }).data;
}

/** Returns the rows of normalized cells if at least half of the lines are table rows, or null. */
export function splitTable(rawLines) {
  const lines = rawLines.map(removeDelimitersInNotes);
  const filledLines = lines.filter((rawLine) => rawLine.trim() !== '');
  const delimiter = DELIMITERS.find((candidate) => isDelimitedBy(filledLines, candidate));
  if (delimiter === undefined) return null;
  return parseRows(lines.join('\n'), delimiter).map((row) => row.map(normalizeText));
}
