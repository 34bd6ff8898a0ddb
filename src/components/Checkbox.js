import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { TouchTarget } from './TouchTarget.js';

/** Wide enough that a near miss does not press the rest of the row. */
export const CHECKBOX_WIDTH = 56;

export function Checkbox({ label, isChecked, isRepeatable, onPress }) {
  return (
    <TouchTarget
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={styles.area}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <View style={styles.tick} />}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  area: {
    width: CHECKBOX_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.control,
    borderWidth: 1.5,
    borderRadius: spacing.sm,
  },
  // Two borders of a rotated view, because Select all would mount an SVG in every row.
  tick: {
    width: 13,
    height: 8,
    marginTop: -3,
    borderColor: colors.onAccent,
    borderLeftWidth: 2.5,
    borderBottomWidth: 2.5,
    borderRadius: 1,
    transform: [{ rotate: '-45deg' }],
  },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
});
