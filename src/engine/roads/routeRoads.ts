import type { Route } from '../../types/api';
import { affectsHeading, selectNearbySets, type Target, type TargetSet } from '../alerts/targets';
import {
  createPolyline,
  findMinimum,
  getPointAt,
  projectOntoSegments,
  slicePolyline,
  type Polyline,
} from '../geometry/polyline';
import { getDistanceM } from '../geometry/spherical';
import { createLazyValue, memoize } from '../memoize';
import type { Road, RoadMark, RoadPosition } from './road';

/** A route is cut into parts, so that placing its targets costs the same at any route length. */
const PART_LENGTH_M = 250;
/** A target belongs to the part with its nearest point, which may lie in a neighboring part. */
const PART_OVERLAP_M = 80;
const MAX_LISTED_TARGET_DISTANCE_M = 60;
const MAX_UNLISTED_TARGET_DISTANCE_M = 15;
const SEARCH_RADIUS_M = PART_LENGTH_M + MAX_LISTED_TARGET_DISTANCE_M;

export interface AlertRoute {
  polyline: Polyline;
  targetIds: ReadonlySet<string>;
  /** Cameras that were downloaded after the route was planned, so that it cannot list them. */
  addedCameraIds: ReadonlySet<string>;
  /** Where the search for the car begins; above 0 for a route that is resumed. */
  startOffsetM: number;
}

export function createAlertRoute(
  route: Pick<Route, 'polyline' | 'camera_ids' | 'event_ids'>,
  startOffsetM = 0,
  addedCameraIds: readonly string[] = [],
): AlertRoute {
  return {
    polyline: createPolyline(route.polyline),
    targetIds: new Set([...route.camera_ids, ...route.event_ids]),
    addedCameraIds: new Set(addedCameraIds),
    startOffsetM,
  };
}

/** A route as a chain of roads that carry the targets of `targetSets`. */
export interface RouteRoads {
  route: AlertRoute;
  targetSets: readonly TargetSet[];
  getRoadPosition(routeOffsetM: number): RoadPosition;
}

function findTargetOffsetM(route: AlertRoute, target: Target, startM: number): number | null {
  const isListed = route.targetIds.has(target.id);
  // An event reported after the route was planned cannot be listed.
  if (!isListed && target.isCamera && !route.addedCameraIds.has(target.id)) return null;
  const projections = projectOntoSegments(route.polyline, target, {
    fromM: startM - PART_OVERLAP_M,
    toM: startM + PART_LENGTH_M + PART_OVERLAP_M,
    maxDistanceM: isListed ? MAX_LISTED_TARGET_DISTANCE_M : MAX_UNLISTED_TARGET_DISTANCE_M,
  }).filter(({ headingDeg }) => affectsHeading(target, headingDeg));
  const nearest = findMinimum(projections, ({ distanceM }) => distanceM);
  const offsetM = (nearest?.offsetM ?? -1) - startM;
  return offsetM >= 0 && offsetM < PART_LENGTH_M ? offsetM : null;
}

export function createRouteRoads(route: AlertRoute, targetSets: readonly TargetSet[]): RouteRoads {
  function findMarks(startM: number): RoadMark[] {
    const start = getPointAt(route.polyline, startM);
    if (!start) return [];
    return selectNearbySets(targetSets, start)
      .flatMap((set) => set.findTargets(start, SEARCH_RADIUS_M))
      .filter((target) => getDistanceM(start, target) <= SEARCH_RADIUS_M)
      .flatMap((target) => {
        const offsetM = findTargetOffsetM(route, target, startM);
        return offsetM === null ? [] : [{ target, offsetM, turn: null }];
      });
  }

  const getPart = memoize((partIndex: number): Road => {
    const startM = partIndex * PART_LENGTH_M;
    const endM = startM + PART_LENGTH_M;
    return {
      polyline: slicePolyline(route.polyline, startM, endM),
      isTunnel: false,
      getMarks: createLazyValue(() => findMarks(startM)),
      getContinuation: () =>
        endM < route.polyline.lengthM ? { road: getPart(partIndex + 1), offsetM: 0 } : null,
    };
  });

  return {
    route,
    targetSets,
    getRoadPosition: (routeOffsetM) => ({
      road: getPart(Math.floor(routeOffsetM / PART_LENGTH_M)),
      offsetM: routeOffsetM % PART_LENGTH_M,
    }),
  };
}
