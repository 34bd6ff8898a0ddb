import { parseMark } from './parseMark.js';
import { hasLetterOrDigit } from './parseNameText.js';

const isFirstNumber = (mark) => mark?.number <= 1;

/** Returns the bare numbers that stand alone and out of sequence, as in "5 euros each". */
function findStrayNumbers(marks) {
  const numberMarks = marks.filter((mark) => mark?.number !== undefined);
  const sequentialMarks = new Set(
    numberMarks.filter(
      (mark, index) =>
        (index > 0 && isFirstNumber(mark)) ||
        numberMarks[index - 1]?.number === mark.number - 1 ||
        numberMarks[index + 1]?.number === mark.number + 1,
    ),
  );
  const isAlone = (index) => !marks[index - 1] && !marks[index + 1];
  return new Set(
    marks.filter(
      (mark, index) => mark?.type === 'bareNumber' && isAlone(index) && !sequentialMarks.has(mark),
    ),
  );
}

/** Returns the mark of each line, or null where the line only looks like a list item. */
function parseMarks(lines) {
  const marks = lines.map((line) => (hasLetterOrDigit(line) ? parseMark(line) : null));
  const strayNumbers = findStrayNumbers(marks);
  return marks.map((mark, index) => {
    const isBulletedHeading = mark?.type === 'bullet' && isFirstNumber(marks[index + 1]);
    return isBulletedHeading || strayNumbers.has(mark) ? null : mark;
  });
}

/**
 * Returns the sections, [{ heading, nameTexts }], of normalized lines of which at least two are
 * numbered or bulleted. Otherwise returns null.
 */
export function splitMarkedList(lines) {
  const marks = parseMarks(lines);
  if (marks.filter(Boolean).length < 2) return null;

  const startIndex = marks.findIndex(isFirstNumber);
  const sections = [{ heading: '', nameTexts: [] }];
  lines.forEach((line, index) => {
    if (marks[index] && index >= startIndex) sections.at(-1).nameTexts.push(marks[index].text);
    else if (hasLetterOrDigit(line) || line.includes('🧤')) {
      sections.push({ heading: line, nameTexts: [] });
    }
  });
  return sections.filter((section) => section.nameTexts.length > 0);
}
