import { useQuery } from '@tanstack/react-query';

import { eventQueryKeys } from '../services/events/eventQueryKeys';
import type { NearbyEvent } from '../stores/eventStore';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

type EventDetailState =
  | { status: 'ready'; event: NearbyEvent }
  | { status: 'loading' | 'gone' }
  | { status: 'failed'; retryLoad: () => void };

/** Shows the event from the store at once, and loads the driver's vote and reaction on it. */
export function useEventDetail(routeEventId: string): EventDetailState {
  const { events } = useServices();
  const userId = useAppStore('session', ({ user }) => user?.id);
  const eventId = useAppStore(
    'events',
    ({ mergedEventIds }) => mergedEventIds.get(routeEventId) ?? routeEventId,
  );
  const event = useAppStore('events', (state) => state.events.find(({ id }) => id === eventId));
  const query = useQuery({
    // An event that leaves the store is loaded again, since it may only be outside the car's area.
    queryKey: [...eventQueryKeys.getDetailKey(eventId, userId), { isInStore: Boolean(event) }],
    queryFn: () => events.loadEvent(eventId),
    enabled: !event?.isPending,
    gcTime: 0,
  });

  if (event) return { status: 'ready', event };
  if (query.isFetching) return { status: 'loading' };
  if (query.isError) return { status: 'failed', retryLoad: () => void query.refetch() };
  return { status: 'gone' };
}
