import { MAX_RATING, MIN_RATING } from '../limits.js';
import { roundRating } from '../players/playerSchema.js';
import { findTableBody } from './findTableBody.js';
import { parseMark } from './parseMark.js';
import { hasLetter, parseNameText, parseUncertainText } from './parseNameText.js';
import { parseCellNumber } from './splitTable.js';
import { hasGoalkeeperMark, hasOnlyGoalkeeperWords, scoreNameHeading } from './vocabulary.js';

// A checked cell, as spreadsheets and forms export it.
const CHECKED_PATTERN = /^(?:true|1|x|y|yes|sim?|sí|oui|ja|[✓✔✅]\ufe0f?)$/i;

/** Returns { index, heading, numbers, texts } for each column. */
function listColumns(header, rows) {
  const columns = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      columns[index] ??= { index, heading: header[index] ?? '', numbers: [], texts: [] };
      const number = parseCellNumber(cell);
      if (number !== undefined) columns[index].numbers.push(number);
      else if (hasLetter(cell)) columns[index].texts.push(cell);
    });
  }
  return columns;
}

const isNumeric = ({ numbers, texts }) => numbers.length > 0 && numbers.length >= texts.length;

/** A column with a goalkeeper word holds roles if the next has as many distinct texts. */
function findFirstNameColumn([firstColumn, nextColumn]) {
  const hasRoles =
    firstColumn?.texts.some(hasOnlyGoalkeeperWords) &&
    new Set(nextColumn?.texts).size >= firstColumn.texts.length;
  return hasRoles ? nextColumn : firstColumn;
}

/** Returns the text column that is headed as the name, or else the first one without roles. */
function findNameColumn(columns) {
  const textColumns = columns.filter((column) => column.texts.length > 0 && !isNumeric(column));
  const findByScore = (score) =>
    textColumns.find(({ heading }) => scoreNameHeading(heading) === score);
  return findByScore(2) ?? findByScore(1) ?? findFirstNameColumn(textColumns);
}

/** A column headed "GK" holds check marks, unless it rates goalkeeping. */
function isGoalkeeperColumn({ heading, numbers }) {
  return hasGoalkeeperMark(heading) && numbers.every((number) => number <= 1);
}

/**
 * Before the name, row numbers are increasing integers, which may restart at their first if it is 0
 * or 1. After the name, they are only a count from 0 or 1 beside other numbers.
 */
function hasRowNumbers({ index, numbers }, nameColumn, numericColumnCount) {
  const [firstNumber] = numbers;
  if (index < nameColumn.index) {
    const isRestart = (number) => number === firstNumber && number <= 1;
    return numbers.every(
      (number, rowIndex) =>
        Number.isInteger(number) &&
        (rowIndex === 0 || number > numbers[rowIndex - 1] || isRestart(number)),
    );
  }
  const isCount = numbers.every((number, rowIndex) => number === firstNumber + rowIndex);
  return isCount && firstNumber <= 1 && numbers.length > 1 && numericColumnCount > 1;
}

/** Returns { ratingColumn, ratingProblem }. */
function findRatingColumn(columns, nameColumn) {
  const numericColumns = columns.filter(
    (column) => isNumeric(column) && !isGoalkeeperColumn(column),
  );
  const valueColumns = numericColumns.filter(
    (column) => !hasRowNumbers(column, nameColumn, numericColumns.length),
  );
  const ratingColumns = valueColumns.filter(({ numbers }) =>
    numbers.every((number) => number >= MIN_RATING && number <= MAX_RATING),
  );
  if (ratingColumns.length === 1) return { ratingColumn: ratingColumns[0], ratingProblem: null };
  if (ratingColumns.length > 1) return { ratingProblem: 'severalColumns' };
  return { ratingProblem: valueColumns.length > 0 ? 'outOfRange' : null };
}

/** Returns { entries, ratingProblem } for the rows of a table. */
export function readTable(allRows) {
  const { header, rows, rowsAbove, rowsBelow } = findTableBody(allRows);
  const columns = listColumns(
    header,
    rows.filter((row) => row.length > 1),
  );
  const nameColumn = findNameColumn(columns);
  if (!nameColumn) return { entries: [], ratingProblem: null };

  const { ratingColumn, ratingProblem } = findRatingColumn(columns, nameColumn);
  const goalkeeperColumn = columns.find(isGoalkeeperColumn);

  const hasMarks = nameColumn.texts.filter(parseMark).length > 1;
  const getNameText = (row) => {
    const cell = row[row.length === 1 ? 0 : nameColumn.index] ?? '';
    return hasMarks ? (parseMark(cell)?.text ?? cell) : cell;
  };
  const readUncertainRow = (row) => {
    const text = getNameText(row);
    return hasLetter(text) ? parseUncertainText(text) : [];
  };

  const entries = rows.flatMap((row) => {
    if (row.length <= nameColumn.index) return readUncertainRow(row);
    const [player, ...guests] = parseNameText(getNameText(row));
    if (!player) return [];
    const number = ratingColumn && parseCellNumber(row[ratingColumn.index]);
    const rating = number === undefined ? undefined : roundRating(number);
    const isChecked = goalkeeperColumn && CHECKED_PATTERN.test(row[goalkeeperColumn.index]);
    const isGoalkeeper = isChecked || row.some(hasGoalkeeperMark) || undefined;
    return [{ ...player, rating, isGoalkeeper }, ...guests];
  });
  return {
    entries: [
      ...rowsAbove.flatMap(readUncertainRow),
      ...entries,
      ...rowsBelow.flatMap(readUncertainRow),
    ],
    ratingProblem,
  };
}
