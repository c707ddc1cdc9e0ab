import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RoadEvent } from '../types/api';

export interface NearbyEvent extends RoadEvent {
  /** Whether the report is still in the write queue. */
  isPending: boolean;
  isOwn: boolean;
}

export interface EventState {
  /** Unexpired active events with queued writes applied, without those of hidden drivers. */
  events: readonly NearbyEvent[];
  /** `offline`: `events` is the last snapshot. */
  status: 'loading' | 'live' | 'offline';
}

export function createEventStore(): StoreApi<EventState> {
  return createStore<EventState>(() => ({ events: [], status: 'loading' }));
}
