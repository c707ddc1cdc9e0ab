import type { DriveAlert } from '../../types/alerts';
import { getAngleDifferenceDeg, getBearingDeg, getDistanceM } from '../geometry/spherical';
import type { CarState } from '../motion';
import type { EngineEffect } from '../types';
import { getAlertDistanceM, type Detection } from './detection';
import type { Target } from './targets';

const SHARED_ANNOUNCEMENT_DISTANCE_M = 150;
/** How far a started alert's target may recede before it is out of range. */
const RANGE_MARGIN_M = 150;
/** An undetected target is passed when its remaining distance is this small and it is this near. */
const PASS_TOLERANCE_M = 15;
const MAX_PASS_DISTANCE_M = 60;
/** An undetected target keeps its card for this long and this far, to bridge bad fixes. */
const CLEAR_DELAY_MS = 2000;
const CLEAR_DISTANCE_M = 15;
const PASSED_REARM_DISTANCE_M = 100;
/** A target that was left behind re-arms after both of these, or after the maximum age. */
const LEFT_REARM_DELAY_MS = 240_000;
const LEFT_REARM_DISTANCE_M = 200;
const MAX_INACTIVE_AGE_MS = 15 * 60_000;
/** An approach from the opposite side is a new pass at once, unless the target was left behind. */
const MIN_OPPOSITE_PASS_ANGLE_DEG = 135;
/** Nearer than this, the bearing to a target is mostly GPS noise. */
const MIN_OPPOSITE_PASS_DISTANCE_M = 25;

/** The time and distance since a target was last detected. */
interface DetectionAge {
  detectedAtMs: number;
  undetectedM: number;
}

interface ActiveAlert extends DetectionAge {
  target: Target;
  distanceM: number;
  initialDistanceM: number;
  /** Bearing from the car to the target when the alert started. */
  bearingDeg: number;
  isAnnounced: boolean;
}

/** `unknown`: the alert ended without evidence of where the car went, as in a tunnel. */
type Outcome = 'passed' | 'left_behind' | 'unknown';

/** A target whose alert has ended, and which may not alert again yet. */
export interface InactiveAlert extends DetectionAge {
  targetId: string;
  bearingDeg: number;
  outcome: Outcome;
}

export interface AlertState {
  /** Nearest first. */
  active: readonly ActiveAlert[];
  inactive: readonly InactiveAlert[];
}

export function toDriveAlert({ target, distanceM, initialDistanceM }: ActiveAlert): DriveAlert {
  return {
    targetId: target.id,
    type: target.type,
    distanceM: Math.round(distanceM),
    initialDistanceM: Math.round(initialDistanceM),
    limitKmh: target.limitKmh,
  };
}

/** The range also covers the started alerts, since braking shrinks the alert distance. */
export function getDetectionRangeM({ active }: AlertState, car: CarState): number {
  const farthestAlertM = active.at(-1)?.distanceM ?? -Infinity;
  return Math.max(getAlertDistanceM(car.speedMps), farthestAlertM + RANGE_MARGIN_M);
}

function deactivateAlert(alert: ActiveAlert, outcome: Outcome): InactiveAlert {
  const { target, bearingDeg, detectedAtMs } = alert;
  return { targetId: target.id, bearingDeg, outcome, detectedAtMs, undetectedM: 0 };
}

function isRearmed(alert: InactiveAlert, timeMs: number): boolean {
  const ageMs = Math.abs(timeMs - alert.detectedAtMs);
  if (ageMs >= MAX_INACTIVE_AGE_MS) return true;
  if (alert.outcome === 'passed') return alert.undetectedM >= PASSED_REARM_DISTANCE_M;
  return ageMs >= LEFT_REARM_DELAY_MS && alert.undetectedM >= LEFT_REARM_DISTANCE_M;
}

function isOppositePass(earlier: InactiveAlert, bearingDeg: number, distanceM: number): boolean {
  return (
    earlier.outcome !== 'left_behind' &&
    distanceM >= MIN_OPPOSITE_PASS_DISTANCE_M &&
    getAngleDifferenceDeg(bearingDeg, earlier.bearingDeg) >= MIN_OPPOSITE_PASS_ANGLE_DEG
  );
}

/** Moves each started alert forward, and ends those that are passed or left behind. */
function advanceAlerts(
  state: AlertState,
  detections: readonly Detection[],
  car: CarState,
): { active: ActiveAlert[]; inactive: InactiveAlert[]; passedTargets: Target[] } {
  const active: ActiveAlert[] = [];
  const passedTargets: Target[] = [];
  const inactive = state.inactive
    .map((alert) => ({ ...alert, undetectedM: alert.undetectedM + car.drivenM }))
    .filter((alert) => !isRearmed(alert, car.timeMs));

  for (const alert of state.active) {
    const expectedM = alert.distanceM - car.drivenM;
    const isDue = expectedM <= PASS_TOLERANCE_M;
    // Beyond a due target, a loop in the road leads to the next pass, not to this one.
    const detection = detections.find(
      ({ target, distanceM }) =>
        target.id === alert.target.id && (!isDue || distanceM <= MAX_PASS_DISTANCE_M),
    );
    const undetectedM = alert.undetectedM + car.drivenM;
    const undetectedMs = Math.abs(car.timeMs - alert.detectedAtMs);
    if (detection) {
      const { target, distanceM } = detection;
      active.push({ ...alert, target, distanceM, detectedAtMs: car.timeMs, undetectedM: 0 });
    } else if (isDue) {
      // An estimate can run ahead of the car, so it proves no pass.
      const isPassed =
        !car.isEstimated &&
        getDistanceM(car.position, alert.target) <= MAX_PASS_DISTANCE_M + car.drivenM;
      inactive.push(deactivateAlert(alert, isPassed ? 'passed' : 'unknown'));
      if (isPassed) passedTargets.push(alert.target);
    } else if (undetectedMs > CLEAR_DELAY_MS && undetectedM >= CLEAR_DISTANCE_M) {
      inactive.push(deactivateAlert(alert, car.isEstimated ? 'unknown' : 'left_behind'));
    } else {
      active.push({ ...alert, distanceM: expectedM, undetectedM });
    }
  }
  return { active, inactive, passedTargets };
}

function sharesAnnouncement(
  active: readonly ActiveAlert[],
  { target, distanceM }: Detection,
): boolean {
  return (
    target.isCamera &&
    active.some(
      (alert) =>
        alert.isAnnounced &&
        alert.target.isCamera &&
        Math.abs(alert.distanceM - distanceM) < SHARED_ANNOUNCEMENT_DISTANCE_M &&
        getDistanceM(alert.target, target) < SHARED_ANNOUNCEMENT_DISTANCE_M,
    )
  );
}

function compareDistances(first: { distanceM: number }, second: { distanceM: number }): number {
  return first.distanceM - second.distanceM;
}

export function updateAlerts(
  state: AlertState,
  detections: readonly Detection[],
  car: CarState,
): { state: AlertState; effects: EngineEffect[] } {
  const { active, inactive, passedTargets } = advanceAlerts(state, detections, car);
  const effects = passedTargets.map(({ id, type }): EngineEffect => ({
    type: 'pass',
    targetId: id,
    targetType: type,
  }));
  const maxDistanceM = getAlertDistanceM(car.speedMps);
  const dueDetections = detections
    .filter(({ canStartAlert, distanceM }) => canStartAlert && distanceM <= maxDistanceM)
    .sort(compareDistances);

  for (const detection of dueDetections) {
    const { target, distanceM } = detection;
    if (active.some((alert) => alert.target.id === target.id)) continue;

    const bearingDeg = getBearingDeg(car.position, target);
    const earlier = inactive.find(({ targetId }) => targetId === target.id);
    const isSamePass = earlier !== undefined && !isOppositePass(earlier, bearingDeg, distanceM);
    if (isSamePass && earlier.outcome === 'passed') continue;
    if (earlier) inactive.splice(inactive.indexOf(earlier), 1);

    const alert: ActiveAlert = {
      target,
      distanceM,
      initialDistanceM: distanceM,
      bearingDeg,
      isAnnounced: isSamePass || !sharesAnnouncement(active, detection),
      detectedAtMs: car.timeMs,
      undetectedM: 0,
    };
    active.push(alert);
    // A target that reappears during the same pass gets its card back without a second alert.
    if (!isSamePass) {
      effects.push({ type: 'alert', alert: toDriveAlert(alert), isAnnounced: alert.isAnnounced });
    }
  }
  return { state: { active: active.sort(compareDistances), inactive }, effects };
}

/** Ends the alerts that `shouldClear` selects, without counting their targets as passed. */
export function clearAlerts(
  state: AlertState,
  shouldClear: (target: Target) => boolean,
): AlertState {
  const cleared = state.active.filter(({ target }) => shouldClear(target));
  if (cleared.length === 0) return state;
  return {
    active: state.active.filter((alert) => !cleared.includes(alert)),
    inactive: [...state.inactive, ...cleared.map((alert) => deactivateAlert(alert, 'unknown'))],
  };
}
