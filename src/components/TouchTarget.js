import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/layout.js';
import { useTapGuard } from './tapGuard.js';

/**
 * The base of every control: at least 44 points each way, dimmed while pressed, and ignoring the
 * second tap of a double tap. An isRepeatable control obeys the tap guard but does not activate it;
 * checkboxes, radios and switches are repeatable by default.
 */
export function TouchTarget({ role = 'button', isRepeatable, onPress, style, ...props }) {
  const { getState, activateGuard } = useTapGuard();

  function handlePress() {
    if (getState().isActive) return;
    if (!(isRepeatable ?? role !== 'button')) activateGuard();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
