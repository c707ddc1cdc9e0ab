import type { QueryClient } from '@tanstack/react-query';

import type { WriteListener } from '../queue/writeQueue';
import type { ServiceContext } from '../serviceContext';
import type { EventCache } from './eventCache';
import { eventQueryKeys } from './eventQueryKeys';

/** Applies the response to each queued write and shows its toast. */
export function createWriteListener(
  { stores, getTranslations }: ServiceContext,
  cache: EventCache,
  queryClient: QueryClient,
): WriteListener {
  const { showToast } = stores.toasts.getState();

  return {
    onAccepted({ action, eventId, userId }, result) {
      const queryKey = eventQueryKeys.getOwnEventsKey(userId);
      if (result) {
        cache.applyDetail(result, userId);
      }
      if (result && result.event.id !== eventId) {
        stores.events.setState(({ mergedEventIds }) => ({
          mergedEventIds: new Map(mergedEventIds).set(eventId, result.event.id),
        }));
      }
      if (result && 'outcome' in result) {
        const variant = result.outcome === 'already_reported' ? 'info' : 'success';
        showToast({ variant, message: getTranslations().events.toasts[result.outcome] });
        void queryClient.invalidateQueries({ queryKey });
      }
      if (action.kind === 'delete') {
        cache.removeEvent(eventId, Infinity);
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    onRefused({ action, eventId }, { code }) {
      if (code === 'event_not_found' || code === 'event_expired') {
        cache.removeEvent(eventId);
      }
      const { errors } = getTranslations().events;
      const messages: Record<string, string> = errors;
      const message = messages[code] ?? errors.refused;
      showToast({ variant: 'error', message });
      if (action.kind === 'report') {
        stores.events.setState({ refusedReport: { type: action.type, message } });
      }
    },
    onExpired() {
      showToast({ variant: 'error', message: getTranslations().events.errors.queue_expired });
    },
  };
}
