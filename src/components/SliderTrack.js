import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '../theme/colors.js';
import { sizes } from '../theme/layout.js';
import { useTapGuard } from './tapGuard.js';

const THUMB_INSET = 14;
const MIN_DRAG_DISTANCE = 6;

/**
 * The native slider in a 44-point area. The slider takes the touches on itself, but Android's is
 * about 18 points high, so this view takes the rest: a tap, or a drag that starts sideways.
 */
export function SliderTrack({ value, range: { min, max, step }, onChange, onRelease }) {
  const isGuarded = useStore(useTapGuard(), (state) => state.isActive);
  const widthRef = useRef(0);
  const touchRef = useRef(null);

  function startTouch({ nativeEvent: { pageX, locationX } }) {
    touchRef.current = { startX: pageX, trackX: pageX - locationX + THUMB_INSET, isDrag: false };
  }

  function calculateValue(pageX) {
    const fraction = (pageX - touchRef.current.trackX) / (widthRef.current - 2 * THUMB_INSET);
    const stepCount = Math.round((Math.min(Math.max(fraction, 0), 1) * (max - min)) / step);
    return min + stepCount * step;
  }

  function moveTouch({ nativeEvent: { pageX } }) {
    const { startX, isDrag } = touchRef.current;
    touchRef.current.isDrag = isDrag || Math.abs(pageX - startX) >= MIN_DRAG_DISTANCE;
    if (touchRef.current.isDrag) onChange(calculateValue(pageX));
  }

  function endTouch({ nativeEvent: { pageX } }) {
    onChange(calculateValue(pageX));
    onRelease?.(calculateValue(pageX));
  }

  return (
    <View
      aria-hidden
      testID="slider-area"
      onLayout={({ nativeEvent }) => (widthRef.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderRelease={endTouch}
      style={isGuarded && styles.inert}
    >
      <Slider
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
  inert: { pointerEvents: 'none' },
});
