import { StyleSheet } from 'react-native';
import { spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { ChevronLeftIcon } from './icons.js';
import { Column, Row } from './Stack.js';

/**
 * A tab's large title, or with onBack a stack screen's smaller one. `title` is text or an element,
 * and `children` are the actions.
 */
export function ScreenHeader({ title, subtitle, onBack, children }) {
  return (
    <Row gap="xs" style={onBack && styles.withBackButton}>
      {onBack && (
        <IconButton label="Back" icon={ChevronLeftIcon} variant="plain" onPress={onBack} />
      )}
      <Column fills>
        {typeof title === 'string' ? (
          <AppText variant={onBack ? 'title' : 'screenTitle'} role="heading">
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  withBackButton: { minHeight: 50, marginLeft: -spacing.md },
});
