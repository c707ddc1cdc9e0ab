import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EventType, RoadEvent } from '../types/api';
import type { EventFeedback } from '../types/events';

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
  /** The server's clock minus the phone's. Event times are on the server's clock. */
  clockOffsetMs: number;
  /** By event id, with queued writes applied. */
  feedback: ReadonlyMap<string, EventFeedback>;
  /** Maps a report's id to the id of the existing event that it merged into. */
  mergedEventIds: ReadonlyMap<string, string>;
  /** Events whose deletion is still in the write queue. */
  pendingDeletionIds: ReadonlySet<string>;
  pendingWriteCount: number;
  /** The latest report that the server refused, with the translated cause. */
  refusedReport: { type: EventType; message: string } | null;
}

export function createEventStore(): StoreApi<EventState> {
  return createStore<EventState>(() => ({
    events: [],
    status: 'loading',
    clockOffsetMs: 0,
    feedback: new Map(),
    mergedEventIds: new Map(),
    pendingDeletionIds: new Set(),
    pendingWriteCount: 0,
    refusedReport: null,
  }));
}
