import { FlashList } from '@shopify/flash-list';

// FlashList would otherwise keep the first visible row in place when a search changes the rows.
const FREE_POSITION = { disabled: true };

const getEntryId = (entry) => String(entry.id);

/** The app's long list. It reuses rows for other entries, which need an `id`. */
export function RecyclingList(props) {
  return (
    <FlashList
      keyExtractor={getEntryId}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
