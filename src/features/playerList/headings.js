import { hasOnlyGoalkeeperWords, listWords } from './vocabulary.js';

const NOTE_START_PATTERN = /[([{（]|(?<=\p{L}[^\p{L}]{0,8}) [–—-] (?=.*\p{L})/u;
const COUNT_PATTERN = /^x?\d+x?$/;

/** Returns the folded words of `heading` without its count and note. */
export function listHeadingWords(heading) {
  const [label] = heading.split(NOTE_START_PATTERN);
  return listWords(label).filter((word) => !COUNT_PATTERN.test(word));
}

/** A title that only mentions goalkeepers, such as "Need a keeper!", is not their heading. */
export function isGoalkeeperHeading(heading) {
  const words = listHeadingWords(heading);
  if (words.length > 0) return hasOnlyGoalkeeperWords(words.join(' '));
  return heading.split(NOTE_START_PATTERN)[0].includes('🧤');
}
