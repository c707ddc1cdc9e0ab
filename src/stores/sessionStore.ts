import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from '../types/api';

export interface SessionState {
  /** `null` for a guest. */
  user: User | null;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({ user: null }));
}
