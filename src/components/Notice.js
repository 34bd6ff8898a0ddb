import { StyleSheet } from 'react-native';
import { colors, createTintStyle } from '../theme/colors.js';
import { radii, spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { BadgeCheckIcon, CircleAlertIcon, InfoIcon, TriangleAlertIcon } from './icons.js';
import { Column, Row } from './Stack.js';
import { TextButton } from './TextButton.js';
import { useAnnouncement } from './useAnnouncement.js';

const TONES = {
  info: { color: colors.accent, Icon: InfoIcon },
  success: { color: colors.success, Icon: BadgeCheckIcon },
  warning: { color: colors.warning, Icon: TriangleAlertIcon },
  error: { color: colors.danger, Icon: CircleAlertIcon },
};

/** `actions` is [{ label, onPress }]. One action stands beside the text, several stand below it. */
export function Notice({ tone = 'warning', title, message, actions = [] }) {
  const { color, Icon } = TONES[tone];
  const isOutcome = tone === 'error' || tone === 'success';
  useAnnouncement(isOutcome ? [title, message].filter(Boolean).join('. ') : null);
  const buttons = actions.map((action) => <TextButton key={action.label} {...action} />);

  return (
    <Column style={[styles.notice, createTintStyle(color)]}>
      <Row gap="md">
        <Icon color={color} size={19} />
        <Column fills style={styles.text}>
          {title && <AppText variant="labelSmall">{title}</AppText>}
          {message && <AppText variant="caption">{message}</AppText>}
        </Column>
        {buttons.length === 1 && buttons}
      </Row>
      {buttons.length > 1 && (
        <Row gap="lg" style={styles.actions}>
          {buttons}
        </Row>
      )}
    </Column>
  );
}

/** Renders nothing while `message` is empty. */
export function ErrorNotice({ message }) {
  return message ? <Notice tone="error" message={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  text: { paddingVertical: spacing.md },
  actions: { flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: -spacing.md },
});
