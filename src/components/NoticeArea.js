import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/layout.js';
import { useScreenSize } from './ScreenSize.js';

const MAX_HEIGHT_SHARE = 0.31;

/** Holds notices in a fixed part of a screen. They scroll rather than hide the screen's content. */
export function NoticeArea({ children }) {
  const maxHeight = useScreenSize().height * MAX_HEIGHT_SHARE;
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      style={[styles.area, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0 },
  content: { gap: spacing.sm },
});
