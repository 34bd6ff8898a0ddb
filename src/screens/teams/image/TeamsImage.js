import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/AppText.js';
import { CaptureContext } from '../../../components/CaptureContext.js';
import { NameText } from '../../../components/NameText.js';
import { Column, Row } from '../../../components/Stack.js';
import { Wordmark } from '../../../components/Wordmark.js';
import { createLineups } from '../../../features/setups/lineup.js';
import { colors } from '../../../theme/colors.js';
import { spacing } from '../../../theme/layout.js';
import { formatTeamNames, joinDetails } from '../../shared/format.js';
import { formatGap, formatSizes, hasUnevenSides } from '../../shared/formatBalance.js';
import { BalanceHeadline } from '../board/BalanceHeadline.js';
import { TeamGrid } from '../board/TeamGrid.js';

const REGULAR_WIDTH = 390;
const HEADLINE_WIDTH = 160;

/** Up to four teams of 11. */
const MAX_REGULAR_PLAYER_COUNT = 44;

/** More players make the image wider, because iOS captures a very tall view as a blank image. */
function chooseLayout({ teamCount, players }, view) {
  const isLarge = view === 'pitch' ? teamCount === 4 : players.length > MAX_REGULAR_PLAYER_COUNT;
  return {
    width: isLarge ? 2 * REGULAR_WIDTH : REGULAR_WIDTH,
    isStacked: view === 'pitch' && !isLarge,
  };
}

function describeBalance(balance) {
  if (hasUnevenSides(balance)) return formatSizes(balance);
  const comparison =
    balance.sizeSpread > 0 ? 'compared per player' : `gap ${formatGap(balance.gap)}`;
  return joinDetails(formatSizes(balance), comparison);
}

/** The view that is captured for sharing: opaque, of fixed width, and without controls. */
export function TeamsImage({ ref, setup, view, showsRatings, onLayout }) {
  const { balance, lineups } = createLineups(setup, { isRanked: showsRatings && view === 'list' });
  const { width, isStacked } = chooseLayout(setup, view);
  const contentWidth = width - 2 * spacing.lg;

  return (
    <CaptureContext value={true}>
      <View
        ref={ref}
        aria-hidden
        collapsable={false}
        testID="teams-image"
        onLayout={onLayout}
        style={[styles.image, { width }]}
      >
        <Row>
          <Column fills>
            <NameText
              name={setup.title || formatTeamNames(setup)}
              variant="headingLarge"
              width={contentWidth - HEADLINE_WIDTH}
              maxLineCount={3}
            />
            <Caption>{describeBalance(balance)}</Caption>
          </Column>
          <BalanceHeadline balance={balance} variant="button" />
        </Row>
        <TeamGrid
          lineups={lineups}
          view={view}
          width={contentWidth}
          isStacked={isStacked}
          pitchHeight={Infinity}
          showsRatings={showsRatings}
        />
        <Wordmark isCentered />
      </View>
    </CaptureContext>
  );
}

const styles = StyleSheet.create({
  image: {
    gap: 10,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.screen,
  },
});
