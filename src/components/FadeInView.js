import { useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, spacing } from '../theme/layout.js';
import { useMotionDuration } from './useMotionDuration.js';

/** Fades in when it mounts, and again whenever replayKey changes. */
export function FadeInView({ replayKey, style, ...props }) {
  const duration = useMotionDuration(durations.medium);
  const progress = useSharedValue(duration > 0 ? 0 : 1);

  useLayoutEffect(() => {
    if (duration === 0) return;
    progress.set(0);
    progress.set(withTiming(1, { duration }));
  }, [replayKey, duration, progress]);

  const motionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));
  return <Animated.View style={[style, motionStyle]} {...props} />;
}
