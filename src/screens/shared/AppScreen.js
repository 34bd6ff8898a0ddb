import { useIsFocused } from '@react-navigation/native';
import { ScreenFrame } from '../../components/ScreenFrame.js';
import { Snackbar } from '../../components/Snackbar.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { StorageNotices } from './StorageNotices.js';

/** Screens stay mounted behind the one in front; without this, each would announce the same text. */
function WhenFocused({ children }) {
  return useIsFocused() ? children : null;
}

function DeletionSnackbar() {
  const pendingDeletion = useAppState((state) => state.pendingDeletion);
  const { undoDeletion } = useActions();
  if (!pendingDeletion) return null;

  const { key, entry } = pendingDeletion;
  return (
    <Snackbar
      key={entry.id}
      text={key === 'players' ? `${entry.name} deleted` : 'Setup deleted'}
      action={{ label: 'Undo', onPress: undoDeletion }}
    />
  );
}

/** A ScreenFrame with the storage notices, the Undo for a deletion, and useSnackbar's `message`. */
export function AppScreen({ header, message, ...frameProps }) {
  return (
    <ScreenFrame
      header={
        <>
          {header}
          <WhenFocused>
            <StorageNotices />
          </WhenFocused>
        </>
      }
      overlay={
        <WhenFocused>
          {message && <Snackbar key={message.text} {...message} />}
          <DeletionSnackbar />
        </WhenFocused>
      }
      {...frameProps}
    />
  );
}
