import { useContext } from 'react';
import { fonts, textStyles } from '../theme/typography.js';
import { AppText } from './AppText.js';
import { CaptureContext } from './CaptureContext.js';
import { fitName } from './fitName.js';
import { useFontScale } from './ScreenSize.js';

const MIN_SHOWN_FONT_SIZE = 11;

/** An image can be zoomed but not tapped, so its names shrink as far as needed. */
const MIN_CAPTURED_FONT_SIZE = 2;

/** Returns fitName for a text variant, at the present text scale. */
export function useNameFitter() {
  const fontScale = useFontScale();
  const isCaptured = useContext(CaptureContext);
  return (name, variant, width, maxLineCount) =>
    fitName(name, {
      width: width / fontScale,
      maxLineCount,
      fontSize: textStyles[variant].fontSize,
      minFontSize: isCaptured ? MIN_CAPTURED_FONT_SIZE : MIN_SHOWN_FONT_SIZE,
      isBold: textStyles[variant].fontFamily === fonts.semibold,
    });
}

/** A name that wraps between words and never inside one. `width` is the available width. */
export function NameText({ name, variant, width, maxLineCount = 2, style, ...props }) {
  const isCaptured = useContext(CaptureContext);
  const fitToWidth = useNameFitter();
  const { text, fontSize } = fitToWidth(name, variant, width, maxLineCount);
  return (
    <AppText
      variant={variant}
      numberOfLines={isCaptured ? undefined : maxLineCount}
      style={[{ fontSize }, style]}
      {...props}
    >
      {text}
    </AppText>
  );
}
