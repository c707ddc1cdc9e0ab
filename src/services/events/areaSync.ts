import { getDistanceM } from '../../engine/geometry/spherical';
import type { Unsubscribe } from '../../types/common';
import type { Coordinates } from '../../types/geo';
import type { Session } from '../account/session';
import { readResponse } from '../api/apiClient';
import { createRealtimeClient, type ServerMessage } from '../realtime/realtimeClient';
import { createSyncTask } from '../scheduling/syncTask';
import { createTimer } from '../scheduling/timer';
import type { Service, ServiceContext } from '../serviceContext';
import type { EventCache } from './eventCache';
import { EVENT_LIST_RADIUS_M } from './eventRules';

/** The area is this much wider than the list, so it moves only after the car has driven this far. */
const AREA_MARGIN_M = 5_000;
/** Keeps events current while pushes are unavailable, as on a network that blocks WebSockets. */
const POLL_INTERVAL_MS = 30_000;
const MAX_RESYNC_DELAY_MS = 3_000;
/** A smaller change of the clock offset is network latency. */
const CLOCK_TOLERANCE_MS = 2_000;

export interface AreaRefresher {
  /** Refetches the events around the car. Resolves when the attempt has finished. */
  refreshEvents: () => Promise<void>;
}

interface Area extends Coordinates {
  r: number;
}

/** Keeps the cache equal to the server's events around the car, by refetches and pushes. */
export function createAreaSync(
  context: ServiceContext,
  session: Session,
  cache: EventCache,
  onCamerasUpdated: () => void,
): Service & AreaRefresher {
  const { api, platform, stores } = context;
  const refetchTask = createSyncTask(context, refetchEvents);
  const refetchTimer = createTimer(context, refetchTask.requestRun);
  const realtime = createRealtimeClient(context, session, {
    onOpen: subscribeToArea,
    onMessage: handleMessage,
    onFailure() {
      isSubscribed = false;
      schedulePoll();
    },
  });
  /** `null` without a position, and while the app is neither on screen nor tracking a drive. */
  let area: Area | null = null;
  let isSubscribed = false;
  let subscriptions: Unsubscribe[] = [];

  async function refetchEvents(): Promise<void> {
    if (!area) return;
    const startVersion = cache.getVersion();
    try {
      const list = await readResponse(api.GET('/events', { params: { query: area } }));
      cache.replaceEvents(list.events, startVersion);
      synchronizeClock(list.server_time);
    } catch (error) {
      stores.events.setState({ status: 'offline' });
      throw error;
    }
    stores.events.setState({ status: stores.device.getState().isOnline ? 'live' : 'offline' });
    schedulePoll();
  }

  function schedulePoll(): void {
    if (area && !isSubscribed && !refetchTimer.isScheduled()) {
      refetchTimer.schedule(POLL_INTERVAL_MS);
    }
  }

  function synchronizeClock(serverTime: string): void {
    const clockOffsetMs = Date.parse(serverTime) - platform.device.getTimeMs();
    if (Math.abs(clockOffsetMs - stores.events.getState().clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      stores.events.setState({ clockOffsetMs });
    }
  }

  function subscribeToArea(): boolean {
    return area !== null && realtime.sendMessage({ type: 'subscribe', ...area });
  }

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'subscribed':
        // Every change from here on is pushed, so this refetch leaves no gap.
        isSubscribed = true;
        refetchTimer.cancel();
        return void refetchTask.requestRun();
      case 'event.created':
      case 'event.updated':
        return cache.upsertEvent(message.event);
      case 'event.removed':
        return cache.removeEvent(message.event_id, message.revision);
      case 'resync':
        return refetchTimer.schedule(Math.random() * MAX_RESYNC_DELAY_MS);
      case 'pong':
        return synchronizeClock(message.server_time);
      case 'cameras.updated':
        return onCamerasUpdated();
    }
  }

  function disconnect(): void {
    isSubscribed = false;
    realtime.disconnect();
    refetchTimer.cancel();
  }

  function updateSubscription(): void {
    const { position, trackingStatus } = stores.drive.getState();
    const { isOnline, isInForeground } = stores.device.getState();
    const isInUse =
      isInForeground || trackingStatus === 'active' || stores.car.getState().isConnected;
    if (!position || !isInUse) {
      area = null;
    } else if (!area || getDistanceM(area, position) > AREA_MARGIN_M) {
      area = createArea(position);
      if (!subscribeToArea()) void refetchTask.requestRun();
    }

    if (area && isOnline) {
      realtime.connect();
    } else {
      disconnect();
    }
    if (!isOnline && stores.events.getState().status !== 'offline') {
      stores.events.setState({ status: 'offline' });
    }
  }

  return {
    refreshEvents: refetchTask.requestRun,
    async start() {
      refetchTask.start();
      subscriptions = [stores.drive, stores.device, stores.car].map((store) =>
        store.subscribe(updateSubscription),
      );
      updateSubscription();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      area = null;
      refetchTask.stop();
      disconnect();
    },
  };
}

/** The center is rounded to about 1 km, since the server does not need the exact position. */
function createArea({ lat, lon }: Coordinates): Area {
  return {
    lat: Number(lat.toFixed(2)),
    lon: Number(lon.toFixed(2)),
    r: EVENT_LIST_RADIUS_M + AREA_MARGIN_M,
  };
}
