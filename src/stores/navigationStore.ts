import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Guidance, RoutePreview } from '../types/navigation';

export interface NavigationState {
  preview: RoutePreview | null;
  guidance: Guidance | null;
}

export function createNavigationStore(): StoreApi<NavigationState> {
  return createStore<NavigationState>(() => ({ preview: null, guidance: null }));
}
