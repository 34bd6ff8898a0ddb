import { useRef } from 'react';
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

/** Calls onDelete once the row has been swiped out to the left. */
export function SwipeableRow({ onDelete, children }) {
  const swipeableRef = useRef(null);

  function handleOpen() {
    // The row stays mounted when the deletion is refused.
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeletePanel}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </ReanimatedSwipeable>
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
