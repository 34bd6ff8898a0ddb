import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { ScreenFrame } from '../../components/ScreenFrame.js';
import { Snackbar } from '../../components/Snackbar.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { formatCount, formatSetupTitle, joinWithAnd } from './format.js';
import { MessageContext, useOverlays } from './OverlayContext.js';
import { StorageNotices } from './StorageNotices.js';

const MAX_NAMED_COUNT = 3;

/** Screens stay mounted behind the one in front; without this, each would announce the same text. */
function WhenFocused({ children }) {
  return useIsFocused() ? children : null;
}

function describeDeletion({ players, setups }) {
  const names = [
    ...players.map(({ name }) => name),
    ...setups.map((setup) => formatSetupTitle(setup)),
  ];
  const counts = [
    players.length > 0 && formatCount(players.length, 'player'),
    setups.length > 0 && formatCount(setups.length, 'setup'),
  ];
  return `${joinWithAnd(names.length <= MAX_NAMED_COUNT ? names : counts.filter(Boolean))} deleted`;
}

function Snackbars() {
  const message = useContext(MessageContext);
  const pendingDeletion = useAppState((state) => state.pendingDeletion);
  const { undoDeletion } = useActions();
  const { attemptAction } = useOverlays();
  const action = { label: 'Undo', onPress: () => attemptAction(undoDeletion) };

  return (
    <>
      <Snackbar message={message} />
      <Snackbar message={pendingDeletion && { text: describeDeletion(pendingDeletion), action }} />
    </>
  );
}

/** A ScreenFrame with the storage notices, the screen's message and the Undo for a deletion. */
export function AppScreen({ header, ...frameProps }) {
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
          <Snackbars />
        </WhenFocused>
      }
      {...frameProps}
    />
  );
}
