import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, createTintStyle } from '../theme/colors.js';
import { radii, spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { TrashIcon } from './icons.js';
import { Row } from './Stack.js';

const DELETE_DISTANCE = 96;
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Returns the props that give a row's main control the screen-reader equivalent of the swipe. */
export function createDeleteActionProps(onDelete) {
  return {
    accessibilityActions: DELETE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(),
  };
}

function renderDeletePanel() {
  return (
    <Row aria-hidden style={styles.panel}>
      <AppText variant="buttonSmall" color={colors.danger}>
        Delete
      </AppText>
      <TrashIcon color={colors.danger} size={20} />
    </Row>
  );
}

const ContentContext = createContext(null);

function Content() {
  return useContext(ContentContext);
}

function Swipeable({ onDelete }) {
  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeletePanel}
      onSwipeableOpen={() => onDelete()}
    >
      <Content />
    </ReanimatedSwipeable>
  );
}

/**
 * Calls onDelete once the row has been swiped out to the left. A list must key the row by its
 * entry, never by position, because the list can shift before the swipe settles.
 * ReanimatedSwipeable rebuilds its gestures on every render, so `children` bypass it by context.
 */
export function SwipeableRow({ onDelete, children }) {
  return (
    <ContentContext value={children}>
      <Swipeable onDelete={onDelete} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...createTintStyle(colors.danger),
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
  },
});
