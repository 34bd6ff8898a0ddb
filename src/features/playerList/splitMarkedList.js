import { isGoalkeeperHeading } from './headings.js';
import { endsWithColon, parseMark } from './parseMark.js';
import { hasLetter, hasLetterOrDigit, startsInLowerCase } from './parseNameText.js';

// "- Reserves -" and "• Reserves •".
const ENCLOSED_PATTERN = /^(.).+\1$/u;

// The text before number 1, and the list item: "Friday 1. Ana" or "Playing: 1 Ana".
const INLINE_ITEM_PATTERN =
  /^(.*?(?:: ?(?=0?1 )|[: ](?=0?1 ?(?:[.)–—-]|\ufe0f?\u20e3)(?!\d))))(.+)$/u;

const isFirstNumber = (mark) => mark?.number <= 1;

/** Puts number 1 on a line of its own where it follows other text, directly above number 2. */
function splitInlineItems(lines) {
  return lines.flatMap((line, index) => {
    const match = INLINE_ITEM_PATTERN.exec(line);
    const isInline = match && !parseMark(line) && parseMark(lines[index + 1] ?? '')?.number === 2;
    return isInline ? [match[1].trim(), match[2]] : [line];
  });
}

/** Returns the bare numbers that are out of sequence, as in "5 euros each". */
function findStrayNumbers(marks) {
  const numberMarks = marks.filter((mark) => mark?.number !== undefined);
  const isSequential = (mark, index) =>
    (index > 0 && isFirstNumber(mark)) ||
    numberMarks[index - 1]?.number === mark.number - 1 ||
    numberMarks[index + 1]?.number === mark.number + 1;
  return new Set(
    numberMarks.filter((mark, index) => mark.type === 'bareNumber' && !isSequential(mark, index)),
  );
}

/** A stray number before a lowercase word may be a quantity, unless the item above looks alike. */
function canBeQuantity(mark, previousMark) {
  const isAlike = previousMark?.type === mark.type && startsInLowerCase(previousMark.text);
  return startsInLowerCase(mark.text) && !isAlike;
}

/** Returns the mark of each line, or null where the line only looks like a list item. */
function parseMarks(lines) {
  const marks = lines.map((line) => (hasLetterOrDigit(line) ? parseMark(line) : null));
  const strayNumbers = findStrayNumbers(marks);
  const hasNumbers = marks.some((mark) => mark?.type === 'number' || isFirstNumber(mark));
  return marks.map((mark, index) => {
    const [previousMark, nextMark] = [marks[index - 1], marks[index + 1]];
    if (mark?.type === 'bullet') {
      const isEnclosed = hasNumbers && ENCLOSED_PATTERN.test(lines[index]);
      return isEnclosed || isFirstNumber(nextMark) ? null : mark;
    }
    // The count in "2 keepers", above "1. Ana".
    const isCount = mark?.type === 'bareNumber' && nextMark?.type === 'number';
    if (isCount && isFirstNumber(nextMark) && isGoalkeeperHeading(lines[index])) return null;
    if (!strayNumbers.has(mark)) return mark;
    if (!previousMark && !nextMark) return null;
    return { ...mark, isUncertain: canBeQuantity(mark, previousMark) };
  });
}

/** Returns `marks` with one for each unmarked line that takes the position of a skipped number. */
function fillSkippedNumbers(marks, lines) {
  const canBeName = (line) =>
    hasLetter(line) && !parseMark(line) && !endsWithColon(line) && !isGoalkeeperHeading(line);
  const filledMarks = [...marks];
  let previousIndex = -1;
  marks.forEach((mark, index) => {
    if (!mark) return;
    const gapLines = lines.slice(previousIndex + 1, index);
    const skippedCount = mark.number - marks[previousIndex]?.number - 1;
    if (skippedCount === gapLines.length && gapLines.every(canBeName)) {
      gapLines.forEach((text, offset) => (filledMarks[previousIndex + 1 + offset] = { text }));
    }
    previousIndex = index;
  });
  return filledMarks;
}

/** The list starts at number 0 or 1, or earlier at two consecutive numbers of the same type. */
function findStartIndex(marks) {
  const firstMark = marks.find(isFirstNumber);
  if (!firstMark) return 0;
  const startsSequence = (mark, index) =>
    mark?.type === firstMark.type && marks[index + 1]?.number === mark.number + 1;
  return marks.findIndex((mark, index) => mark === firstMark || startsSequence(mark, index));
}

/**
 * Returns the sections, [{ heading, nameTexts, uncertainTexts }], of normalized lines of which at
 * least two are numbered or bulleted. Otherwise returns null.
 */
export function splitMarkedList(normalizedLines) {
  const lines = splitInlineItems(normalizedLines);
  const marks = fillSkippedNumbers(parseMarks(lines), lines);
  if (marks.filter(Boolean).length < 2) return null;

  const startIndex = findStartIndex(marks);
  const createSection = (heading) => ({ heading, nameTexts: [], uncertainTexts: [] });
  const sections = [createSection('')];
  lines.forEach((line, index) => {
    const mark = index >= startIndex ? marks[index] : null;
    if (mark?.isUncertain) sections.at(-1).uncertainTexts.push(line);
    else if (mark) sections.at(-1).nameTexts.push(mark.text);
    else if (hasLetterOrDigit(line) || line.includes('🧤')) sections.push(createSection(line));
  });
  return sections.filter((section) => section.nameTexts.length + section.uncertainTexts.length > 0);
}
