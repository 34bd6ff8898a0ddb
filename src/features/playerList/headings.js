import { hasOnlyGoalkeeperWords, listWords } from './vocabulary.js';

const NOTE_START_PATTERN = /[([{（]|(?<=\p{L}[^\p{L}]{0,8}) [–—-] (?=.*\p{L})/u;
const COUNT_PATTERN = /^x?\d+x?$/;
const MAX_QUALIFIED_WORD_COUNT = 3;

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

/** Returns whether a short `heading` has a goalkeeper word among others, as "Goleiros fixos" does. */
export function mentionsGoalkeepers(heading) {
  const words = listHeadingWords(heading);
  return words.length <= MAX_QUALIFIED_WORD_COUNT && words.some(hasOnlyGoalkeeperWords);
}
