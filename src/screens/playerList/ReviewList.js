import { FlatList, StyleSheet } from 'react-native';
import { Overline } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { SHEET_PADDING } from '../../components/sheet/SheetLayout.js';
import { Column } from '../../components/Stack.js';
import { MAX_RATING, MIN_RATING } from '../../features/limits.js';
import { isNewPlayer, needsChoice } from '../../features/playerList/reviewRows.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/layout.js';
import { ReviewRow } from './ReviewRow.js';

const CHOICE_TITLE = 'Which one?';
const NEW_TITLE = 'New players';
const ROSTER_TITLE = 'In your roster';

const MESSAGE_BY_RATING_PROBLEM = {
  severalColumns:
    'No ratings were taken, because several columns could be the rating. Paste just one of them with the names.',
  outOfRange: `No ratings were taken, because the numbers are not all from ${MIN_RATING} to ${MAX_RATING}.`,
};

function getSectionTitle(row) {
  if (row.heading) return `Under “${row.heading}”`;
  if (needsChoice(row)) return CHOICE_TITLE;
  return isNewPlayer(row) ? NEW_TITLE : ROSTER_TITLE;
}

/** Returns each section's { id, title } followed by its rows, with the unresolved rows first. */
function listItems(rows) {
  const rowsByTitle = new Map([CHOICE_TITLE, NEW_TITLE, ROSTER_TITLE].map((title) => [title, []]));
  for (const row of rows) {
    const title = getSectionTitle(row);
    if (!rowsByTitle.has(title)) rowsByTitle.set(title, []);
    rowsByTitle.get(title).push(row);
  }
  return [...rowsByTitle].flatMap(([title, sectionRows]) =>
    sectionRows.length > 0 ? [{ id: title, title }, ...sectionRows] : [],
  );
}

export function ReviewList({
  review: { rows, ratingProblem },
  roster,
  isCovered,
  onChoose,
  onChange,
}) {
  const playerById = new Map(roster.map((player) => [player.id, player]));

  const renderItem = ({ item }) =>
    item.title ? (
      <Overline
        role="heading"
        color={item.title === CHOICE_TITLE ? colors.warning : colors.textSecondary}
        style={styles.title}
      >
        {item.title}
      </Overline>
    ) : (
      <ReviewRow row={item} playerById={playerById} onChoose={onChoose} onChange={onChange} />
    );

  return (
    <Column fills aria-hidden={isCovered}>
      <FlatList
        strictMode
        data={listItems(rows)}
        renderItem={renderItem}
        ListHeaderComponent={
          ratingProblem && <Notice tone="info" message={MESSAGE_BY_RATING_PROBLEM[ratingProblem]} />
        }
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SHEET_PADDING, paddingBottom: spacing.sm },
  title: { paddingTop: spacing.md, paddingBottom: 6 },
});
