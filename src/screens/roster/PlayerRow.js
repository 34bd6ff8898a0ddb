import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Avatar } from '../../components/Avatar.js';
import { RoleBadge } from '../../components/Badge.js';
import { Checkbox, CHECKBOX_WIDTH } from '../../components/Checkbox.js';
import { NameText } from '../../components/NameText.js';
import { useScreenSize } from '../../components/ScreenSize.js';
import { createDeleteActionProps, SwipeableRow } from '../../components/SwipeableRow.js';
import { TouchTarget } from '../../components/TouchTarget.js';
import { colors } from '../../theme/colors.js';
import { radii, spacing } from '../../theme/layout.js';
import { formatPlayerLabel, formatRole } from '../shared/format.js';

const AVATAR_SIZE = 32;
const BADGE_WIDTH = 52;
const RATING_WIDTH = 32;

/** The screen's padding, the avatar, the checkbox and the gaps between them. */
const FIXED_WIDTH = 2 * spacing.lg + AVATAR_SIZE + CHECKBOX_WIDTH + 40;

/** From this text scale on, the badge goes below the name. */
const MIN_STACKED_FONT_SCALE = 1.3;

/** The rows together draw one card. With isFiltered, unticking a row removes it. */
export function PlayerRow({
  player,
  isFirst,
  isLast,
  isFiltered,
  showsRatings,
  onEdit,
  onToggle,
  onDelete,
}) {
  const { name, available } = player;
  const { width, fontScale } = useScreenSize();
  const isStacked = fontScale >= MIN_STACKED_FONT_SCALE;
  const markWidth = (isStacked ? 0 : BADGE_WIDTH) + (showsRatings ? RATING_WIDTH : 0);
  const nameWidth = width - FIXED_WIDTH - markWidth * fontScale;
  const color = available ? colors.text : colors.textSecondary;
  const deletePlayer = () => onDelete(player.id);

  return (
    <SwipeableRow entryId={player.id} onDelete={deletePlayer}>
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        <TouchTarget
          aria-label={formatPlayerLabel([name, formatRole(player)], player, showsRatings)}
          accessibilityHint="Edits the player"
          onPress={() => onEdit(player)}
          style={styles.details}
          {...createDeleteActionProps(deletePlayer)}
        >
          <Avatar name={name} size={AVATAR_SIZE} isDimmed={!available} />
          <View style={isStacked ? styles.stackedIdentity : styles.identity}>
            <NameText name={name} variant="label" color={color} width={nameWidth} />
            <RoleBadge isGoalkeeper={player.isGoalkeeper} />
          </View>
          {showsRatings && (
            <AppText variant="figure" color={color} style={styles.rating}>
              {player.rating}
            </AppText>
          )}
        </TouchTarget>
        <Checkbox
          label={`${name} available`}
          isChecked={available}
          isRepeatable={!isFiltered}
          onPress={() => onToggle(player)}
        />
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: 50,
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderBottomColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomColor: colors.cardBorder,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  stackedIdentity: { flex: 1, alignItems: 'flex-start', gap: 2 },
  rating: { minWidth: RATING_WIDTH, flexShrink: 0, fontSize: 22, textAlign: 'right' },
});
