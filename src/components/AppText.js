import { Children, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../theme/colors.js';
import { getMaxFontScale, textStyles, UPPER_CASE_VARIANTS } from '../theme/typography.js';
import { CaptureContext } from './CaptureContext.js';

/** Android's textTransform follows the device's locale, which gives "SETTİNGS" in Turkish. */
function convertToUpperCase(children) {
  return Children.map(children, (child) =>
    typeof child === 'string' ? child.toUpperCase() : child,
  );
}

export function AppText({ variant = 'body', color, isCentered, style, children, ...props }) {
  const isCaptured = useContext(CaptureContext);
  return (
    <Text
      allowFontScaling={!isCaptured}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        isCentered && styles.centered,
        textStyles[variant],
        { color: color ?? colors.text },
        style,
      ]}
      {...props}
    >
      {UPPER_CASE_VARIANTS.includes(variant) ? convertToUpperCase(children) : children}
    </Text>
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
  text: { flexShrink: 1, textAlign: 'left' },
  centered: { textAlign: 'center' },
});
