import { getPointAt } from './geometry/polyline';
import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
  movePosition,
} from './geometry/spherical';
import type { CarState } from './motion';
import { extrapolateRoadTracking, type RoadTracking } from './roads/roadTracking';
import type { SectionTracking } from './sections';

/** Fixes come once a second, so a longer gap than this is a loss of signal. */
export const ESTIMATION_DELAY_MS = 3000;
export const MAX_ESTIMATION_MS = 180_000;

/** Everything that is known about the car at one instant. */
export interface Localization {
  car: CarState;
  roads: RoadTracking;
  section: SectionTracking | null;
}

/**
 * Dead reckoning: moves the car from its last measured state at a constant speed. Where no road is
 * known the result has `isOnRoad: false` and follows the course, which only serves to count down
 * the alerts that have started.
 */
export function estimateLocalization(
  { car, roads, section }: Localization,
  previousTimeMs: number,
  timeMs: number,
): { car: CarState; roads: RoadTracking; isOnRoad: boolean } {
  const distanceM = (car.speedMps * (timeMs - car.timeMs)) / 1000;
  const extrapolated = extrapolateRoadTracking(roads, distanceM);
  const point =
    (section && getPointAt(section.section.polyline, section.offsetM + distanceM)) ??
    extrapolated.point;
  return {
    car: {
      position: point
        ? { lat: point.lat, lon: point.lon }
        : movePosition(car.position, car.courseDeg ?? 0, distanceM),
      timeMs,
      courseDeg: point?.headingDeg ?? car.courseDeg,
      speedMps: car.speedMps,
      drivenM: (car.speedMps * (timeMs - previousTimeMs)) / 1000,
      isEstimated: true,
      isBraking: false,
    },
    roads: extrapolated.tracking,
    isOnRoad: point !== null,
  };
}

/** Returns the part of `measured.drivenM` that the estimates up to `estimated` have not counted. */
export function getUncountedDistanceM(estimated: CarState, measured: CarState): number {
  const bearingDeg = getBearingDeg(estimated.position, measured.position);
  const isBehindEstimate =
    getAngleDifferenceDeg(bearingDeg, estimated.courseDeg ?? bearingDeg) > 90;
  return isBehindEstimate
    ? 0
    : Math.min(measured.drivenM, getDistanceM(estimated.position, measured.position));
}
