import { StyleSheet, View } from 'react-native';
import { COLOR_BY_BALANCE_LABEL, colors, createTintStyle } from '../theme/colors.js';
import { radii } from '../theme/layout.js';
import { AppText } from './AppText.js';

function Badge({ label, color }) {
  return (
    <View style={[styles.badge, createTintStyle(color)]}>
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function RoleBadge({ isGoalkeeper }) {
  return isGoalkeeper ? (
    <Badge label="GK" color={colors.warning} />
  ) : (
    <Badge label="Field" color={colors.textSecondary} />
  );
}

export function BalanceBadge({ label }) {
  return <Badge label={label} color={COLOR_BY_BALANCE_LABEL[label]} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: radii.pill },
  label: { letterSpacing: 0.5 },
});
