import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { AppText, Caption } from './AppText.js';
import { ChevronRightIcon } from './icons.js';
import { Column } from './Stack.js';
import { TouchTarget } from './TouchTarget.js';

const VARIANTS = {
  regular: { iconColor: colors.accent, textColor: colors.text },
  destructive: { iconColor: colors.danger, textColor: colors.danger },
  disabled: { iconColor: colors.control, textColor: colors.textSecondary },
};

export function Chevron() {
  return <ChevronRightIcon color={colors.textSecondary} size={18} />;
}

/** One action in a list. It starts with `icon` or a `leading` element, and has a divider unless isFirst. */
export function MenuRow({
  title,
  description,
  accessibleLabel = title,
  icon: Icon,
  leading,
  trailing,
  variant = 'regular',
  isFirst,
  isBusy = false,
  onPress,
}) {
  const { iconColor, textColor } = VARIANTS[variant];
  return (
    <TouchTarget
      aria-label={accessibleLabel}
      accessibilityHint={description}
      aria-busy={isBusy}
      disabled={variant === 'disabled' || isBusy}
      onPress={() => onPress()}
      style={[styles.row, !isFirst && styles.divided]}
    >
      {Icon ? <Icon color={iconColor} size={21} /> : leading}
      <Column fills>
        <AppText variant="label" color={textColor}>
          {title}
        </AppText>
        {description && <Caption>{description}</Caption>}
      </Column>
      {trailing}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  divided: { borderTopColor: colors.divider, borderTopWidth: 1 },
});
