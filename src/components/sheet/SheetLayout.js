import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../IconButton.js';
import { ChevronLeftIcon, XIcon } from '../icons.js';
import { ErrorNotice } from '../Notice.js';
import { Column, Row } from '../Stack.js';

export const SHEET_PADDING = 20;

/**
 * `title` is text or an element. Only `children` scroll, so the keyboard never hides the footer.
 * keepsEndInView is for a focused field at the end, which the keyboard would push out of sight.
 * With hasOwnList, `children` are a list that scrolls by itself.
 */
export function SheetLayout({
  title,
  footer,
  errorMessage,
  keepsEndInView,
  hasOwnList,
  onBack,
  onClose,
  children,
}) {
  const scrollViewRef = useRef(null);
  const handleResize = () => keepsEndInView && scrollViewRef.current?.scrollToEnd();

  return (
    <>
      <Row gap="xs" style={[styles.header, onBack && styles.withBackButton]}>
        {onBack && (
          <IconButton label="Back" icon={ChevronLeftIcon} variant="plain" onPress={onBack} />
        )}
        <Column fills>
          {typeof title === 'string' ? (
            <AppText variant="title" role="heading">
              {title}
            </AppText>
          ) : (
            title
          )}
        </Column>
        <IconButton label="Close" icon={XIcon} variant="subtle" onPress={onClose} />
      </Row>
      {hasOwnList ? (
        <Column fills>{children}</Column>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          onLayout={handleResize}
          onContentSizeChange={handleResize}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {(footer || errorMessage) && (
        <Column gap="sm" style={styles.footer}>
          <ErrorNotice message={errorMessage} />
          {footer}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: 14,
    paddingBottom: spacing.xs,
    paddingLeft: SHEET_PADDING,
    paddingRight: spacing.sm,
  },
  withBackButton: { paddingLeft: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: SHEET_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { paddingHorizontal: SHEET_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
