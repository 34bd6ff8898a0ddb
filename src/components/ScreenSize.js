import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/typography.js';
import { CaptureContext } from './CaptureContext.js';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;

const ScreenSizeContext = createContext(null);

/** Subscribes to the window once, where useWindowDimensions would do so in every row and name. */
export function ScreenSizeProvider({ children }) {
  const { width, height, fontScale } = useWindowDimensions();
  const screenSize = {
    width,
    height,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
  return <ScreenSizeContext value={screenSize}>{children}</ScreenSizeContext>;
}

/** isNarrow and isShort say that the screen, for its text size, is below the regular layout's. */
export function useScreenSize() {
  return useContext(ScreenSizeContext);
}

/** Returns the factor by which reading text is scaled, which is 1 in a captured view. */
export function useFontScale() {
  const { fontScale } = useScreenSize();
  return useContext(CaptureContext) ? 1 : fontScale;
}
