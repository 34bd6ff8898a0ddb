import { StyleSheet, View } from 'react-native';
import { CaptureContext } from '../../../components/CaptureContext.js';
import { Column } from '../../../components/Stack.js';
import { Wordmark } from '../../../components/Wordmark.js';
import { createLineups } from '../../../features/setups/lineup.js';
import { colors } from '../../../theme/colors.js';
import { spacing } from '../../../theme/layout.js';
import { BalanceCard } from '../board/BalanceCard.js';
import { TeamGrid } from '../board/TeamGrid.js';
import { ImageBanner } from './ImageBanner.js';

/** Up to four teams of 11. */
const MAX_REGULAR_PLAYER_COUNT = 44;

/** More players make the image wider, because iOS captures a very tall view as a blank image. */
function chooseLayout({ teamCount, players }, view) {
  if (view === 'pitch') {
    return teamCount === 4 ? { columnCount: 2, width: 760 } : { columnCount: 1, width: 390 };
  }
  if (players.length > MAX_REGULAR_PLAYER_COUNT) return { columnCount: teamCount, width: 900 };
  return teamCount === 3 ? { columnCount: 3, width: 570 } : { columnCount: 2, width: 390 };
}

/** The view that is captured for sharing: opaque, of fixed width, and without controls. */
export function TeamsImage({ ref, setup, view, showsRatings, onLayout }) {
  const { balance, lineups } = createLineups(setup, { isRanked: showsRatings });
  const { columnCount, width } = chooseLayout(setup, view);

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
        <ImageBanner setup={setup} />
        <Column gap="md" style={styles.content}>
          <BalanceCard balance={balance} lineups={lineups} />
          <TeamGrid
            lineups={lineups}
            view={view}
            columnCount={columnCount}
            showsRatings={showsRatings}
          />
          <Wordmark isCentered />
        </Column>
      </View>
    </CaptureContext>
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: colors.screen },
  content: { padding: spacing.lg },
});
