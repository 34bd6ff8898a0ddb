import { useEffect, useState } from 'react';
import { useSheet } from '../../components/sheet/useSheet.js';
import { useTapGuard } from '../../components/tapGuard.js';
import { useActions } from '../../store/StoreContext.js';
import { MessageContext, OverlayContext } from './OverlayContext.js';
import { catchRefusal } from './ruleMessages.js';

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 6000;

/** Adds to useSheet's controller attemptAction(action), which shows a refusal inside the sheet. */
function SheetHost({ Sheet, props, onClosed }) {
  const controller = useSheet(onClosed);
  const [errorMessage, setErrorMessage] = useState(null);
  const clearError = () => setErrorMessage(null);

  function attemptAction(action) {
    clearError();
    return catchRefusal(action, setErrorMessage);
  }
  return <Sheet sheet={{ ...controller, errorMessage, clearError, attemptAction }} {...props} />;
}

/** Holds one screen's message and open sheet. useOverlays describes the controls. */
export function OverlayProvider({ children }) {
  const { flushWrites } = useActions();
  const { activateGuard } = useTapGuard();
  const [message, setMessage] = useState(null);
  const [sheetState, setSheetState] = useState({ id: 0, request: null });

  useEffect(() => {
    if (!message) return undefined;
    const delay = message.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timeout = setTimeout(() => setMessage(null), delay);
    return () => clearTimeout(timeout);
  }, [message]);

  // A new id mounts a new sheet, also when it follows another in the same render.
  const setSheet = (request) => setSheetState(({ id }) => ({ id: id + 1, request }));
  const showMessage = (text, action) => setMessage(text ? { text, action } : null);

  async function showSavedMessage(text) {
    if (await flushWrites()) showMessage(text);
  }

  function openSheet(Sheet, props) {
    activateGuard();
    setMessage(null);
    setSheet({ Sheet, props });
  }

  const attemptAction = (action) => catchRefusal(action, showMessage);

  return (
    <OverlayContext value={{ showMessage, showSavedMessage, openSheet, attemptAction }}>
      <MessageContext value={message}>{children}</MessageContext>
      {sheetState.request && (
        <SheetHost key={sheetState.id} {...sheetState.request} onClosed={() => setSheet(null)} />
      )}
    </OverlayContext>
  );
}

/** A navigator's screenLayout. */
export function renderWithOverlays({ children }) {
  return <OverlayProvider>{children}</OverlayProvider>;
}
