import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii, spacing } from '../theme/layout.js';
import { Column } from './Stack.js';

export const cardSurface = {
  backgroundColor: colors.card,
  borderColor: colors.cardBorder,
  borderWidth: 1,
  borderRadius: radii.card,
};

/** `padding` is 'regular', 'sides' for rows that pad themselves, or 'none' for edge to edge. */
export function Card({ padding = 'regular', style, ...props }) {
  return <Column style={[cardSurface, styles[padding], style]} {...props} />;
}

const styles = StyleSheet.create({
  regular: { padding: spacing.lg },
  sides: { paddingHorizontal: spacing.lg },
  none: { overflow: 'hidden' },
});
