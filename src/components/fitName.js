// React Native breaks a word that is wider than its line, and cannot measure text before layout.
// So widths are estimated here, in ems of Inter and slightly high.

const SPACE_WIDTH = 0.28;
const ELLIPSIS_WIDTH = 0.9;
const BOLD_FACTOR = 1.05;
const FONT_SIZE_STEP = 0.5;

const WIDTH_BY_CHARACTER = new Map(
  [
    ["iljI.,:;!'’", 0.28],
    ['frt-()1', 0.42],
    ['mwMWæœÆŒжмфшщыюЖМФШЩЫЮ', 0.95],
  ].flatMap(([characters, width]) => Array.from(characters, (character) => [character, width])),
);

const FIRST_NON_LATIN_CODE_POINT = 0x300;
const FIRST_WIDE_CODE_POINT = 0x2000;

function estimateCharacterWidth(character) {
  const codePoint = character.codePointAt(0);
  if (WIDTH_BY_CHARACTER.has(character)) return WIDTH_BY_CHARACTER.get(character);
  if (codePoint >= FIRST_WIDE_CODE_POINT) return 1.15;
  if (character !== character.toLowerCase()) return 0.73;
  return codePoint < FIRST_NON_LATIN_CODE_POINT ? 0.6 : 0.64;
}

function estimateWidth(word) {
  let width = 0;
  for (const character of word) width += estimateCharacterWidth(character);
  return width;
}

/** Returns the number of lines that the words fill, or Infinity when one is wider than a line. */
function countLines(wordWidths, lineWidth) {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const width of wordWidths) {
    if (width > lineWidth) return Infinity;
    if (width > remainingWidth) {
      lineCount += 1;
      remainingWidth = lineWidth;
    }
    remainingWidth -= width + SPACE_WIDTH;
  }
  return lineCount;
}

function shortenWord(word, lineWidth) {
  if (estimateWidth(word) <= lineWidth) return word;
  let shortWord = '';
  for (const character of word) {
    if (estimateWidth(shortWord + character) + ELLIPSIS_WIDTH > lineWidth) break;
    shortWord += character;
  }
  return `${shortWord}…`;
}

/**
 * Returns { text, fontSize, lineCount } such that `name` wraps between words within `width` and
 * maxLineCount. The font shrinks down to minFontSize; a word that is still too wide is shortened.
 */
export function fitName(name, { width, fontSize, minFontSize, maxLineCount, isBold }) {
  const words = name.split(' ');
  const wordWidths = words.map(estimateWidth);
  const getLineWidth = (size) => width / (size * (isBold ? BOLD_FACTOR : 1));

  for (let size = fontSize; size >= minFontSize; size -= FONT_SIZE_STEP) {
    const lineCount = countLines(wordWidths, getLineWidth(size));
    if (lineCount <= maxLineCount) return { text: name, fontSize: size, lineCount };
  }
  const text = words.map((word) => shortenWord(word, getLineWidth(minFontSize))).join(' ');
  return { text, fontSize: minFontSize, lineCount: maxLineCount };
}
