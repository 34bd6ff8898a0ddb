import { useContext } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CaptureContext } from './CaptureContext.js';

/** Returns `duration`, or 0 under Reduce Motion and in a captured view. */
export function useMotionDuration(duration) {
  const isCaptured = useContext(CaptureContext);
  return useReducedMotion() || isCaptured ? 0 : duration;
}
