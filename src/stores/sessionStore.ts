import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from '../types/api';

export type SessionUser = Pick<User, 'id' | 'nickname' | 'email'>;

export interface SessionState {
  /** `null` for a guest. */
  user: SessionUser | null;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({ user: null }));
}
