import { isGoalkeeperHeading, listHeadingWords, mentionsGoalkeepers } from './headings.js';
import {
  parseNameText,
  parseUncertainText,
  removeDecoration,
  shortenText,
} from './parseNameText.js';

const MAX_HEADING_LENGTH = 60;
const OTHER_EMOJI_PATTERN = /(?!🧤)\p{Extended_Pictographic}/u;

/** Emoji above the first section are a title, unless they are all gloves and a section follows. */
function isEmojiTitle({ heading }, sections) {
  return (
    listHeadingWords(heading).length === 0 &&
    (sections.length === 1 || OTHER_EMOJI_PATTERN.test(heading))
  );
}

/** Includes a heading that repeats a word of an earlier one: "Keepers", then "Reserve keepers". */
function findGoalkeeperSections(sections) {
  const goalkeeperSections = new Set();
  const earlierWords = new Set();
  const largestCount = Math.max(...sections.map(({ nameTexts }) => nameTexts.length));
  sections.forEach((section, index) => {
    if (index === 0 && isEmojiTitle(section, sections)) return;
    const words = listHeadingWords(section.heading);
    // A title can mention goalkeepers too, but the section below a title is the largest.
    const isQualified =
      mentionsGoalkeepers(section.heading) && section.nameTexts.length < largestCount;
    const isOwnHeading = isGoalkeeperHeading(section.heading);
    if (isOwnHeading) words.forEach((word) => earlierWords.add(word));
    if (isOwnHeading || isQualified || words.some((word) => earlierWords.has(word)))
      goalkeeperSections.add(section);
  });
  return goalkeeperSections;
}

/**
 * Returns the entries of `sections`. The first section for goalkeepers and the first other one
 * play; the entries of the rest are unselected and carry their heading.
 */
export function readSections(sections) {
  const goalkeeperSections = findGoalkeeperSections(sections);
  const playingSections = [
    sections.find((section) => goalkeeperSections.has(section)),
    sections.find((section) => !goalkeeperSections.has(section) && !section.isTitle),
  ];

  return sections.flatMap((section) => {
    const heading = shortenText(removeDecoration(section.heading), MAX_HEADING_LENGTH) || undefined;
    const sectionFields = {
      ...(goalkeeperSections.has(section) && { isGoalkeeper: true }),
      ...(!playingSections.includes(section) && { isIncluded: false, heading }),
    };
    const entries = section.nameTexts
      .flatMap(parseNameText)
      .map((entry) => ({ ...entry, ...sectionFields }));
    return [...entries, ...(section.uncertainTexts ?? []).flatMap(parseUncertainText)];
  });
}
