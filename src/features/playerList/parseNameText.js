import { MAX_PLAYER_NAME_LENGTH } from '../limits.js';
import { normalizeText, truncateText } from '../text.js';
import { hasGoalkeeperMark, hasOnlyGoalkeeperWords, removeGoalkeeperWords } from './vocabulary.js';

const MAX_SOURCE_TEXT_LENGTH = 80;

// Emoji, other symbols and the asterisks of bold text. normalizeText removes their joiners.
const DECORATION_PATTERN = /\d\ufe0f?\u20e3|[\p{So}\p{Extended_Pictographic}\p{Emoji_Modifier}*]/gu;

// From the first letter, digit or quote to the last character that is not trailing punctuation.
const TRIMMED_PATTERN = /[\p{L}\p{N}"“'‘](?:.*[^ .…,;:：!?_=|/~+–—-])?/u;

const LEADING_NOTE_PATTERN = /^[^\p{L}\p{N}([]*[([][^)\]]*[)\]]/u;
const OPENING_BRACKET_PATTERN = /[([{（]/;

// A comma starts a note in "Ana, paid", but not in "Lima, Rui" or "lima, rui".
const NOTE_SEPARATOR_PATTERN = / [–—-]|[–—-] |~|, (?=\p{Ll})(?<=\p{Lu}.*)/u;

const STRUCK_NAME_PATTERN = /^[^\p{L}~]*~+[^~]+~/u;
const STRUCK_NOTE_PATTERN = /~[^~]+~/g;

// More digits after the count make it a phone number.
const GUEST_COUNT_PATTERN = /\+ ?([1-9])(?![ -]?\d)/;

export function hasLetter(text) {
  return /\p{L}/u.test(text);
}

export function startsInLowerCase(text) {
  return /^\p{Ll}/u.test(text);
}

export function hasLetterOrDigit(text) {
  return /[\p{L}\p{N}]/u.test(text);
}

/** Returns `text` without emoji, chat formatting and the punctuation at its ends. */
export function removeDecoration(text) {
  return TRIMMED_PATTERN.exec(normalizeText(text.replace(DECORATION_PATTERN, ' ')))?.[0] ?? '';
}

/** Returns `text` in at most maxLength code points, cut after a whole word where it has one. */
export function shortenText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const spaceIndex = characters.lastIndexOf(' ', maxLength);
  return normalizeText(characters.slice(0, spaceIndex > 0 ? spaceIndex : maxLength).join(''));
}

function extractName(text) {
  const [textBeforeBracket, bracketText] = text
    .replace(LEADING_NOTE_PATTERN, '')
    .split(OPENING_BRACKET_PATTERN);
  const parts = textBeforeBracket.split(NOTE_SEPARATOR_PATTERN);
  for (const part of parts) {
    const name = removeDecoration(removeGoalkeeperWords(part));
    if (hasLetter(name)) return name;
  }
  // "GK" labels a slot, which is empty unless a name follows, as in "GK (Ana)".
  if (hasOnlyGoalkeeperWords(textBeforeBracket)) {
    const bracketName = extractName(bracketText?.split(/[)\]}）]/)[0] ?? '');
    return hasLetter(bracketName) ? bracketName : '';
  }
  // "Keeper 2" and a phone number stand for a person, while "Keeper 2:" labels an empty slot.
  const name = /[:–—-]$/.test(textBeforeBracket.trim()) ? '' : removeDecoration(parts[0]);
  return hasLetterOrDigit(name) ? name : '';
}

function createGuestName(hostName, guestNumber) {
  const suffix = ` +${guestNumber}`;
  return shortenText(hostName, MAX_PLAYER_NAME_LENGTH - suffix.length) + suffix;
}

/**
 * Returns the entries for one normalized line without its mark, or one table cell: none for an
 * empty slot, otherwise the player and then any guests.
 */
export function parseNameText(sourceText) {
  const isStruck = STRUCK_NAME_PATTERN.test(sourceText);
  const text = isStruck ? sourceText : sourceText.replace(STRUCK_NOTE_PATTERN, ' ');
  const name = extractName(text.replace(GUEST_COUNT_PATTERN, '~'));
  if (name === '') return [];

  const player = {
    name: shortenText(name, MAX_PLAYER_NAME_LENGTH),
    rating: undefined,
    isGoalkeeper: hasGoalkeeperMark(text) || undefined,
    isIncluded: !isStruck && !text.includes('❌'),
    heading: undefined,
    sourceText: truncateText(sourceText, MAX_SOURCE_TEXT_LENGTH),
  };
  const guestCount = Number(GUEST_COUNT_PATTERN.exec(text)?.[1] ?? 0);
  const guests = Array.from({ length: guestCount }, (_, index) => ({
    ...player,
    name: createGuestName(name, index + 1),
    isGoalkeeper: undefined,
  }));
  return [player, ...guests];
}

/** Returns unselected entries for a text that may be a player, title, header or footer. */
export function parseUncertainText(sourceText) {
  return parseNameText(sourceText).map((entry) => ({ ...entry, isIncluded: false }));
}
