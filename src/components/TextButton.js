import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { TouchTarget } from './TouchTarget.js';

export function TextButton({
  label,
  accessibleLabel = label,
  icon: Icon,
  color = colors.accent,
  onPress,
}) {
  return (
    <TouchTarget aria-label={accessibleLabel} onPress={() => onPress()} style={styles.button}>
      {Icon && <Icon color={color} size={18} />}
      <AppText variant="labelSmall" color={color}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
});
