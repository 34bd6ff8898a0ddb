import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);
export const MessageContext = createContext(null);

/**
 * Returns the screen's snackbar and sheet controls:
 * - showMessage(text, action): shows a snackbar; `action` is { label, onPress }, and null clears it
 * - showSavedMessage(text): shows a snackbar once the pending writes have succeeded
 * - openSheet(Sheet, props): mounts Sheet with these props and its controller as `sheet`
 * - attemptAction(action): runs a store action, shows a refusal, and returns whether it was accepted
 */
export function useOverlays() {
  return useContext(OverlayContext);
}
