import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export function createVisibilityStore(): StoreApi<boolean> {
  return createStore<boolean>(() => true);
}

/** Whether the enclosing screen is in view. It is a store, so that covering a screen renders nothing. */
export const ScreenVisibilityContext = createContext(createVisibilityStore());
