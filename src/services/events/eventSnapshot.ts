import { z } from 'zod';

import { getDistanceM } from '../../engine/geometry/spherical';
import type { RoadEvent } from '../../types/api';
import type { Unsubscribe } from '../../types/common';
import { REACTION_EMOJIS, roadEventSchema, VOTE_VALUES } from '../../types/events';
import type { Coordinates } from '../../types/geo';
import { createTimer } from '../scheduling/timer';
import type { Service, ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';
import type { EventCache } from './eventCache';

const SAVE_DELAY_MS = 10_000;
/** In characters of JSON. Android cannot read a storage row of about 2 MB. */
const MAX_SNAPSHOT_LENGTH = 400_000;

const snapshotSchema = z.object({
  clockOffsetMs: z.number(),
  events: z.array(roadEventSchema),
  feedback: z.array(
    z.object({
      eventId: z.string(),
      userId: z.string(),
      revision: z.int(),
      vote: z.enum(VOTE_VALUES).nullable(),
      reaction: z.enum(REACTION_EMOJIS).nullable(),
    }),
  ),
});

/** Saves the cache for a launch without a connection. A storage failure only loses that copy. */
export function createEventSnapshot(context: ServiceContext, cache: EventCache): Service {
  const { platform, stores } = context;
  const storedSnapshot = createStoredValue(platform.storage, 'events:v1', snapshotSchema);
  const saveTimer = createTimer(context, saveSnapshot);
  let subscriptions: Unsubscribe[] = [];

  function saveSnapshot(): void {
    saveTimer.cancel();
    storedSnapshot
      .writeValue({
        clockOffsetMs: stores.events.getState().clockOffsetMs,
        events: selectNearestEvents(cache.getEvents(), stores.drive.getState().position),
        feedback: cache.getFeedback(),
      })
      .catch(() => undefined);
  }

  return {
    async start() {
      const snapshot = await storedSnapshot.readValue().catch(() => null);
      if (snapshot) {
        stores.events.setState({ clockOffsetMs: snapshot.clockOffsetMs });
        cache.restoreSnapshot(snapshot.events, snapshot.feedback);
      }
      subscriptions = [
        cache.subscribe(() => {
          if (!saveTimer.isScheduled()) saveTimer.schedule(SAVE_DELAY_MS);
        }),
        // The system may end an app that has left the screen, and offline there is no refetch.
        stores.device.subscribe(({ isInForeground, isOnline }) => {
          if (saveTimer.isScheduled() && !(isInForeground && isOnline)) saveSnapshot();
        }),
      ];
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      saveTimer.cancel();
    },
  };
}

/** Returns the nearest events that fit in `MAX_SNAPSHOT_LENGTH`. */
function selectNearestEvents(events: RoadEvent[], position: Coordinates | null): RoadEvent[] {
  if (position) {
    events.sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
  }
  let totalLength = 0;
  return events.filter((event) => {
    totalLength += JSON.stringify(event).length;
    return totalLength <= MAX_SNAPSHOT_LENGTH;
  });
}
