import { getAngleDifferenceDeg, getBearingDeg, getDistanceM } from '../geometry/spherical';
import { KMH_PER_MPS, type CarState } from '../motion';
import { findMarksAhead, type RoadPosition, type Turn } from '../roads/road';
import { getRoutePosition, isOffNetwork, type RoadTracking } from '../roads/roadTracking';
import type { Target, TargetSet } from './targets';

const MIN_ALERT_DISTANCE_M = 300;
const ALERT_METERS_PER_KMH = 10;
/** Distances are reported in whole meters, so 720.4 m is within an alert distance of 720 m. */
const ROUNDING_MARGIN_M = 0.49;
const MAX_HEADING_DIFFERENCE_DEG = 45;
/** Half-angles of the forward cone in which a target starts an alert, or keeps a started one. */
const START_CONE_DEG = 45;
const OFF_NETWORK_START_CONE_DEG = 10;
const KEEP_CONE_DEG = 65;
/** A target this close counts as ahead until it is abeam. */
const ABEAM_DISTANCE_M = 50;

/** Match costs up to which the car may still be on a road, and from which it surely is not. */
const PLAUSIBLE_MATCH_COST = 2;
/** When the car's road is uncertain, an alert waits until the target is this near. */
const LAST_CHANCE_LEAD_S = 9;
const MIN_LAST_CHANCE_DISTANCE_M = 80;
/** The least useful warning, including the time to recognize that the car has turned. */
const MIN_LEAD_S = 6.5;
/** The speed at which a car can take a corner, and its mean speed as it accelerates out. */
const CORNER_SPEED_MPS = 8;
const CORNER_EXIT_SPEED_MPS = 11;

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
  startConeDeg: number,
): Detection[] {
  const { position, courseDeg } = car;
  const detections: Detection[] = [];
  if (courseDeg === null) return detections;
  for (const target of targets) {
    const headingDifferenceDeg = getAngleDifferenceDeg(target.headingDeg ?? courseDeg, courseDeg);
    if (headingDifferenceDeg > KEEP_CONE_DEG) continue;
    const distanceM = getDistanceM(position, target);
    if (distanceM > rangeM) continue;
    const offCourseDeg = getAngleDifferenceDeg(getBearingDeg(position, target), courseDeg);
    if (offCourseDeg > (distanceM <= ABEAM_DISTANCE_M ? 90 : KEEP_CONE_DEG)) continue;
    const canStartAlert =
      !car.isEstimated &&
      offCourseDeg <= startConeDeg &&
      headingDifferenceDeg <= MAX_HEADING_DIFFERENCE_DEG;
    detections.push({ target, distanceM, canStartAlert });
  }
  return detections;
}

/** Whether the car can take the turn, and would then reach the target too soon for an alert. */
function needsAlertBeforeTurn({ isFork, targetDistanceM }: Turn, car: CarState): boolean {
  if (isFork) return targetDistanceM <= car.speedMps * MIN_LEAD_S;
  const canTurn = car.isBraking || car.speedMps <= CORNER_SPEED_MPS;
  return canTurn && targetDistanceM <= CORNER_EXIT_SPEED_MPS * MIN_LEAD_S;
}

function detectAlongRoad(
  start: RoadPosition,
  car: CarState,
  rangeM: number,
  isBestMatch: boolean,
): Detection[] {
  const lastChanceM = Math.max(MIN_LAST_CHANCE_DISTANCE_M, car.speedMps * LAST_CHANCE_LEAD_S);
  return findMarksAhead(start, rangeM).map(({ mark, distanceM }) => {
    const isLastChance = distanceM <= lastChanceM;
    const canStartAlert = mark.turn
      ? isLastChance && needsAlertBeforeTurn(mark.turn, car)
      : isBestMatch || isLastChance;
    return { target: mark.target, distanceM, canStartAlert };
  });
}

function detectInSet(
  set: TargetSet,
  tracking: RoadTracking,
  car: CarState,
  rangeM: number,
): Detection[] {
  const unmappedTargets = set.findUnmappedTargets(car.position, rangeM);
  const detections = detectInCone(unmappedTargets, car, rangeM, START_CONE_DEG);
  if (!set.network) return detections;
  if (isOffNetwork(tracking, set)) {
    const targets = set.findTargets(car.position, rangeM);
    return detections.concat(detectInCone(targets, car, rangeM, OFF_NETWORK_START_CONE_DEG));
  }
  for (const [index, match] of (tracking.networks.get(set)?.matches ?? []).entries()) {
    if (match.cost > PLAUSIBLE_MATCH_COST) break;
    detections.push(...detectAlongRoad(match, car, rangeM, index === 0));
  }
  return detections;
}

/** Lists the targets ahead within `rangeM`. A target can appear more than once, best first. */
export function detectTargets(
  targetSets: readonly TargetSet[],
  tracking: RoadTracking,
  car: CarState,
  rangeM: number,
): Detection[] {
  const routePosition = getRoutePosition(tracking);
  if (routePosition) return detectAlongRoad(routePosition, car, rangeM, true);
  return targetSets.flatMap((set) => detectInSet(set, tracking, car, rangeM));
}
