import type { RoadEvent } from '../../types/api';
import { ApiError, readResponse } from '../api/apiClient';
import type { ServiceContext } from '../serviceContext';
import type { EventCache } from './eventCache';

export interface EventQueries {
  /**
   * Puts an event, with the driver's vote and reaction, in the event store. Resolves with
   * `false` when the event no longer exists.
   */
  loadEvent: (eventId: string) => Promise<boolean>;
  /** The driver's active events, wherever they are. */
  fetchOwnEvents: () => Promise<RoadEvent[]>;
}

export function createEventQueries(
  { api, stores }: ServiceContext,
  cache: EventCache,
): EventQueries {
  return {
    async loadEvent(eventId) {
      const userId = stores.session.getState().user?.id;
      const params = { path: { event_id: eventId } };
      try {
        cache.applyDetail(await readResponse(api.GET('/events/{event_id}', { params })), userId);
        return true;
      } catch (error) {
        // 422 is the response to a link whose id is malformed.
        if (!(error instanceof ApiError && [404, 410, 422].includes(error.status))) throw error;
        cache.removeEvent(eventId);
        return false;
      }
    },
    fetchOwnEvents: async () => (await readResponse(api.GET('/me/events'))).events,
  };
}
