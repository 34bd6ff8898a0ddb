import { createContext, useContext } from 'react';

/** Holds the object that the entry point hands to App. docs/architecture.md lists its members. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
