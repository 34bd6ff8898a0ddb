import { createContext, useContext } from 'react';
import { createStore } from 'zustand/vanilla';

export const TAP_GUARD_MS = 400;

/**
 * Returns a zustand store of { isActive }, with activateGuard(). It is active for TAP_GUARD_MS
 * after the layout changes under a touch, and controls ignore presses during that time.
 */
export function createTapGuard() {
  const store = createStore(() => ({ isActive: false }));
  let timeout;

  function activateGuard() {
    store.setState({ isActive: true });
    clearTimeout(timeout);
    timeout = setTimeout(() => store.setState({ isActive: false }), TAP_GUARD_MS);
  }
  return { ...store, activateGuard };
}

export const TapGuardContext = createContext(null);

export function useTapGuard() {
  return useContext(TapGuardContext);
}
