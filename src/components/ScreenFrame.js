import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyAlpha, colors } from '../theme/colors.js';
import { spacing } from '../theme/layout.js';
import { Column } from './Stack.js';

const FOOTER_FADE_COLORS = [applyAlpha(colors.screen, 0), colors.screen];

const OverlayHeightContext = createContext(0);

/** Ends scrolling content, so that its last row can be scrolled clear of the screen's overlay. */
export function ContentEnd() {
  return <View style={{ height: useContext(OverlayHeightContext) + spacing.lg }} />;
}

export function ScreenScrollView({ children }) {
  return (
    <ScrollView>
      <Column gap="md" style={styles.content}>
        {children}
      </Column>
      <ContentEnd />
    </ScrollView>
  );
}

/** The background, safe areas and fixed parts of a screen. `overlay` floats above the footer. */
export function ScreenFrame({ header, footer, overlay, hasTabBar, children }) {
  // The height never shrinks, because that would shift the rows during a touch.
  const [overlayHeight, setOverlayHeight] = useState(0);
  function measureOverlay({ nativeEvent: { layout } }) {
    if (layout.height > overlayHeight) setOverlayHeight(layout.height);
  }
  const insets = useSafeAreaInsets();
  const paddingBottom = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.xs, paddingBottom }]}>
      <LinearGradient colors={[colors.screenTop, colors.screen]} style={styles.gradient} />
      <Column gap="sm" style={styles.header}>
        {header}
      </Column>
      <Column fills>
        <OverlayHeightContext value={overlayHeight}>{children}</OverlayHeightContext>
        {footer && <LinearGradient colors={FOOTER_FADE_COLORS} style={styles.footerFade} />}
        <Column gap="sm" onLayout={measureOverlay} style={styles.overlay}>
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
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg },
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
