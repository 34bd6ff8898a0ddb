import { StyleSheet } from 'react-native';
import { colors, createTintStyle } from '../theme/colors.js';
import { radii, sizes } from '../theme/layout.js';
import { TouchTarget } from './TouchTarget.js';

const VARIANTS = {
  plain: { color: colors.text },
  subtle: { color: colors.textSecondary },
  accent: { color: colors.accent },
  tinted: { color: colors.accent, style: createTintStyle(colors.accent) },
  disabled: { color: colors.control, style: { backgroundColor: colors.disabled } },
};

export function IconButton({
  label,
  icon: Icon,
  variant = 'tinted',
  size = sizes.touchTarget,
  isDisabled = false,
  isRepeatable,
  onPress,
}) {
  const { color, style } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, style, { width: size, height: size }]}
    >
      <Icon color={color} size={variant === 'plain' ? 26 : 21} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.row },
});
