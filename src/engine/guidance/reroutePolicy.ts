import type { Coordinates } from '../../types/geo';
import { getDistanceM } from '../geometry/spherical';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
/** From almost the same position the server would return the same route. */
const MIN_REQUEST_SPACING_M = 50;
const ANNOUNCEMENT_INTERVAL_MS = 60_000;

export type RerouteReason = 'deviation' | 'closure';

/** The reroute requests since the car last followed a clear route. */
export interface RerouteHistory {
  attemptCount: number;
  lastAttempt: { endedAtMs: number; origin: Coordinates; hasFailed: boolean } | null;
}

export const EMPTY_REROUTE_HISTORY: RerouteHistory = { attemptCount: 0, lastAttempt: null };

/** A request that succeeds also backs off, since the car may be on a road that the map lacks. */
export function isRerouteDue(
  { attemptCount, lastAttempt }: RerouteHistory,
  reason: RerouteReason,
  position: Coordinates,
  nowMs: number,
): boolean {
  if (!lastAttempt) {
    return true;
  }
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (attemptCount - 1));
  const hasMoved = getDistanceM(lastAttempt.origin, position) >= MIN_REQUEST_SPACING_M;
  return Math.abs(nowMs - lastAttempt.endedAtMs) >= delayMs && (hasMoved || reason === 'closure');
}

/** A series of requests is announced once. `lastRequestAtMs` is the time of the previous one. */
export function isRerouteAnnounced(
  { attemptCount }: RerouteHistory,
  lastRequestAtMs: number,
  nowMs: number,
): boolean {
  return attemptCount === 0 && nowMs - lastRequestAtMs >= ANNOUNCEMENT_INTERVAL_MS;
}
