import { normalizeText } from '../text.js';
import { isGoalkeeperHeading } from './headings.js';
import { endsWithColon, parseMark } from './parseMark.js';
import { hasLetterOrDigit, startsInLowerCase } from './parseNameText.js';
import { hasOnlyNameHeadingWords } from './vocabulary.js';

const LABEL_PATTERN = /^[^:,;([]*: /;
const NOTE_OR_SEPARATOR_PATTERN = /(\([^()]*\)|\[[^[\]]*\])|[,;\t，،]/g;

// A digit that is not a guest count.
const DIGIT_PATTERN = /(?:^|[^+])\d/;

/**
 * Splits "Playing: Ada (GK, late), Bo" into "Ada (GK, late)" and "Bo". Among other lines, one with
 * a single comma stays whole, as "Lima, Rui" must.
 */
function splitAtCommas(rawLine, isOnlyLine) {
  const parts = rawLine.replace(NOTE_OR_SEPARATOR_PATTERN, (_, note) => note ?? '\n').split('\n');
  if (parts.length < (isOnlyLine ? 2 : 3)) return [rawLine];
  return [parts[0].replace(LABEL_PATTERN, ''), ...parts.slice(1)];
}

/** A list of one may still have a mark, but the number in "50 Cent" is not one. */
function removeLoneMark(line) {
  const mark = parseMark(line);
  return mark === null || mark.number > 1 ? line : mark.text;
}

/** Text above the first heading is a title if it is the shorter, and one line or with a digit. */
function isTitleSection({ heading, nameTexts }, nextSection) {
  return (
    heading === '' &&
    nameTexts.length < nextSection?.nameTexts.length &&
    (nameTexts.length === 1 || nameTexts.some((text) => DIGIT_PATTERN.test(text)))
  );
}

/** True for "Out: Ana, Bo", but not for "Ana: paid, late" or "When: 8pm, Rec". */
export function isLabeledNameList(rawLine) {
  const text = rawLine.replace(LABEL_PATTERN, '');
  const isNote = startsInLowerCase(text) && !startsInLowerCase(rawLine);
  return (
    text !== rawLine && !isNote && !DIGIT_PATTERN.test(text) && splitAtCommas(text, true).length > 1
  );
}

/**
 * Returns [{ heading, rawLines }]. The header of a copied spreadsheet column is a heading too, and
 * so is each label from the first labeled name list on. A goalkeeper label covers only its line.
 */
function groupByHeading(rawLines) {
  const lines = rawLines.filter(hasLetterOrDigit);
  const labelStartIndex = lines.findIndex(isLabeledNameList);
  const groups = [];
  const addGroup = (heading, groupLines = []) => {
    groups.push({ heading, rawLines: groupLines });
    return groups.at(-1);
  };
  let currentGroup = addGroup('');
  lines.forEach((rawLine, index) => {
    const line = normalizeText(rawLine);
    const label =
      labelStartIndex === -1 ? '' : normalizeText(LABEL_PATTERN.exec(rawLine)?.[0] ?? '');
    const splitNames = () => splitAtCommas(rawLine.replace(LABEL_PATTERN, ''), true);
    if (endsWithColon(line) || (index === 0 && hasOnlyNameHeadingWords(line))) {
      currentGroup = addGroup(line);
    } else if (label && isGoalkeeperHeading(label)) {
      addGroup(label, splitNames());
      if (currentGroup.rawLines.length === 0) currentGroup = addGroup(currentGroup.heading);
    } else if (label && index >= labelStartIndex) currentGroup = addGroup(label, splitNames());
    else currentGroup.rawLines.push(rawLine);
  });
  return groups.filter((group) => group.rawLines.length > 0);
}

/** Returns the sections, [{ heading, nameTexts, isTitle }], of lines without marks. */
export function splitPlainList(rawLines) {
  const sections = groupByHeading(rawLines).map((group) => ({
    heading: group.heading,
    nameTexts: group.rawLines
      .flatMap((rawLine) => splitAtCommas(rawLine, group.rawLines.length === 1))
      .map((text) => removeLoneMark(normalizeText(text))),
  }));
  return sections.map((section, index) => ({
    ...section,
    isTitle: isTitleSection(section, sections[index + 1]),
  }));
}
