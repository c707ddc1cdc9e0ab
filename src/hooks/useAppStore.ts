import { useStore } from 'zustand';

import type { StoreStates } from '../stores';
import { useServices } from './useServices';

/** Re-renders when the result of `selector` changes, so `selector` must not build a new object. */
export function useAppStore<Name extends keyof StoreStates, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const store = useServices().stores[name];
  return useStore(store, (state) => selector(state as StoreStates[Name]));
}
