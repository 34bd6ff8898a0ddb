import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { Caption } from './AppText.js';
import { ChevronRightIcon } from './icons.js';
import { NameText } from './NameText.js';
import { useScreenSize } from './ScreenSize.js';
import { Column } from './Stack.js';
import { TouchTarget } from './TouchTarget.js';

/** The width of the padding and of the leading and trailing elements, at their widest. */
const TITLE_INSET = 150;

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
  warning,
  accessibleLabel,
  icon: Icon,
  leading,
  trailing,
  variant = 'regular',
  isFirst,
  isBusy = false,
  onPress,
}) {
  const { width } = useScreenSize();
  const { iconColor, textColor } = VARIANTS[variant];
  return (
    <TouchTarget
      aria-label={accessibleLabel ?? title}
      accessibilityHint={[description, warning].filter(Boolean).join('. ')}
      aria-busy={isBusy}
      disabled={variant === 'disabled' || isBusy}
      onPress={onPress}
      style={[styles.row, !isFirst && styles.divided]}
    >
      {Icon ? <Icon color={iconColor} size={21} /> : leading}
      <Column fills>
        <NameText name={title} variant="label" color={textColor} width={width - TITLE_INSET} />
        {description && <Caption>{description}</Caption>}
        {warning && <Caption color={colors.warning}>{warning}</Caption>}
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
