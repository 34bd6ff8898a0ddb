import * as v from 'valibot';

/**
 * The most UTF-16 units of a name or query that are read. The bound matters because Unicode
 * normalization takes quadratic time on a run of combining marks.
 */
export const MAX_TEXT_INPUT_LENGTH = 400;

// U+2800 is the blank Braille cell; U+FFF9 to U+FFFC anchor annotations and embedded objects.
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffc]/gu;

// The sequences that need an invisible character: a regional flag, an emoji with its variation
// selector or joiner, and a joiner in the Arabic and Indic scripts.
const SHAPED_SEQUENCE_PATTERN =
  /(\u{1f3f4}[\u{e0030}-\u{e007a}]{1,7}\u{e007f}|\p{Emoji}\ufe0f?(?:\u200d(?=\p{Extended_Pictographic}))?|[\u0620-\u0dff][\u200c\u200d])/u;

const VISIBLE_PATTERN = /[^\p{M}\p{Cf}\s]/u;

/** Returns at most maxLength UTF-16 units of `text`, without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Removes all invisible and direction characters, including the joiners of emoji and Persian. */
export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_PATTERN, '');
}

function removeStrayInvisibleCharacters(text) {
  if (text.search(INVISIBLE_PATTERN) === -1) return text;
  return text
    .split(SHAPED_SEQUENCE_PATTERN)
    .map((part, index) => (index % 2 === 0 ? removeInvisibleCharacters(part) : part))
    .join('');
}

/**
 * Returns the first MAX_TEXT_INPUT_LENGTH units of `text` in NFC, trimmed, with each run of control
 * or white space as one space, and without the invisible characters that no sequence needs.
 */
export function normalizeText(text) {
  return removeStrayInvisibleCharacters(truncateText(text, MAX_TEXT_INPUT_LENGTH))
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

function normalizeName(text) {
  const name = normalizeText(text);
  return VISIBLE_PATTERN.test(name) ? name : '';
}

/** Returns a schema that normalizes a name and checks its length. Its messages are error codes. */
export function createNameSchema({ maxLength, isRequired = true }) {
  return v.pipe(
    v.string('nameNotText'),
    v.maxLength(MAX_TEXT_INPUT_LENGTH, 'nameTooLong'),
    v.transform(normalizeName),
    v.minLength(isRequired ? 1 : 0, 'nameEmpty'),
    v.check(
      (name) => name.length <= maxLength || countCodePoints(name) <= maxLength,
      'nameTooLong',
    ),
  );
}

/** Returns the error code of the first rule of `schema` that `value` breaks, or null. */
export function findErrorCode(schema, value) {
  return v.safeParse(schema, value).issues?.[0].message ?? null;
}
