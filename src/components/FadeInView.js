import Animated from 'react-native-reanimated';
import { durations, spacing } from '../theme/layout.js';
import { useMotionDuration } from './useMotionDuration.js';

const FADE_IN = {
  from: { opacity: 0, transform: [{ translateY: spacing.sm }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

/** Fades in when it mounts, and again whenever its key changes. */
export function FadeInView({ style, ...props }) {
  const animationDuration = useMotionDuration(durations.medium);
  const animation = animationDuration > 0 && { animationName: FADE_IN, animationDuration };
  return <Animated.View style={[style, animation]} {...props} />;
}
