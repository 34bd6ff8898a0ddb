import { StyleSheet, View } from 'react-native';
import { colors, createTintStyle } from '../theme/colors.js';
import { radii } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { extractInitials } from './extractInitials.js';

export function Avatar({ name, isDimmed, size = 40 }) {
  const color = isDimmed ? colors.textSecondary : colors.accent;
  return (
    <View
      aria-hidden
      style={[styles.circle, createTintStyle(color), { width: size, height: size }]}
    >
      <AppText variant={size < 40 ? 'detail' : 'labelSmall'} color={color} allowFontScaling={false}>
        {extractInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
