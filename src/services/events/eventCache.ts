import { createStore } from 'zustand/vanilla';

import type { RoadEvent } from '../../types/api';
import type { Unsubscribe } from '../../types/common';
import type { EventDetail, EventFeedback } from '../../types/events';

/** A tombstone is kept for this many cache versions, since an older response may be in flight. */
const TOMBSTONE_LIFETIME_VERSIONS = 1_000;

interface CacheEntry {
  /** `null` is a tombstone, which keeps an older copy from restoring a removed event. */
  event: RoadEvent | null;
  revision: number;
  /** The cache's `version` when the entry last changed. */
  version: number;
}

export interface CachedFeedback extends EventFeedback {
  eventId: string;
  userId: string;
  revision: number;
}

/** The events received from the server. Of two copies of an event, the higher revision wins. */
export interface EventCache {
  getEvents: () => RoadEvent[];
  getFeedback: () => CachedFeedback[];
  isRemoved: (eventId: string) => boolean;
  /** Grows with every change. */
  getVersion: () => number;
  subscribe: (listener: () => void) => Unsubscribe;
  upsertEvent: (event: RoadEvent) => void;
  /** Applies a response that also holds the vote and reaction of `userId`. */
  applyDetail: (detail: EventDetail, userId: string | undefined) => void;
  /** Without `revision`, the tombstone covers the cached revision. */
  removeEvent: (eventId: string, revision?: number) => void;
  /** Applies a fetch that began at `startVersion`. Entries that changed since then are kept. */
  replaceEvents: (events: readonly RoadEvent[], startVersion: number) => void;
  restoreSnapshot: (events: readonly RoadEvent[], feedback: readonly CachedFeedback[]) => void;
}

export function createEventCache(): EventCache {
  const entries = new Map<string, CacheEntry>();
  const feedbackByEventId = new Map<string, CachedFeedback>();
  const version = createStore(() => 0);

  function publishChange(): void {
    version.setState((current) => current + 1);
  }

  function putEntry(eventId: string, revision: number, event: RoadEvent | null): void {
    const cached = entries.get(eventId);
    if (!cached || revision > cached.revision || (revision === cached.revision && cached.event)) {
      entries.set(eventId, { event, revision, version: version.getState() + 1 });
    }
  }

  function putEvent(event: RoadEvent): void {
    putEntry(event.id, event.revision, event.state === 'active' ? event : null);
  }

  function putFeedback(feedback: CachedFeedback): void {
    if (feedback.revision >= (feedbackByEventId.get(feedback.eventId)?.revision ?? 0)) {
      feedbackByEventId.set(feedback.eventId, feedback);
    }
  }

  return {
    getEvents: () => [...entries.values()].flatMap(({ event }) => event ?? []),
    getFeedback: () => [...feedbackByEventId.values()],
    isRemoved: (eventId) => entries.get(eventId)?.event === null,
    getVersion: version.getState,
    subscribe: version.subscribe,
    upsertEvent(event) {
      putEvent(event);
      publishChange();
    },
    applyDetail({ event, own_vote: vote, own_reaction: reaction }, userId) {
      putEvent(event);
      if (userId) {
        putFeedback({ eventId: event.id, revision: event.revision, userId, vote, reaction });
      }
      publishChange();
    },
    removeEvent(eventId, revision = entries.get(eventId)?.revision ?? 0) {
      putEntry(eventId, revision, null);
      publishChange();
    },
    replaceEvents(events, startVersion) {
      const fetchedIds = new Set(events.map(({ id }) => id));
      for (const [eventId, entry] of entries) {
        const maxVersion = entry.event ? startVersion : startVersion - TOMBSTONE_LIFETIME_VERSIONS;
        if (entry.version <= maxVersion && !fetchedIds.has(eventId)) {
          entries.delete(eventId);
          feedbackByEventId.delete(eventId);
        }
      }
      events.forEach(putEvent);
      publishChange();
    },
    restoreSnapshot(events, feedback) {
      events.forEach(putEvent);
      feedback.filter(({ eventId }) => entries.has(eventId)).forEach(putFeedback);
      publishChange();
    },
  };
}
