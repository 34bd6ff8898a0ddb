import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';

/**
 * A large figure between small texts. They are siblings because iOS takes a paragraph's line height
 * from its first character, and clips a larger nested text.
 */
export function LabelledFigure({
  label,
  value,
  suffix,
  color,
  labelColor,
  labelVariant = 'caption',
}) {
  const renderLabel = (text) =>
    text && (
      <AppText variant={labelVariant} color={labelColor ?? colors.textSecondary}>
        {text}
      </AppText>
    );
  return (
    <View
      accessible
      aria-label={[label, value, suffix].filter(Boolean).join(' ')}
      style={styles.row}
    >
      {renderLabel(label)}
      <AppText variant="figure" color={color}>
        {value}
      </AppText>
      {renderLabel(suffix)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
