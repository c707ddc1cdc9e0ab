import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Destination } from '../types/navigation';

export interface DestinationState {
  home: Destination | null;
  work: Destination | null;
  /** Newest first. */
  recents: Destination[];
}

export function createDestinationStore(): StoreApi<DestinationState> {
  return createStore<DestinationState>(() => ({ home: null, work: null, recents: [] }));
}
