import Papa from 'papaparse';
import { coerceNumber } from '../playerFile/entrySchema.js';
import { normalizeText } from '../text.js';
import { parseMark } from './parseMark.js';

/** In order of precedence: a table with tabs or semicolons may have decimal commas. */
const DELIMITERS = ['\t', ';', '|', ','];

/** Returns the number in `cell`, or undefined. NFKC converts full-width digits. */
export function parseCellNumber(cell = '') {
  const value = coerceNumber(cell.normalize('NFKC'));
  return typeof value === 'number' ? value : undefined;
}

export function isNumberCell(cell) {
  return parseCellNumber(cell) !== undefined;
}

/** "1. Ana, paid" is a list item, and so is "1.⇥Ana", which word processors produce. */
function isTableRow(rawLine, delimiter) {
  if (!rawLine.includes(delimiter)) return false;
  const mark = parseMark(normalizeText(rawLine));
  return mark === null || mark.type === 'bareNumber' || rawLine.trim().split('\t').length > 2;
}

function isDelimitedBy(rawLines, delimiter) {
  // One line is a list of names, unless it is a spreadsheet row with a number.
  if (rawLines.length === 1) {
    const [rawLine] = rawLines;
    const cells = rawLine.split('\t').map(normalizeText);
    return isTableRow(rawLine, delimiter) && cells.slice(1).some(isNumberCell);
  }
  const rowFlags = rawLines.map((rawLine) => isTableRow(rawLine, delimiter));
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
  const filledLines = rawLines.filter((rawLine) => rawLine.trim() !== '');
  const delimiter = DELIMITERS.find((candidate) => isDelimitedBy(filledLines, candidate));
  if (delimiter === undefined) return null;
  return parseRows(rawLines.join('\n'), delimiter).map((row) => row.map(normalizeText));
}
