import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Avatar } from '../../components/Avatar.js';
import { RoleBadge } from '../../components/Badge.js';
import { cardSurface } from '../../components/Card.js';
import { CheckIcon } from '../../components/icons.js';
import { Column } from '../../components/Stack.js';
import { createDeleteActionProps, SwipeableRow } from '../../components/SwipeableRow.js';
import { TouchTarget } from '../../components/TouchTarget.js';
import { MAX_RATING } from '../../features/limits.js';
import { colors } from '../../theme/colors.js';
import { radii, spacing } from '../../theme/layout.js';
import { formatRole } from '../shared/format.js';

function RatingMeter({ rating, isDimmed }) {
  const width = `${(rating / MAX_RATING) * 100}%`;
  return (
    <View style={styles.meter}>
      <AppText variant="figure">{rating}</AppText>
      <View style={styles.meterTrack}>
        <View style={[styles.meterFill, isDimmed && styles.dimmedFill, { width }]} />
      </View>
    </View>
  );
}

export function PlayerRow({ player, onEdit, onToggle, onDelete }) {
  const { name, rating, available } = player;
  const deletePlayer = () => onDelete(player.id);

  return (
    <SwipeableRow onDelete={deletePlayer}>
      <View style={styles.row}>
        <TouchTarget
          aria-label={`${name}, ${formatRole(player)}, rating ${rating}`}
          accessibilityHint="Edits the player"
          onPress={() => onEdit(player)}
          style={styles.details}
          {...createDeleteActionProps(deletePlayer)}
        >
          <Avatar name={name} isDimmed={!available} />
          <Column fills gap="xs" style={styles.identity}>
            <AppText
              variant="label"
              color={available ? colors.text : colors.textSecondary}
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </AppText>
            <RoleBadge isGoalkeeper={player.isGoalkeeper} />
          </Column>
          <RatingMeter rating={rating} isDimmed={!available} />
        </TouchTarget>
        <TouchTarget
          role="checkbox"
          aria-label={`${name} available`}
          aria-checked={available}
          onPress={() => onToggle(player)}
          style={styles.checkboxArea}
        >
          <View style={[styles.checkbox, available && styles.checkedBox]}>
            {available && <CheckIcon color={colors.onAccent} size={18} strokeWidth={3} />}
          </View>
        </TouchTarget>
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { ...cardSurface, flexDirection: 'row', borderRadius: radii.row },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 9,
    paddingLeft: spacing.md,
  },
  identity: { alignItems: 'flex-start' },
  name: { alignSelf: 'stretch' },
  meter: { minWidth: 44, alignItems: 'flex-end' },
  meterTrack: { width: 44, backgroundColor: colors.inputBorder, borderRadius: radii.pill },
  meterFill: { height: 3, backgroundColor: colors.accent, borderRadius: radii.pill },
  dimmedFill: { backgroundColor: colors.control },
  // Wide enough that a near miss does not open the editor.
  checkboxArea: { width: 62, alignItems: 'center', justifyContent: 'center' },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.control,
    borderWidth: 1.5,
    borderRadius: spacing.sm,
  },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
});
