import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Camera } from '../types/api';

export interface CameraState {
  /** The cameras of every tile in memory. The array is replaced only when a tile changes. */
  cameras: readonly Camera[];
  /** State of the car's tile. `missing`: it is not cached and its download has failed. */
  coverage: 'loading' | 'current' | 'outdated' | 'missing';
}

export function createCameraStore(): StoreApi<CameraState> {
  return createStore<CameraState>(() => ({ cameras: [], coverage: 'loading' }));
}
