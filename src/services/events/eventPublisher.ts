import type { Unsubscribe } from '../../types/common';
import type { WriteQueue } from '../queue/writeQueue';
import { createTimer } from '../scheduling/timer';
import type { Service, ServiceContext } from '../serviceContext';
import type { EventCache } from './eventCache';
import { projectEvents } from './projectEvents';

/** `setTimeout` fires at once for a delay over 24 days, which a reset phone clock can produce. */
const MAX_EXPIRY_DELAY_MS = 60 * 60 * 1000;

/** Keeps the event store equal to the cache plus the queue, and removes events as they expire. */
export function createEventPublisher(
  context: ServiceContext,
  cache: EventCache,
  queue: WriteQueue,
): Service {
  const { platform, stores } = context;
  const expiryTimer = createTimer(context, publishEvents);
  let subscriptions: Unsubscribe[] = [];

  function publishEvents(): void {
    const phoneTimeMs = platform.device.getTimeMs();
    const { clockOffsetMs } = stores.events.getState();
    const projection = projectEvents({
      events: cache.getEvents(),
      feedback: cache.getFeedback(),
      writes: queue.getWrites(),
      user: stores.session.getState().user,
      hiddenDriverIds: stores.settings.getState().hiddenDrivers.map(({ id }) => id),
      phoneTimeMs,
      clockOffsetMs,
    });
    expiryTimer.cancel();
    if (projection.events.length > 0) {
      const serverTimeMs = phoneTimeMs + clockOffsetMs;
      const delaysMs = projection.events.map(
        (event) => Date.parse(event.expires_at) - serverTimeMs,
      );
      expiryTimer.schedule(Math.min(MAX_EXPIRY_DELAY_MS, ...delaysMs));
    }
    stores.events.setState(projection);
  }

  return {
    async start() {
      subscriptions = [
        cache.subscribe(publishEvents),
        queue.subscribe(publishEvents),
        stores.session.subscribe(publishEvents),
        // Timers do not run while the app is suspended, so expiry is checked when it returns.
        stores.device.subscribe(publishEvents),
        stores.settings.subscribe((settings, previous) => {
          if (settings.hiddenDrivers !== previous.hiddenDrivers) publishEvents();
        }),
        stores.events.subscribe((state, previous) => {
          if (state.clockOffsetMs !== previous.clockOffsetMs) publishEvents();
        }),
      ];
      publishEvents();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      expiryTimer.cancel();
    },
  };
}
