import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { durations } from '../../theme/layout.js';
import { useMotionDuration } from '../useMotionDuration.js';

/**
 * Returns the controller of a BottomSheet, which is open from the moment it mounts.
 * close(followUp) slides it out, calls onClosed, which unmounts it, and then followUp. iOS drops a
 * share sheet, picker or Modal presented before the previous Modal is gone, so those are followUps.
 */
export function useSheet(onClosed) {
  const [phase, setPhase] = useState('open'); // then 'closing', then 'hidden'
  const followUpRef = useRef(null);
  const duration = useMotionDuration(durations.medium);

  // KeyboardAvoidingView learns of a keyboard only when it opens, so none may be open already.
  // A layout effect runs before onShow, which may focus a field of the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  function finishClosing() {
    onClosed();
    followUpRef.current?.();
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

  function close(followUp) {
    if (phase !== 'open') return;
    followUpRef.current = followUp;
    Keyboard.dismiss();
    setPhase('closing');
  }

  return { phase, duration, close, finishClosing };
}
