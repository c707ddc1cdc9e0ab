import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DriveAlert, SectionProgress } from '../types/alerts';
import type { Coordinates } from '../types/geo';

export interface DriveState {
  /** `interrupted`: updates are registered, but fixes have stopped arriving. */
  trackingStatus: 'stopped' | 'active' | 'paused' | 'interrupted';
  /** The last accepted position, or the estimated one in a tunnel. */
  position: Coordinates | null;
  courseDeg: number | null;
  /** Smoothed and rounded. `null` when the fix is missing, inaccurate or stale. */
  speedKmh: number | null;
  limitKmh: number | null;
  isOverspeed: boolean;
  /** Nearest first. */
  alerts: readonly DriveAlert[];
  section: SectionProgress | null;
  /** The road event that the car passed most recently. */
  passedEvent: { eventId: string; passedAtMs: number } | null;
}

export function createDriveStore(): StoreApi<DriveState> {
  return createStore<DriveState>(() => ({
    trackingStatus: 'stopped',
    position: null,
    courseDeg: null,
    speedKmh: null,
    limitKmh: null,
    isOverspeed: false,
    alerts: [],
    section: null,
    passedEvent: null,
  }));
}
