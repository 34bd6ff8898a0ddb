import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { applyAlpha, colors, createTintStyle } from '../theme/colors.js';
import { radii, sizes, spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { TouchTarget } from './TouchTarget.js';

const VARIANTS = {
  primary: {
    color: colors.onAccent,
    style: { boxShadow: `0 4px 18px ${applyAlpha(colors.accent, 0.3)}` },
  },
  secondary: { color: colors.accent, style: createTintStyle(colors.accent) },
  destructive: { color: colors.danger, style: createTintStyle(colors.danger) },
  disabled: { color: colors.textSecondary, style: { backgroundColor: colors.disabled } },
};

/** `flex` shares a row with other buttons: the label is smaller, and hidden while isBusy. */
export function ActionButton({
  label,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  flex,
  isDisabled = false,
  isBusy = false,
  isRepeatable,
  onPress,
}) {
  const { color, style } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, style, { flex }]}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient
          colors={[colors.accent, colors.accentEnd]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={styles.gradient}
        />
      )}
      {isBusy && <ActivityIndicator color={color} />}
      {Icon && !isBusy && <Icon color={color} size={20} style={styles.icon} />}
      {!(isBusy && flex) && (
        <AppText variant={flex ? 'buttonSmall' : 'button'} color={color} isCentered>
          {label}
        </AppText>
      )}
      {TrailingIcon && !isDisabled && <TrailingIcon color={color} size={20} style={styles.icon} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.row },
  icon: { position: 'relative', flexShrink: 0 },
});
