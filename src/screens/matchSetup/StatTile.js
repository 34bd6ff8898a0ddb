import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/layout.js';

export function StatTile({ label, value }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} fills style={styles.tile}>
      <AppText variant="figure" style={styles.value}>
        {value}
      </AppText>
      <AppText variant="overline" color={colors.accent} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.sm + 2 },
  value: { fontSize: 28, lineHeight: 34 },
});
