import { MAX_RATING } from '../limits.js';
import { endsWithColon } from './parseMark.js';
import { hasLetter, hasLetterOrDigit } from './parseNameText.js';
import { isNumberCell, parseCellNumber } from './splitTable.js';
import { hasOnlyGoalkeeperWords, hasOnlyNameHeadingWords, scoreNameHeading } from './vocabulary.js';

const MAX_HEADER_INDEX = 10;
const MIN_SUMMED_ROW_COUNT = 3;

// An abbreviation for a missing value, such as "n/a" or "s.n.".
const PLACEHOLDER_PATTERN = /^#?\p{L}[/.]\p{L}\.?$/u;

const countFilledCells = (row) => row.filter(hasLetterOrDigit).length;
const isEmptyRow = (row) => !row.some(hasLetterOrDigit);
const isSameRow = (first, second) =>
  first.length === second.length && first.every((cell, index) => cell === second[index]);

const isHeadingLine = ([cell, ...otherCells]) =>
  otherCells.length === 0 && (endsWithColon(cell) || hasOnlyNameHeadingWords(cell));

/** Returns [rowsAbove, rows, rowsBelow]. An empty line sets the undelimited outer rows apart. */
function splitSurroundingText(allRows) {
  const widths = allRows.map((row) => Math.min(row.length, 2));
  const emptyFlags = allRows.map(isEmptyRow);
  const startIndex = emptyFlags.slice(0, Math.max(widths.indexOf(2), 0)).lastIndexOf(true) + 1;
  const emptyIndex = emptyFlags.indexOf(true, widths.lastIndexOf(2) + 1);
  const endIndex = emptyIndex === -1 ? allRows.length : emptyIndex;
  return [
    allRows.slice(0, startIndex),
    allRows.slice(startIndex, endIndex),
    allRows.slice(endIndex),
  ].map((rows) => rows.filter((row) => !isEmptyRow(row) && !isHeadingLine(row)));
}

/** A heading word that other rows repeat is a value, like "Player" in a column of roles. */
function hasNameHeading(row, rows) {
  const index = row.findIndex(scoreNameHeading);
  return (
    index !== -1 && rows.every((other) => other[index] !== row[index] || isSameRow(other, row))
  );
}

/** A placeholder, a text that its column repeats, and "GK" above ratings are values. */
function hasHeadingAboveNumbers(row, nextRows) {
  const otherRows = nextRows.filter((nextRow) => !isSameRow(nextRow, row));
  return row.some((cell, index) => {
    if (!hasLetter(cell) || PLACEHOLDER_PATTERN.test(cell)) return false;
    const cellsBelow = otherRows.map((otherRow) => otherRow[index]);
    if (!cellsBelow.some(isNumberCell) || cellsBelow.includes(cell)) return false;
    return !hasOnlyGoalkeeperWords(cell) || !cellsBelow.some((text) => parseCellNumber(text) > 1);
  });
}

/**
 * Returns { headerIndex, isCertain }; headerIndex is -1 without a header. A title has one cell, and
 * a header has no number. One without a name heading may be a player, unless one row follows.
 */
function findHeader(rows) {
  const isWide = (row) => countFilledCells(row) > 1;
  const firstWideIndex = rows.findIndex(isWide);
  const topRows = rows.slice(0, Math.max(firstWideIndex, 0) + MAX_HEADER_INDEX + 1);
  const canBeHeader = (row) => (isWide(row) || firstWideIndex === -1) && !row.some(isNumberCell);

  const namedIndex = topRows.findIndex((row) => canBeHeader(row) && hasNameHeading(row, rows));
  if (namedIndex !== -1) return { headerIndex: namedIndex, isCertain: true };

  const row = topRows[firstWideIndex];
  const nextRows = topRows.slice(firstWideIndex + 1);
  const isHeader = row && canBeHeader(row) && hasHeadingAboveNumbers(row, nextRows);
  return { headerIndex: isHeader ? firstWideIndex : -1, isCertain: isHeader && rows.length === 2 };
}

/** Drops the last row if each of its numbers is the sum of its column, and one is no rating. */
function removeTotalRow(rows) {
  const otherRows = rows.slice(0, -1);
  if (otherRows.length < MIN_SUMMED_ROW_COUNT) return rows;
  const sums = [];
  for (const row of otherRows) {
    row.forEach((cell, index) => {
      sums[index] = (sums[index] ?? 0) + (parseCellNumber(cell) ?? 0);
    });
  }
  const numbers = rows.at(-1).map((cell) => parseCellNumber(cell));
  const isSum = (number, index) => number === undefined || Math.abs(number - sums[index]) < 0.01;
  return numbers.every(isSum) && numbers.some((number) => number > MAX_RATING) ? otherRows : rows;
}

/**
 * Returns { header, rows, rowsAbove, rowsBelow } without totals and empty rows. `header` is [] if
 * absent. rowsAbove and rowsBelow may be players, or else a title, header or footer. Lines above a
 * certain header, and a footer of one line, are dropped.
 */
export function findTableBody(allRows) {
  const [rowsAbove, rows, rowsBelow] = splitSurroundingText(allRows);
  const { headerIndex, isCertain } = findHeader(rows);
  const header = rows[headerIndex] ?? [];
  const bodyRows = rows.slice(headerIndex + 1).filter((row) => !isSameRow(row, header));
  return {
    header,
    rows: removeTotalRow(bodyRows),
    rowsAbove: isCertain ? [] : [...rowsAbove, ...rows.slice(0, headerIndex + 1)],
    rowsBelow: rowsBelow.length > 1 ? rowsBelow : [],
  };
}
