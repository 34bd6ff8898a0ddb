import { parseNameText, removeDecoration, shortenText } from './parseNameText.js';
import { hasGoalkeeperMark, listWords } from './vocabulary.js';

const MAX_HEADING_LENGTH = 60;
const MAX_GOALKEEPER_HEADING_WORD_COUNT = 3;

/** A title that only mentions goalkeepers, such as "Friday (2 keepers needed)", is not theirs. */
function isGoalkeeperHeading(heading) {
  const [label] = heading.split(/[(:]/);
  return hasGoalkeeperMark(label) && listWords(label).length <= MAX_GOALKEEPER_HEADING_WORD_COUNT;
}

/**
 * Returns the entries of `sections`. The first section for goalkeepers and the first other one
 * play; the entries of the rest are unselected and carry their heading.
 */
export function readSections(sections) {
  const goalkeeperSections = new Set(
    sections.filter(({ heading }) => isGoalkeeperHeading(heading)),
  );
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
    return section.nameTexts
      .flatMap(parseNameText)
      .map((entry) => ({ ...entry, ...sectionFields }));
  });
}
