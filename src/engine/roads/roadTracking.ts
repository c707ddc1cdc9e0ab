import type { Coordinates } from '../../types/geo';
import { selectNearbySets, type TargetSet } from '../alerts/targets';
import { trackProgress, type PolylinePoint } from '../geometry/polyline';
import { getDistanceM } from '../geometry/spherical';
import type { CarState } from '../motion';
import { isPlausibleMatch, matchRoads, type RoadMatch } from './mapMatching';
import { advanceAlongRoad, type RoadPosition } from './road';
import { createRouteRoads, type AlertRoute, type RouteRoads } from './routeRoads';

const MAX_ROUTE_DISTANCE_M = 35;
/** A route and a mapped road are the same road within the error of their simplified shapes. */
const MAX_SAME_ROAD_DISTANCE_M = 8;
/** A corner or one bad fix matches no road either, so a single miss proves nothing. */
const MIN_UNMATCHED_FIX_COUNT = 3;

interface NetworkTracking {
  /** Best first. */
  matches: readonly RoadMatch[];
  unmatchedFixCount: number;
}

interface RouteTracking {
  roads: RouteRoads;
  offsetM: number;
  /** `null` while the car is off the route. */
  point: Coordinates | null;
  /** Distance driven since the car was last located on the route. */
  offRouteDistanceM: number;
}

/** Where the car is on the route, and on the roads of each target set that has some near it. */
export interface RoadTracking {
  networks: ReadonlyMap<TargetSet, NetworkTracking>;
  route: RouteTracking | null;
}

export const INITIAL_ROAD_TRACKING: RoadTracking = { networks: new Map(), route: null };

function trackNetworks(
  previous: RoadTracking['networks'],
  car: CarState,
  targetSets: readonly TargetSet[],
): RoadTracking['networks'] {
  const networks = new Map<TargetSet, NetworkTracking>();
  for (const set of selectNearbySets(targetSets, car.position)) {
    const roads = set.network?.findRoadsNear(car.position);
    if (!roads?.length) continue;
    const tracking = previous.get(set);
    const matches = matchRoads(tracking?.matches ?? [], roads, car);
    const earlierCount = tracking?.unmatchedFixCount ?? MIN_UNMATCHED_FIX_COUNT;
    networks.set(set, { matches, unmatchedFixCount: matches.length > 0 ? 0 : earlierCount + 1 });
  }
  return networks;
}

function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  if (first === second) return true;
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

function trackRoute(
  previous: RouteTracking | null,
  car: CarState,
  route: AlertRoute,
  targetSets: readonly TargetSet[],
): RouteTracking {
  const current = previous?.roads.route === route ? previous : null;
  const roads =
    current && hasSameItems(current.roads.targetSets, targetSets)
      ? current.roads
      : createRouteRoads(route, targetSets);
  const previousOffsetM = current?.offsetM ?? route.startOffsetM;
  const drivenM = (current?.offRouteDistanceM ?? 0) + car.drivenM;
  const progress = trackProgress(route.polyline, {
    position: car.position,
    courseDeg: car.courseDeg,
    previousOffsetM,
    drivenM,
    maxDistanceM: MAX_ROUTE_DISTANCE_M,
  });
  return progress
    ? { roads, offsetM: progress.offsetM, offRouteDistanceM: 0, point: progress }
    : { roads, offsetM: previousOffsetM, offRouteDistanceM: drivenM, point: null };
}

export function updateRoadTracking(
  tracking: RoadTracking,
  car: CarState,
  route: AlertRoute | null,
  targetSets: readonly TargetSet[],
): RoadTracking {
  return {
    networks: trackNetworks(tracking.networks, car, targetSets),
    route: route && trackRoute(tracking.route, car, route, targetSets),
  };
}

export function getRoutePosition({ route }: RoadTracking): RoadPosition | null {
  return route?.point ? route.roads.getRoadPosition(route.offsetM) : null;
}

/**
 * Lists the roads of the set's approach map that the car may be on, best first. While one of them
 * is the route's road there are none, since the route tells better where the car goes.
 */
export function getPlausibleMatches(tracking: RoadTracking, set: TargetSet): RoadMatch[] {
  const matches = tracking.networks.get(set)?.matches.filter(isPlausibleMatch) ?? [];
  const routePoint = tracking.route?.point;
  const isRouteConfirmed =
    routePoint &&
    matches.some(({ point }) => getDistanceM(point, routePoint) <= MAX_SAME_ROAD_DISTANCE_M);
  return isRouteConfirmed ? [] : matches;
}

/** Whether the car is on none of the roads of the set's approach map. */
export function isOffNetwork(tracking: RoadTracking, set: TargetSet): boolean {
  return (tracking.networks.get(set)?.unmatchedFixCount ?? Infinity) >= MIN_UNMATCHED_FIX_COUNT;
}

/** Moves the car by `distanceM` along its route, or else along its most likely road. */
export function extrapolateRoadTracking(
  tracking: RoadTracking,
  distanceM: number,
): { tracking: RoadTracking; point: PolylinePoint | null } {
  const routePosition = getRoutePosition(tracking);
  let point = (routePosition && advanceAlongRoad(routePosition, distanceM))?.point ?? null;
  const route =
    tracking.route && point
      ? { ...tracking.route, offsetM: tracking.route.offsetM + distanceM }
      : null;

  const networks = new Map<TargetSet, NetworkTracking>();
  for (const [set, { matches }] of tracking.networks) {
    const [best] = matches;
    const advanced = !route && best && advanceAlongRoad(best, distanceM);
    if (!advanced) continue;
    point ??= advanced.point;
    networks.set(set, { matches: [{ ...best, ...advanced }], unmatchedFixCount: 0 });
  }
  return { tracking: { networks, route }, point };
}
