import { normalizeText } from '../features/text.js';

const LETTER_PATTERN = /[\p{L}\p{N}]/u;

// A national flag, or one character with its marks, skin tone, flag tags and joined emoji.
const SYMBOL_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\u200d.|[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}])*/u;

/** Returns the first letters of the first and last word, or the first symbol of a name with none. */
export function extractInitials(storedName) {
  const name = normalizeText(storedName);
  const letters = name.split(' ').flatMap((word) => LETTER_PATTERN.exec(word) ?? []);
  if (letters.length === 0) return SYMBOL_PATTERN.exec(name)?.[0] ?? '?';
  return (letters.length === 1 ? letters[0] : letters[0] + letters.at(-1)).toUpperCase();
}
