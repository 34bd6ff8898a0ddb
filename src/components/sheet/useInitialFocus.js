import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const MIN_ANDROID_DELAY_MS = 100;

/**
 * Returns the Modal's onShow, which focuses the field of inputRef, if any. Android's Modal window
 * is not focusable at first, and a field asks for the keyboard only once, so Android waits.
 */
export function useInitialFocus(inputRef, { phase, duration }) {
  const timeoutRef = useRef(null);
  useEffect(() => () => clearTimeout(timeoutRef.current), [phase]);

  return function handleShow() {
    const delay = Platform.OS === 'android' ? Math.max(duration, MIN_ANDROID_DELAY_MS) : 0;
    timeoutRef.current = setTimeout(() => inputRef?.current?.focus(), delay);
  };
}
