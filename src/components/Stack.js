import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout.js';

/** Sets its children side by side. `gap` is a key of `spacing`. */
export function Row({ gap = 'sm', isSpread, style, ...props }) {
  return <View style={[styles.row, isSpread && styles.spread, gapStyles[gap], style]} {...props} />;
}

/** Sets its children one below the other. With `fills`, it takes the free space of its parent. */
export function Column({ gap, fills, style, ...props }) {
  return <View style={[fills && styles.fills, gapStyles[gap], style]} {...props} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  fills: { flex: 1 },
});
