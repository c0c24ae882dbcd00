import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/Services';
import type { AppState, StateStore } from '../state/StateStore';

export const StateStoreContext = createContext<StateStore | null>(null);

export function useStateStore(): StateStore {
  const store = use(StateStoreContext);
  if (store === null) {
    throw new Error('useStateStore requires a StateStoreContext');
  }
  return store;
}

/** Wrap a `selector` that builds an array or object in zustand's `useShallow`. */
export function useAppState<Selection>(
  selector: (state: AppState) => Selection,
): Selection {
  return useStore(useStateStore(), selector);
}

export function useServices(): Services {
  return useStateStore().services;
}
