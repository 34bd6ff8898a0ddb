import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

/** Returns the selected part of the state, and renders again only when that part changes. */
export function useAppState(selector) {
  return useStore(useContext(StoreContext), selector);
}

export function useActions() {
  return useContext(StoreContext).actions;
}
