const LETTER_PATTERN = /[\p{L}\p{N}]/u;

/** Returns the first letters of the first and last word, or the first symbol of a name with none. */
export function extractInitials(name) {
  const letters = name.split(' ').flatMap((word) => LETTER_PATTERN.exec(word) ?? []);
  if (letters.length === 0) return Array.from(name)[0];
  return (letters.length === 1 ? letters[0] : letters[0] + letters.at(-1)).toUpperCase();
}
