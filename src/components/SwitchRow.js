import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { AppText, Caption } from './AppText.js';
import { Column } from './Stack.js';
import { TouchTarget } from './TouchTarget.js';

const TRACK_COLORS = { false: colors.inputBorder, true: colors.accent };

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, description, value, onChange }) {
  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fills>
        <AppText variant="label">{label}</AppText>
        <Caption>{description}</Caption>
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={TRACK_COLORS}
          thumbColor={colors.text}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  indicator: { pointerEvents: 'none' },
});
