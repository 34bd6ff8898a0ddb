import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors } from '../theme/colors.js';
import { durations, radii, spacing } from '../theme/layout.js';
import { AppText, Caption } from './AppText.js';
import { Column } from './Stack.js';
import { TouchTarget } from './TouchTarget.js';
import { useMotionDuration } from './useMotionDuration.js';

const THUMB_TRAVEL = 20;

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, description, value, onChange }) {
  const thumbMotion = {
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useMotionDuration(durations.short),
  };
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
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbMotion]} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { width: 50, padding: 3, backgroundColor: colors.inputBorder, borderRadius: radii.pill },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, backgroundColor: colors.text, borderRadius: radii.pill },
});
