import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyAlpha, colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { Column } from './Stack.js';

const FOOTER_FADE_COLORS = [applyAlpha(colors.screen, 0), colors.screen];

/** The content padding for a screen's scroll view or list. */
export const screenContentStyle = {
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.lg,
};

export function ScreenScrollView({ children }) {
  return <ScrollView contentContainerStyle={screenContentStyle}>{children}</ScrollView>;
}

/** The background, safe areas and fixed parts of a screen. `overlay` floats above the footer. */
export function ScreenFrame({ header, footer, overlay, hasTabBar, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.xs, paddingBottom }]}>
      <LinearGradient colors={[colors.screenTop, colors.screen]} style={styles.gradient} />
      <Column gap="sm" style={styles.header}>
        {header}
      </Column>
      <Column fills>
        {children}
        {footer && <LinearGradient colors={FOOTER_FADE_COLORS} style={styles.footerFade} />}
        <Column gap="sm" style={styles.overlay}>
          {overlay}
        </Column>
      </Column>
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 320 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footerFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
