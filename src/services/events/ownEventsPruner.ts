import type { QueryClient } from '@tanstack/react-query';

import type { RoadEvent } from '../../types/api';
import type { Unsubscribe } from '../../types/common';
import type { Service, ServiceContext } from '../serviceContext';
import type { EventCache } from './eventCache';
import { eventQueryKeys } from './eventQueryKeys';

/** Removes deleted and hidden events from the cached response of `GET /me/events`. */
export function createOwnEventsPruner(
  { stores }: ServiceContext,
  cache: EventCache,
  queryClient: QueryClient,
): Service {
  let unsubscribe: Unsubscribe | undefined;

  function pruneOwnEvents(): void {
    const queryKey = eventQueryKeys.getOwnEventsKey(stores.session.getState().user?.id);
    const events = queryClient.getQueryData<RoadEvent[]>(queryKey) ?? [];
    const activeEvents = events.filter(({ id }) => !cache.isRemoved(id));
    if (activeEvents.length < events.length) queryClient.setQueryData(queryKey, activeEvents);
  }

  return {
    async start() {
      unsubscribe = cache.subscribe(pruneOwnEvents);
    },
    stop: () => unsubscribe?.(),
  };
}
