import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { RoleBadge } from '../../../components/Badge.js';
import { HandIcon, LockIcon } from '../../../components/icons.js';
import { NameText } from '../../../components/NameText.js';
import { useFontScale } from '../../../components/ScreenSize.js';
import { colors } from '../../../theme/colors.js';
import { sizes, spacing } from '../../../theme/layout.js';
import { textStyles } from '../../../theme/typography.js';
import { splitIntoRows } from '../../shared/CardGrid.js';
import { PlayerTarget } from './PlayerTarget.js';

const MIN_COLUMN_WIDTH = 160;
const BADGE_WIDTH = 38;
const ICON_WIDTH = 20;
const RATING_WIDTH = 28;

function PlayerCell({ player, lineup, width, showsRatings, isHighlighted, onPress }) {
  const fontScale = useFontScale();
  const isInGoal = player === lineup.goalkeeper;
  // Locks and spare goalkeepers matter for editing, so the image leaves both out.
  const showsLock = Boolean(onPress) && player.isLocked;
  const showsSpare = Boolean(onPress) && player.isGoalkeeper && !isInGoal;
  const markWidth =
    (isInGoal ? BADGE_WIDTH * fontScale : 0) +
    (showsRatings ? RATING_WIDTH * fontScale : 0) +
    [showsLock, showsSpare].filter(Boolean).length * ICON_WIDTH;

  return (
    <PlayerTarget
      player={player}
      lineup={lineup}
      showsRatings={showsRatings}
      onPress={onPress}
      style={[styles.cell, isHighlighted && styles.highlighted]}
    >
      <NameText
        name={player.name}
        variant="playerName"
        width={width - 2 * spacing.md - markWidth}
        style={styles.name}
      />
      {showsLock && <LockIcon color={colors.accent} size={15} />}
      {showsSpare && <HandIcon color={colors.control} size={15} />}
      {isInGoal && <RoleBadge isGoalkeeper />}
      {showsRatings && (
        <AppText variant="figureSmall" color={colors.textSecondary} style={styles.rating}>
          {player.rating}
        </AppText>
      )}
    </PlayerTarget>
  );
}

/** A team's players, goalkeeper first, in as many columns as fit `width`. */
export function TeamList({ lineup, width, showsRatings, highlightedIds, onPlayerPress }) {
  const fontScale = useFontScale();
  const columnCount = Math.max(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 1);
  const players = [lineup.goalkeeper, ...lineup.fieldPlayers].filter(Boolean);
  // Every row has room for two lines, so that rows align across cards.
  const textHeight = 2 * textStyles.playerName.lineHeight * fontScale + spacing.xs;
  const height = onPlayerPress ? Math.max(textHeight, sizes.touchTarget) : textHeight;

  // Keys by position let a shuffle update the rows instead of mounting them again.
  return splitIntoRows(players, columnCount).map((rowPlayers, rowIndex) => (
    <View key={rowIndex} style={[styles.row, { height }]}>
      {rowPlayers.map((player, index) => (
        <PlayerCell
          key={index}
          player={player}
          lineup={lineup}
          width={width / columnCount}
          showsRatings={showsRatings}
          isHighlighted={highlightedIds?.includes(player.id)}
          onPress={onPlayerPress}
        />
      ))}
      {rowPlayers.length < columnCount && (
        <View style={[styles.cell, { flex: columnCount - rowPlayers.length }]} />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  // The negative margin hides the first cell's left divider under the card's edge.
  row: { flexDirection: 'row', marginLeft: -1 },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.md - 1,
    borderColor: colors.divider,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
  highlighted: { backgroundColor: colors.highlight },
  name: { flex: 1 },
  rating: { flexShrink: 0 },
});
