import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, createTintStyle } from '../theme/colors.js';
import { radii, spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { Column } from './Stack.js';

export function IconEmblem({ icon: Icon, color = colors.accent }) {
  return (
    <View style={[styles.emblem, createTintStyle(color)]}>
      <Icon color={color} size={30} strokeWidth={1.6} />
    </View>
  );
}

/** `children` are the actions. isTopAligned keeps them above an open keyboard. */
export function EmptyState({ illustration, title, message, isTopAligned, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !isTopAligned && styles.centered]}
    >
      {illustration}
      <Column gap="sm" style={styles.block}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </Column>
      <Column gap="md" style={styles.block}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  centered: { justifyContent: 'center' },
  block: { width: '100%', maxWidth: 310 },
  emblem: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
