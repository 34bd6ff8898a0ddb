import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { CheckIcon } from './icons.js';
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
        {isChecked && <CheckIcon color={colors.onAccent} size={18} strokeWidth={3} />}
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
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
});
