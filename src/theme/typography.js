import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Rajdhani_700Bold } from '@expo-google-fonts/rajdhani/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_FILES = { Cinzel_700Bold, Inter_400Regular, Inter_600SemiBold, Rajdhani_700Bold };

// Rajdhani lacks Cyrillic, Greek and Vietnamese, so text that users type is always set in Inter.
export const fonts = {
  display: 'Rajdhani_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  wordmark: 'Cinzel_700Bold',
};

/** Reading text follows the system text size up to 200%. Display text and fixed headers stop earlier. */
export const MAX_FONT_SCALE = 2;
export const MAX_DISPLAY_FONT_SCALE = 1.3;

function defineVariant(fontFamily, fontSize, lineHeight, style) {
  return { fontFamily, fontSize, lineHeight, ...style };
}

export const UPPER_CASE_VARIANTS = ['screenTitle', 'title', 'button', 'buttonSmall', 'overline'];

export const textStyles = StyleSheet.create({
  screenTitle: defineVariant(fonts.display, 32, 38, { letterSpacing: 1.5 }),
  title: defineVariant(fonts.display, 22, 28, { letterSpacing: 1.2 }),
  button: defineVariant(fonts.display, 18, 22, { letterSpacing: 1.4 }),
  buttonSmall: defineVariant(fonts.display, 16, 20, { letterSpacing: 0.7 }),
  figureLarge: defineVariant(fonts.display, 36, 42),
  figure: defineVariant(fonts.display, 24, 30),
  figureSmall: defineVariant(fonts.display, 18, 22),
  wordmark: defineVariant(fonts.wordmark, 19, 26, { letterSpacing: 1 }),
  wordmarkLarge: defineVariant(fonts.wordmark, 28, 36, { letterSpacing: 1 }),

  headingLarge: defineVariant(fonts.semibold, 22, 28),
  heading: defineVariant(fonts.semibold, 18, 24),
  teamName: defineVariant(fonts.semibold, 16, 20),
  label: defineVariant(fonts.semibold, 15, 20),
  labelSmall: defineVariant(fonts.semibold, 14, 19),
  playerName: defineVariant(fonts.regular, 15, 18),
  body: defineVariant(fonts.regular, 14, 19),
  caption: defineVariant(fonts.regular, 13, 18),
  overline: defineVariant(fonts.semibold, 12, 16, { letterSpacing: 1.4 }),
  detail: defineVariant(fonts.semibold, 12, 16),
  tag: defineVariant(fonts.semibold, 11, 14),
});

export function getMaxFontScale(variant) {
  const isDisplay = [fonts.display, fonts.wordmark].includes(textStyles[variant].fontFamily);
  return isDisplay ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE;
}
