import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../theme/colors.js';
import { getMaxFontScale, textStyles } from '../theme/typography.js';
import { CaptureContext } from './CaptureContext.js';

export function AppText({ variant = 'body', color = colors.text, isCentered, style, ...props }) {
  const isCaptured = useContext(CaptureContext);
  return (
    <Text
      allowFontScaling={!isCaptured}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.text, isCentered && styles.centered, textStyles[variant], { color }, style]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <AppText variant="caption" color={colors.textSecondary} {...props} />;
}

export function Overline(props) {
  return <AppText variant="overline" color={colors.textSecondary} {...props} />;
}

const styles = StyleSheet.create({
  // An explicit side keeps a right-to-left name in line with the rows around it.
  text: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  centered: { textAlign: 'center' },
});
