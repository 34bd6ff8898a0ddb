import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { TouchTarget } from './TouchTarget.js';

export function TextButton({ label, accessibleLabel, icon: Icon, isBusy = false, onPress }) {
  return (
    <TouchTarget
      aria-label={accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy && <ActivityIndicator color={colors.accent} />}
      {Icon && !isBusy && <Icon color={colors.accent} size={18} />}
      <AppText variant="labelSmall" color={colors.accent}>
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
