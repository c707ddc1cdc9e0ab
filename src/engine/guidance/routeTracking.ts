import type { Coordinates } from '../../types/geo';
import { trackProgress, type Polyline } from '../geometry/polyline';
import { getDistanceM } from '../geometry/spherical';

const MAX_ROUTE_DISTANCE_M = 50;
const DEVIATION_FIX_COUNT = 3;
const MIN_MOVING_SPEED_KMH = 5;

/** The car's state, as the alert engine reports it. */
export interface MotionSample {
  position: Coordinates;
  courseDeg: number | null;
  /** `null` when the position is inaccurate or estimated. */
  speedKmh: number | null;
}

/** Where the car is on a route. It detects a deviation, but does not decide to reroute. */
export interface RouteTracking {
  offsetM: number;
  segmentIndex: number;
  /** Distance between the car and the route; `null` when it was not found on the route. */
  lateralDistanceM: number | null;
  /** Distance driven since the car was at `offsetM`, up to `position`. */
  unmatchedDistanceM: number;
  position: Coordinates;
  /** Consecutive moving fixes that lay off the route or ran against it. */
  missCount: number;
}

/** Starts tracking a car that was at `offsetM` when it was at `position`. */
export function createRouteTracking(position: Coordinates, offsetM: number): RouteTracking {
  return {
    offsetM,
    segmentIndex: 0,
    lateralDistanceM: null,
    unmatchedDistanceM: 0,
    position,
    missCount: 0,
  };
}

export function isMoving({ speedKmh }: MotionSample): boolean {
  return speedKmh !== null && speedKmh >= MIN_MOVING_SPEED_KMH;
}

export function hasDeviated({ missCount }: RouteTracking): boolean {
  return missCount >= DEVIATION_FIX_COUNT;
}

export function updateRouteTracking(
  tracking: RouteTracking,
  polyline: Polyline,
  sample: MotionSample,
): RouteTracking {
  const { position } = sample;
  const drivenM = tracking.unmatchedDistanceM + getDistanceM(tracking.position, position);
  const projection = trackProgress(polyline, {
    position,
    // A car that stops while it drives against the route has not rejoined it.
    courseDeg: isMoving(sample) || tracking.missCount > 0 ? sample.courseDeg : null,
    previousOffsetM: tracking.offsetM,
    drivenM,
    maxDistanceM: MAX_ROUTE_DISTANCE_M,
  });
  if (projection) {
    const { offsetM, segmentIndex, distanceM } = projection;
    return { ...createRouteTracking(position, offsetM), segmentIndex, lateralDistanceM: distanceM };
  }
  const unmatched = { ...tracking, lateralDistanceM: null };
  // The drift of a parked car and inaccurate fixes are no evidence of a deviation.
  return isMoving(sample)
    ? { ...unmatched, unmatchedDistanceM: drivenM, position, missCount: tracking.missCount + 1 }
    : unmatched;
}
