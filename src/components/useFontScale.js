import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/typography.js';
import { CaptureContext } from './CaptureContext.js';

/** Returns the factor by which reading text is scaled, which is 1 in a captured view. */
export function useFontScale() {
  const { fontScale } = useWindowDimensions();
  return useContext(CaptureContext) ? 1 : Math.min(fontScale, MAX_FONT_SCALE);
}
