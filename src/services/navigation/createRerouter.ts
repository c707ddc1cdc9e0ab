import {
  EMPTY_REROUTE_HISTORY,
  isRerouteAnnounced,
  isRerouteDue,
  type RerouteReason,
} from '../../engine/guidance/reroutePolicy';
import type { Coordinates } from '../../types/geo';
import { createTimer } from '../scheduling/timer';
import type { ServiceContext } from '../serviceContext';
import { requestRoutes, type PlanningResult } from './routeRequests';

/** A route from where the car was longer ago is of no use. */
const REROUTE_TIMEOUT_MS = 10_000;

interface RerouteListener {
  onAnnounce: () => void;
  onResult: (result: PlanningResult, reason: RerouteReason) => void;
}

/** Sends reroute requests one at a time, as often as the reroute policy allows. */
export interface Rerouter {
  requestIfDue: (reason: RerouteReason, origin: Coordinates, destination: Coordinates) => void;
  /** Cancels the request in flight and clears the backoff. */
  resetAttempts: () => void;
  hasFailed: () => boolean;
}

export function createRerouter(context: ServiceContext, listener: RerouteListener): Rerouter {
  const { device } = context.platform;
  const timeoutTimer = createTimer(context, () => finishRequest({ error: 'offline' }));
  let request: { controller: AbortController; reason: RerouteReason; origin: Coordinates } | null =
    null;
  let history = EMPTY_REROUTE_HISTORY;
  let lastRequestAtMs = -Infinity;

  function cancelRequest(): void {
    timeoutTimer.cancel();
    request?.controller.abort();
    request = null;
  }

  function finishRequest(result: PlanningResult): void {
    if (!request) {
      return;
    }
    const { reason, origin } = request;
    cancelRequest();
    const lastAttempt = { endedAtMs: device.getTimeMs(), origin, hasFailed: 'error' in result };
    history = { attemptCount: history.attemptCount + 1, lastAttempt };
    listener.onResult(result, reason);
  }

  return {
    requestIfDue(reason, origin, destination) {
      const nowMs = device.getTimeMs();
      if (request || !isRerouteDue(history, reason, origin, nowMs)) {
        return;
      }
      if (reason === 'deviation' && isRerouteAnnounced(history, lastRequestAtMs, nowMs)) {
        listener.onAnnounce();
      }
      lastRequestAtMs = nowMs;
      const controller = new AbortController();
      request = { controller, reason, origin };
      timeoutTimer.schedule(REROUTE_TIMEOUT_MS);
      void requestRoutes(context, destination, controller.signal).then((result) => {
        if (!controller.signal.aborted) {
          finishRequest(result);
        }
      });
    },
    resetAttempts() {
      cancelRequest();
      history = EMPTY_REROUTE_HISTORY;
    },
    hasFailed: () => history.lastAttempt?.hasFailed ?? false,
  };
}
