import type { Coordinates } from '../../types/geo';
import { projectOntoSegments, type Projection } from '../geometry/polyline';
import {
  getAngleDifferenceDeg,
  getDistanceM,
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
} from '../geometry/spherical';
import type { CarState } from '../motion';
import type { Road, RoadPosition } from './road';

const MAX_MATCH_DISTANCE_M = 35;
const MAX_COURSE_DIFFERENCE_DEG = 60;
/** Standard deviations of the position error, of its change between fixes, and of the course. */
const POSITION_SIGMA_M = 16;
const POSITION_DRIFT_SIGMA_M = 4;
const COURSE_SIGMA_DEG = 12;
/** Cost of moving between two roads where neither starts or ends. */
const ROAD_CHANGE_COST = 3;
const ROAD_END_MARGIN_M = 30;
/** Cost of receiving a fix underground. */
const TUNNEL_COST = 1;
/** Old evidence fades, or a small constant GPS bias would add up to certainty. */
const COST_DECAY = 0.95;
const MAX_COST = 12;
const MAX_PLAUSIBLE_COST = 2;

/** One hypothesis of which road the car is on. */
export interface RoadMatch extends RoadPosition {
  point: Coordinates;
  /** The GPS error that the hypothesis implies. */
  errorEastM: number;
  errorNorthM: number;
  /** Negative log-likelihood relative to the best hypothesis, which has 0. */
  cost: number;
}

/** Quadratic near zero and linear in the tails, so that one bad fix cannot decide a match. */
function getDeviationCost(deviation: number, sigma: number): number {
  return Math.hypot(1, deviation / sigma) - 1;
}

/**
 * GPS error drifts slowly, so a change of road is cheap only where the two roads meet: a step to
 * a parallel carriageway would need the error to jump by the distance between them.
 */
function getTransitionCost(from: RoadMatch, to: RoadMatch, drivenM: number): number {
  const driftM = Math.hypot(to.errorEastM - from.errorEastM, to.errorNorthM - from.errorNorthM);
  const marginM = drivenM + ROAD_END_MARGIN_M;
  const isConnected =
    from.road === to.road ||
    to.offsetM <= marginM ||
    from.road.polyline.lengthM - from.offsetM <= marginM;
  return getDeviationCost(driftM, POSITION_DRIFT_SIGMA_M) + (isConnected ? 0 : ROAD_CHANGE_COST);
}

function matchRoad(road: Road, car: CarState, courseDeg: number): RoadMatch | null {
  const { position } = car;
  let best: Projection | null = null;
  let bestCost = Infinity;
  const options = { maxDistanceM: MAX_MATCH_DISTANCE_M };
  for (const projection of projectOntoSegments(road.polyline, position, options)) {
    const courseDifferenceDeg = getAngleDifferenceDeg(courseDeg, projection.headingDeg);
    const cost =
      getDeviationCost(projection.distanceM, POSITION_SIGMA_M) +
      getDeviationCost(courseDifferenceDeg, COURSE_SIGMA_DEG);
    if (courseDifferenceDeg <= MAX_COURSE_DIFFERENCE_DEG && cost < bestCost) {
      best = projection;
      bestCost = cost;
    }
  }
  return (
    best && {
      road,
      offsetM: best.offsetM,
      point: best,
      errorEastM: (position.lon - best.lon) * getMetersPerLonDegree(position.lat),
      errorNorthM: (position.lat - best.lat) * METERS_PER_DEGREE,
      cost: bestCost + (road.isTunnel ? TUNNEL_COST : 0),
    }
  );
}

/** Whether the hypothesis is nearly as likely as the best one. */
export function isPlausibleMatch(match: RoadMatch): boolean {
  return match.cost <= MAX_PLAUSIBLE_COST;
}

/** One step of the Viterbi algorithm. Returns the hypotheses worth keeping, best first. */
export function matchRoads(
  previousMatches: readonly RoadMatch[],
  roads: readonly Road[],
  car: CarState,
): readonly RoadMatch[] {
  if (car.courseDeg === null) return [];
  // A stopped car repeats the same error, which is no new evidence.
  const [previousBest] = previousMatches;
  const isStopped =
    car.drivenM === 0 &&
    previousBest !== undefined &&
    getDistanceM(previousBest.point, car.position) <= MAX_MATCH_DISTANCE_M;
  if (isStopped) return previousMatches;

  const matches: RoadMatch[] = [];
  for (const road of roads) {
    const match = matchRoad(road, car, car.courseDeg);
    if (!match) continue;
    const pathCosts = previousMatches.map(
      (previous) => COST_DECAY * previous.cost + getTransitionCost(previous, match, car.drivenM),
    );
    if (pathCosts.length > 0) match.cost += Math.min(...pathCosts);
    matches.push(match);
  }
  matches.sort((first, second) => first.cost - second.cost);
  const bestCost = matches[0]?.cost ?? 0;
  for (const match of matches) match.cost -= bestCost;
  return matches.filter((match) => match.cost <= MAX_COST);
}
