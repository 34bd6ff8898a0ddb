import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/AppText.js';
import { BalanceBadge } from '../../components/Badge.js';
import { cardSurface } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { TrashIcon } from '../../components/icons.js';
import { NameText } from '../../components/NameText.js';
import { useScreenSize } from '../../components/ScreenSize.js';
import { Column, Row } from '../../components/Stack.js';
import { createDeleteActionProps, SwipeableRow } from '../../components/SwipeableRow.js';
import { TouchTarget } from '../../components/TouchTarget.js';
import { summarizeTeams } from '../../features/setups/lineup.js';
import { getSaveTime } from '../../features/setups/savedSetups.js';
import { radii, sizes, spacing } from '../../theme/layout.js';
import { calculateGrid, CardGrid } from '../shared/CardGrid.js';
import { formatCount, formatDate, formatSetupTitle, joinDetails } from '../shared/format.js';
import {
  formatHeadline,
  formatSizes,
  formatVerdict,
  hasUnevenSides,
} from '../shared/formatBalance.js';
import { TeamBand, useBandLayout } from '../shared/TeamBand.js';

/** The screen's padding, and the card's padding and border. */
const CONTENT_INSET = 2 * (spacing.lg + spacing.md + 1);

function TeamBands({ summaries, width }) {
  const { isNarrow } = useScreenSize();
  const { columnCount, cardWidth } = calculateGrid(summaries.length, width, isNarrow);
  const layout = useBandLayout(summaries, { width: cardWidth, isSideBySide: columnCount > 1 });
  const bands = summaries.map((team) => (
    <TeamBand key={team.index} team={team} layout={layout} style={styles.band} />
  ));
  return <CardGrid cards={bands} columnCount={columnCount} />;
}

/** showsTime adds the time of day to the date. */
export function SavedSetupCard({ setup, showsTime, onOpen, onDelete }) {
  const width = useScreenSize().width - CONTENT_INSET;
  const { balance, summaries } = summarizeTeams(setup);
  const title = formatSetupTitle(setup, { showsTime });
  const details = joinDetails(
    setup.title && formatDate(getSaveTime(setup), { showsTime }),
    hasUnevenSides(balance) ? formatSizes(balance) : setup.format,
    formatCount(setup.players.length, 'player'),
  );
  const deleteSetup = () => onDelete(setup.id);

  return (
    <SwipeableRow entryId={setup.id} onDelete={deleteSetup}>
      <View style={cardSurface}>
        <TouchTarget
          aria-label={`${title}, ${details}, ${formatVerdict(balance)}`}
          accessibilityHint="Opens the teams"
          onPress={() => onOpen(setup)}
          style={styles.content}
          {...createDeleteActionProps(deleteSetup)}
        >
          <Column style={styles.heading}>
            <Row style={styles.titleRow}>
              <NameText name={title} variant="label" width={width - sizes.touchTarget} />
              <BalanceBadge label={formatHeadline(balance)} />
            </Row>
            <Caption>{details}</Caption>
          </Column>
          <TeamBands summaries={summaries} width={width} />
        </TouchTarget>
        <View style={styles.deleteButton}>
          <IconButton
            label={`Delete ${title}`}
            icon={TrashIcon}
            variant="subtle"
            onPress={deleteSetup}
          />
        </View>
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: spacing.md },
  heading: { gap: 2, paddingRight: sizes.touchTarget - spacing.sm },
  titleRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  band: { flex: 1, borderWidth: 1, borderRadius: radii.input },
  deleteButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
