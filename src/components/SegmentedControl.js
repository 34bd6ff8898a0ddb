import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors } from '../theme/colors.js';
import { radii, sizes, spacing } from '../theme/layout.js';
import { AppText, Caption, Overline } from './AppText.js';
import { Column, Row } from './Stack.js';
import { TouchTarget } from './TouchTarget.js';

function Segment({ option, isSelected, onPress }) {
  const { label, icon: Icon } = option;
  const color = isSelected ? colors.text : colors.textSecondary;
  return (
    <TouchTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <Row style={[styles.tile, isSelected && styles.selectedTile]}>
        {Icon && <Icon color={color} size={18} />}
        <AppText variant="labelSmall" color={color}>
          {label}
        </AppText>
      </Row>
    </TouchTarget>
  );
}

/** `options` is [{ value, label, icon }]. */
export function SegmentedControl({ label, hint, options, value, onChange }) {
  return (
    <Column gap="sm">
      <Overline>{label}</Overline>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => (
          <Segment
            key={option.label}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {hint && <Caption>{hint}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 2,
    backgroundColor: colors.input,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  segment: { flexGrow: 1, minHeight: sizes.input, paddingHorizontal: 1, paddingVertical: 3 },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderColor: 'transparent',
    borderWidth: 1,
    borderRadius: radii.row - 3,
  },
  selectedTile: {
    backgroundColor: applyAlpha(colors.accent, 0.14),
    borderColor: applyAlpha(colors.accent, 0.6),
  },
});
