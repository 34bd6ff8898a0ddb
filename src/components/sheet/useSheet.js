import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { durations } from '../../theme/layout.js';
import { useMotionDuration } from '../useMotionDuration.js';

/**
 * Returns the controller of a BottomSheet, which is open from the moment it mounts.
 * close(afterCloseCallback) slides it out, calls onClosed, which unmounts it, and then the
 * callback. iOS drops a share sheet, picker or Modal that is presented any earlier.
 */
export function useSheet(onClosed) {
  const [phase, setPhase] = useState('open'); // then 'closing', then 'hidden'
  const afterCloseCallbackRef = useRef(null);
  const duration = useMotionDuration(durations.medium);

  // KeyboardAvoidingView learns of a keyboard only when it opens, so none may be open already.
  // A layout effect runs before onShow, which may focus a field of the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  function finishClosing() {
    onClosed();
    afterCloseCallbackRef.current?.();
  }

  // Android has no onDismiss, and removes the Modal's window when the Modal unmounts.
  const hideModal = useEffectEvent(() =>
    Platform.OS === 'android' ? finishClosing() : setPhase('hidden'),
  );

  useEffect(() => {
    if (phase !== 'closing') return undefined;
    const timeout = setTimeout(() => hideModal(), duration);
    return () => clearTimeout(timeout);
  }, [phase, duration]);

  function close(afterCloseCallback) {
    if (phase !== 'open') return;
    afterCloseCallbackRef.current = afterCloseCallback;
    Keyboard.dismiss();
    setPhase('closing');
  }

  return { phase, duration, close, finishClosing };
}
