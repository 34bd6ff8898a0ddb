import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/layout.js';

/** The base of every control: at least 44 points each way, and dimmed while pressed. */
export function TouchTarget({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
