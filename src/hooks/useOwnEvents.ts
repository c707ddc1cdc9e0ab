import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { eventQueryKeys } from '../services/events/eventQueryKeys';
import type { NearbyEvent } from '../stores/eventStore';
import type { RoadEvent } from '../types/api';
import { useAppStore } from './useAppStore';
import { useServerTime } from './useServerTime';
import { useServices } from './useServices';

interface OwnEvents {
  /** Newest first, with pending reports and without pending deletions. */
  events: NearbyEvent[];
  query: UseQueryResult<RoadEvent[]>;
}

export function useOwnEvents(): OwnEvents {
  const services = useServices();
  const userId = useAppStore('session', ({ user }) => user?.id);
  const nearbyEvents = useAppStore('events', (state) => state.events);
  const pendingDeletionIds = useAppStore('events', (state) => state.pendingDeletionIds);
  const nowMs = useServerTime();
  const query = useQuery({
    queryKey: eventQueryKeys.getOwnEventsKey(userId),
    queryFn: services.events.fetchOwnEvents,
    enabled: userId !== undefined,
  });

  const ownNearbyEvents = nearbyEvents.filter(({ isOwn }) => isOwn);
  const otherEvents = (query.data ?? [])
    .filter(({ id }) => !ownNearbyEvents.some((event) => event.id === id))
    .filter(({ id, expires_at }) => !pendingDeletionIds.has(id) && Date.parse(expires_at) > nowMs)
    .map((event) => ({ ...event, isOwn: true, isPending: false }));
  const events = [...ownNearbyEvents, ...otherEvents].sort(
    (first, second) => Date.parse(second.created_at) - Date.parse(first.created_at),
  );
  return { events, query };
}
