import { useEffect, useState } from 'react';

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 6000;

/** Returns a screen's current message, and showMessage(text, action). No text clears it. */
export function useSnackbar() {
  const [message, setMessage] = useState(null);

  useEffect(() => {
    if (!message) return undefined;
    const delay = message.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timeout = setTimeout(() => setMessage(null), delay);
    return () => clearTimeout(timeout);
  }, [message]);

  const showMessage = (text, action) => setMessage(text ? { text, action } : null);
  return [message, showMessage];
}
