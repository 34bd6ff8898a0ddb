import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

// FlashList would otherwise keep the first visible row in place when a search changes the rows.
const FREE_POSITION = { disabled: true };

const getEntryId = (entry) => String(entry.id);

const ListRefContext = createContext(null);

/** FlashList throws on a layout event that arrives after the data has shrunk below `index`. */
function Cell({ index, onLayout, ...props }) {
  const listRef = useContext(ListRefContext);
  const handleLayout = (event) => listRef.current?.getLayout(index) && onLayout(event);
  return <View onLayout={handleLayout} {...props} />;
}

/**
 * The app's long list. It reuses rows for other entries, which need an `id`, and returns to its top
 * when scrollResetKey changes. FlashList mutates its layout while rendering, so `data` must not
 * change in a transition or a deferred render.
 */
export function RecyclingList({ scrollResetKey, ...props }) {
  const listRef = useRef(null);
  const resetKeyRef = useRef(scrollResetKey);

  useLayoutEffect(() => {
    if (resetKeyRef.current !== scrollResetKey)
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    resetKeyRef.current = scrollResetKey;
  }, [scrollResetKey]);

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        keyExtractor={getEntryId}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        {...props}
      />
    </ListRefContext>
  );
}
