import { StyleSheet } from 'react-native';
import { applyAlpha, colors } from '../theme/colors.js';
import { radii, spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { FadeInView } from './FadeInView.js';
import { TextButton } from './TextButton.js';
import { useAnnouncement } from './useAnnouncement.js';

/** `action` is { label, onPress }. Without one, touches pass through to the content below. */
export function Snackbar({ text, action }) {
  useAnnouncement(text);
  return (
    <FadeInView style={[styles.snackbar, !action && styles.passThrough]}>
      <AppText style={styles.text}>{text}</AppText>
      {action && <TextButton {...action} />}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: colors.raised,
    borderColor: applyAlpha(colors.accent, 0.35),
    borderWidth: 1,
    borderRadius: radii.row,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  passThrough: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: 14 },
});
