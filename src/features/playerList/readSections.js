import { isGoalkeeperHeading, listHeadingWords } from './headings.js';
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
  sections.forEach((section, index) => {
    if (index === 0 && isEmojiTitle(section, sections)) return;
    const words = listHeadingWords(section.heading);
    if (isGoalkeeperHeading(section.heading)) words.forEach((word) => earlierWords.add(word));
    else if (!words.some((word) => earlierWords.has(word))) return;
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
