import type { Target } from '../alerts/targets';
import { getPointAt, type Polyline, type PolylinePoint } from '../geometry/polyline';

/** Bounds the walk over `getContinuation`, which can cycle, as on a roundabout. */
const MAX_CONTINUATION_COUNT = 64;

export interface Turn {
  angleDeg: number;
  targetDistanceM: number;
}

export interface RoadMark {
  target: Target;
  offsetM: number;
  /** Set when the target is on another road, which branches off at `offsetM`. */
  turn: Turn | null;
}

/** One driving direction of a mapped road, or one part of a route. */
export interface Road {
  polyline: Polyline;
  isTunnel: boolean;
  getMarks(): readonly RoadMark[];
  /** Where a car that keeps going is at the end of `polyline`. */
  getContinuation(): RoadPosition | null;
}

export interface RoadPosition {
  road: Road;
  offsetM: number;
}

export interface MarkAhead {
  mark: RoadMark;
  /** Distance to the mark's target along the road. */
  distanceM: number;
}

/** Yields the roads that a car that keeps going enters within `rangeM`. */
function* walkRoads(
  start: RoadPosition,
  rangeM: number,
): Generator<{ entry: RoadPosition; entryDistanceM: number }> {
  let entry: RoadPosition | null = start;
  let entryDistanceM = 0;
  for (let count = 0; entry && count < MAX_CONTINUATION_COUNT; count++) {
    yield { entry, entryDistanceM };
    entryDistanceM += Math.max(0, entry.road.polyline.lengthM - entry.offsetM);
    entry = entryDistanceM <= rangeM ? entry.road.getContinuation() : null;
  }
}

/** Lists the targets within `rangeM` by road, on approach paths and routes alike. */
export function findMarksAhead(start: RoadPosition, rangeM: number): MarkAhead[] {
  const marksAhead: MarkAhead[] = [];
  for (const { entry, entryDistanceM } of walkRoads(start, rangeM)) {
    for (const mark of entry.road.getMarks()) {
      if (mark.offsetM < entry.offsetM) continue;
      const distanceM =
        entryDistanceM + mark.offsetM - entry.offsetM + (mark.turn?.targetDistanceM ?? 0);
      if (distanceM <= rangeM) marksAhead.push({ mark, distanceM });
    }
  }
  return marksAhead;
}

/** Returns where a car is after `distanceM`, or `null` when the known road ends sooner. */
export function advanceAlongRoad(
  start: RoadPosition,
  distanceM: number,
): (RoadPosition & { point: PolylinePoint }) | null {
  for (const { entry, entryDistanceM } of walkRoads(start, distanceM)) {
    const offsetM = entry.offsetM + distanceM - entryDistanceM;
    const point = getPointAt(entry.road.polyline, offsetM);
    if (point) return { road: entry.road, offsetM, point };
  }
  return null;
}
