import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '../geometry/spherical';
import { KMH_PER_MPS, type CarState } from '../motion';
import { findMarksAhead, type RoadPosition, type Turn } from '../roads/road';
import {
  getPlausibleMatches,
  getRoutePosition,
  isOffNetwork,
  type RoadTracking,
} from '../roads/roadTracking';
import { affectsHeading, type Target, type TargetSet } from './targets';

const MIN_ALERT_DISTANCE_M = 300;
const ALERT_METERS_PER_KMH = 10;
/** Distances are reported in whole meters, so 720.4 m is within an alert distance of 720 m. */
const ROUNDING_MARGIN_M = 0.49;
/** A started alert tolerates a larger heading difference than the one that started it. */
const KEPT_HEADING_TOLERANCE_DEG = 65;

/** Half-angles of the forward cone in which a target starts an alert, or keeps a started one. */
interface Cone {
  startDeg: number;
  keepDeg: number;
}

const UNMAPPED_TARGET_CONE: Cone = { startDeg: 45, keepDeg: 65 };
/** A car that is on none of a target's mapped approaches has to head straight for it. */
const UNMAPPED_ROAD_CONE: Cone = { startDeg: 10, keepDeg: 35 };
/** A target farther than this from the line of travel is beside the car rather than ahead. */
const MAX_LATERAL_DISTANCE_M = 300;
/** A target this close counts as ahead until it is abeam. */
const ABEAM_DISTANCE_M = 50;

/** When the car's road is uncertain, an alert waits until the target is this near. */
const URGENT_LEAD_S = 9;
const MIN_URGENT_DISTANCE_M = 80;
/** The least useful warning, including the time to recognize that the car has turned. */
const MIN_LEAD_S = 6.5;
/** The top speed through a right-angle turn. It rises in proportion as the angle shrinks. */
const RIGHT_ANGLE_SPEED_MPS = 10;
/** The mean speed of a car that accelerates out of a slow turn. */
const MIN_TURN_EXIT_SPEED_MPS = 11;

/** A target that is ahead of the car. */
export interface Detection {
  target: Target;
  distanceM: number;
  /** `false`: the evidence is enough to keep a started alert, but not to start one. */
  canStartAlert: boolean;
}

export function getAlertDistanceM(speedMps: number): number {
  const distanceM = Math.max(MIN_ALERT_DISTANCE_M, speedMps * KMH_PER_MPS * ALERT_METERS_PER_KMH);
  return distanceM + ROUNDING_MARGIN_M;
}

function detectInCone(
  targets: readonly Target[],
  car: CarState,
  rangeM: number,
  cone: Cone,
): Detection[] {
  const { position, courseDeg } = car;
  const detections: Detection[] = [];
  if (courseDeg === null) return detections;
  for (const target of targets) {
    if (!affectsHeading(target, courseDeg, KEPT_HEADING_TOLERANCE_DEG)) continue;
    const distanceM = getDistanceM(position, target);
    if (distanceM > rangeM) continue;
    const offCourseDeg = getAngleDifferenceDeg(getBearingDeg(position, target), courseDeg);
    if (offCourseDeg > (distanceM <= ABEAM_DISTANCE_M ? 90 : cone.keepDeg)) continue;
    const canStartAlert =
      !car.isEstimated &&
      offCourseDeg <= cone.startDeg &&
      distanceM * Math.sin(offCourseDeg * RADIANS_PER_DEGREE) <= MAX_LATERAL_DISTANCE_M &&
      affectsHeading(target, courseDeg);
    detections.push({ target, distanceM, canStartAlert });
  }
  return detections;
}

function isAlertUrgent(distanceM: number, car: CarState): boolean {
  return distanceM <= Math.max(MIN_URGENT_DISTANCE_M, car.speedMps * URGENT_LEAD_S);
}

/** Whether the car can take the turn, and would then reach the target too soon for an alert. */
function needsAlertBeforeTurn(turn: Turn, distanceM: number, car: CarState): boolean {
  const { angleDeg, targetDistanceM } = turn;
  // Without fixes the turn would go unnoticed, so the lead is measured to its junction.
  if (car.isEstimated) return isAlertUrgent(distanceM - targetDistanceM, car);
  if (!isAlertUrgent(distanceM, car)) return false;
  const turnSpeedMps = (RIGHT_ANGLE_SPEED_MPS * 90) / Math.min(90, angleDeg);
  const canTurn = car.isBraking || car.speedMps <= turnSpeedMps;
  const exitSpeedMps = Math.max(MIN_TURN_EXIT_SPEED_MPS, Math.min(car.speedMps, turnSpeedMps));
  return canTurn && targetDistanceM <= exitSpeedMps * MIN_LEAD_S;
}

function detectAlongRoad(
  start: RoadPosition,
  car: CarState,
  rangeM: number,
  isRoadCertain: boolean,
): Detection[] {
  return findMarksAhead(start, rangeM).map(({ mark, distanceM }) => {
    const canStartAlert = mark.turn
      ? needsAlertBeforeTurn(mark.turn, distanceM, car)
      : isRoadCertain || isAlertUrgent(distanceM, car);
    return { target: mark.target, distanceM, canStartAlert };
  });
}

function detectByGeometry(
  set: TargetSet,
  tracking: RoadTracking,
  car: CarState,
  rangeM: number,
): Detection[] {
  const unmappedTargets = set.findUnmappedTargets(car.position, rangeM);
  const detections = detectInCone(unmappedTargets, car, rangeM, UNMAPPED_TARGET_CONE);
  if (!set.network || !isOffNetwork(tracking, set)) return detections;
  const targets = set.findTargets(car.position, rangeM);
  return detections.concat(detectInCone(targets, car, rangeM, UNMAPPED_ROAD_CONE));
}

/** Lists the targets ahead within `rangeM`. A target can appear more than once, best first. */
export function detectTargets(
  targetSets: readonly TargetSet[],
  tracking: RoadTracking,
  car: CarState,
  rangeM: number,
): Detection[] {
  const routePosition = getRoutePosition(tracking);
  const detections = routePosition ? detectAlongRoad(routePosition, car, rangeM, true) : [];
  for (const set of targetSets) {
    getPlausibleMatches(tracking, set).forEach((match, index) => {
      // A road beside the route is less certain than the route, so its alerts wait.
      detections.push(...detectAlongRoad(match, car, rangeM, index === 0 && !routePosition));
    });
    if (!routePosition) detections.push(...detectByGeometry(set, tracking, car, rangeM));
  }
  return detections;
}
