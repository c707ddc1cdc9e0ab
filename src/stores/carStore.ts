import { createStore, type StoreApi } from 'zustand/vanilla';

export interface CarState {
  isConnected: boolean;
  /** Set on the phone; lasts for one car connection. */
  isPassenger: boolean;
}

export function createCarStore(): StoreApi<CarState> {
  return createStore<CarState>(() => ({ isConnected: false, isPassenger: false }));
}
