import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { applyAlpha, colors } from '../theme/colors.js';
import { durations, radii, spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { useScreenSize } from './ScreenSize.js';
import { TAP_GUARD_MS } from './tapGuard.js';
import { TextButton } from './TextButton.js';
import { useAnnouncement } from './useAnnouncement.js';
import { useMotionDuration } from './useMotionDuration.js';

// The resting style is the visible one, because an animation can be dropped in the background.
const FADE_IN = { from: { opacity: 0, transform: [{ translateY: spacing.sm }] } };

/** With less than this beside the action, the action goes below the text. */
const MIN_TEXT_WIDTH = 110;

function Bar({ text, action }) {
  useAnnouncement(text);
  const { fontScale } = useScreenSize();
  const animationDuration = useMotionDuration(durations.medium);
  return (
    <Animated.View style={[styles.bar, { animationName: FADE_IN, animationDuration }]}>
      <AppText style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{text}</AppText>
      {action && <TextButton {...action} />}
    </Animated.View>
  );
}

/**
 * Shows `message`, which is null or { text, action: { label, onPress } }. Touches pass through one
 * without an action. One with an action keeps its area for TAP_GUARD_MS after it goes, so that a
 * late tap does not reach the control below.
 */
export function Snackbar({ message }) {
  const [guardedMessage, setGuardedMessage] = useState(null);
  if (message && guardedMessage?.text !== message.text) setGuardedMessage(message);
  const isExpired = !message && guardedMessage !== null;

  useEffect(() => {
    if (!isExpired) return undefined;
    const timeout = setTimeout(() => setGuardedMessage(null), TAP_GUARD_MS);
    return () => clearTimeout(timeout);
  }, [isExpired]);

  const shownMessage = message ?? guardedMessage;
  if (!shownMessage) return null;
  return (
    <View
      collapsable={false}
      testID="snackbar-area"
      style={!shownMessage.action && styles.passThrough}
    >
      <View aria-hidden={isExpired} style={isExpired && styles.expired}>
        <Bar key={shownMessage.text} {...shownMessage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: colors.raised,
    borderColor: applyAlpha(colors.accent, 0.35),
    borderWidth: 1,
    borderRadius: radii.row,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  passThrough: { pointerEvents: 'none' },
  expired: { opacity: 0, pointerEvents: 'none' },
  text: { flexGrow: 1, paddingVertical: 14 },
});
