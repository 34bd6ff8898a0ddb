import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, createTintStyle } from '../theme/colors.js';
import { radii, spacing } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { TrashIcon } from './icons.js';
import { Row } from './Stack.js';
import { useTapGuard } from './tapGuard.js';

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

function Swipeable({ swipeableRef, hasOpenedRef, onOpenRef }) {
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeletePanel}
      onSwipeableWillOpen={() => (hasOpenedRef.current = true)}
      onSwipeableOpen={() => onOpenRef.current()}
    >
      <Content />
    </ReanimatedSwipeable>
  );
}

/**
 * Calls onDelete once the row has been swiped out to the left, and slides back if that returns
 * false. ReanimatedSwipeable rebuilds its gestures on every render, so `children` reach it by
 * context and onDelete by a ref. React Compiler then never renders Swipeable again.
 */
export function SwipeableRow({ entryId, onDelete, children }) {
  const { activateGuard } = useTapGuard();
  const swipeableRef = useRef(null);
  const hasOpenedRef = useRef(false);
  const onOpenRef = useRef(null);
  const entryIdRef = useRef(entryId);

  useLayoutEffect(() => {
    onOpenRef.current = () => {
      activateGuard();
      if (!onDelete()) swipeableRef.current.close();
    };
    // The list recycles a row for another entry, which must not inherit its swipe.
    if (hasOpenedRef.current && entryIdRef.current !== entryId) {
      hasOpenedRef.current = false;
      swipeableRef.current.reset();
      // reset() leaves the open row's tap gesture enabled, and close() disables it.
      swipeableRef.current.close();
    }
    entryIdRef.current = entryId;
  });

  return (
    <ContentContext value={children}>
      <Swipeable swipeableRef={swipeableRef} hasOpenedRef={hasOpenedRef} onOpenRef={onOpenRef} />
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
