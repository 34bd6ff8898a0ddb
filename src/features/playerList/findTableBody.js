import { MAX_RATING } from '../limits.js';
import { hasLetter, hasLetterOrDigit } from './parseNameText.js';
import { isNumberCell, parseCellNumber } from './splitTable.js';
import { scoreNameHeading } from './vocabulary.js';

const MAX_HEADER_INDEX = 10;
const MIN_SUMMED_ROW_COUNT = 3;

const countFilledCells = (row) => row.filter(hasLetterOrDigit).length;
const isEmptyRow = (row) => !row.some(hasLetterOrDigit);
const isSameRow = (first, second) =>
  first.length === second.length && first.every((cell, index) => cell === second[index]);

/** Drops the lines without a delimiter above the table, and those below it after an empty one. */
function removeSurroundingText(rows) {
  const widths = rows.map((row) => Math.min(row.length, 2));
  const lastRowIndex = widths.lastIndexOf(2);
  const endIndex = rows.findIndex((row, index) => index > lastRowIndex && isEmptyRow(row));
  return rows.slice(Math.max(widths.indexOf(2), 0), endIndex === -1 ? rows.length : endIndex);
}

/** A heading word that other rows repeat is a value, like "Player" in a column of roles. */
function hasNameHeading(row, rows) {
  const index = row.findIndex(scoreNameHeading);
  return (
    index !== -1 && rows.every((other) => other[index] !== row[index] || isSameRow(other, row))
  );
}

function hasTextAboveNumbers(row, nextRows) {
  return nextRows.some((nextRow) =>
    nextRow.some((cell, index) => isNumberCell(cell) && hasLetter(row[index] ?? '')),
  );
}

/** Returns the index of the header, or -1. A title has one cell, and a header has no number. */
function findHeaderIndex(rows) {
  const topRows = rows.slice(0, MAX_HEADER_INDEX + 1);
  const isWide = (row) => countFilledCells(row) > 1;
  const firstWideIndex = topRows.findIndex(isWide);
  const canBeHeader = (row) => (isWide(row) || firstWideIndex === -1) && !row.some(isNumberCell);

  const namedIndex = topRows.findIndex((row) => canBeHeader(row) && hasNameHeading(row, rows));
  if (namedIndex !== -1 || firstWideIndex === -1) return namedIndex;

  const row = topRows[firstWideIndex];
  const isHeader = canBeHeader(row) && hasTextAboveNumbers(row, topRows.slice(firstWideIndex + 1));
  return isHeader ? firstWideIndex : -1;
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

/** Returns { header, rows } without titles, footers, totals and empty rows. `header` is [] if absent. */
export function findTableBody(allRows) {
  const rows = removeSurroundingText(allRows).filter((row) => !isEmptyRow(row));
  const headerIndex = findHeaderIndex(rows);
  const header = rows[headerIndex] ?? [];
  const bodyRows = rows.slice(headerIndex + 1).filter((row) => !isSameRow(row, header));
  return { header, rows: removeTotalRow(bodyRows) };
}
