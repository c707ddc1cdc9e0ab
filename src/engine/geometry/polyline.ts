import type { Coordinates } from '../../types/geo';
import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  subtractAngles,
} from './spherical';

/** A vertex with its distance from the start of the polyline. */
export interface Vertex extends Coordinates {
  offsetM: number;
}

export interface Polyline {
  vertices: readonly Vertex[];
  lengthM: number;
}

export interface PolylinePoint extends Vertex {
  /** Index of the vertex at which the point's segment starts. */
  segmentIndex: number;
  headingDeg: number;
}

export interface Projection extends PolylinePoint {
  /** Distance between the projected position and the polyline. */
  distanceM: number;
}

export interface ProjectionOptions {
  /** Only the segments that overlap the offsets `fromM` to `toM` are searched. */
  fromM?: number;
  toM?: number;
  maxDistanceM: number;
}

/** How far progress may move against the driving direction, which GPS noise requires. */
const BACKWARD_WINDOW_M = 30;
const FORWARD_WINDOW_MARGIN_M = 60;
const MAX_COURSE_DIFFERENCE_DEG = 100;
/** Meters of lateral distance that equal one degree of course difference. */
const COURSE_WEIGHT = 0.2;
/** Meters of lateral distance that equal one meter of unexpected progress. */
const PROGRESS_WEIGHT = 0.1;

/** Measures a list of `[lat, lon]` pairs. Vertex indexes equal the indexes in `points`. */
export function createPolyline(points: readonly (readonly number[])[]): Polyline {
  const vertices: Vertex[] = [];
  let previous: Vertex | undefined;
  for (const point of points) {
    const vertex = { lat: point[0] ?? 0, lon: point[1] ?? 0, offsetM: 0 };
    if (previous) vertex.offsetM = previous.offsetM + getDistanceM(previous, vertex);
    vertices.push(vertex);
    previous = vertex;
  }
  return { vertices, lengthM: previous?.offsetM ?? 0 };
}

function findSegmentIndex({ vertices }: Polyline, offsetM: number): number {
  let lowIndex = 0;
  let highIndex = vertices.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((vertices[middleIndex]?.offsetM ?? Infinity) <= offsetM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

function interpolatePoint(
  start: Vertex,
  end: Vertex,
  segmentIndex: number,
  fraction: number,
): PolylinePoint {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: subtractAngles(start.lon + subtractAngles(end.lon, start.lon) * fraction, 0),
    offsetM: start.offsetM + (end.offsetM - start.offsetM) * fraction,
    segmentIndex,
    headingDeg: getBearingDeg(start, end),
  };
}

/** Returns the point at `offsetM`, or `null` when the polyline does not reach that offset. */
export function getPointAt(polyline: Polyline, offsetM: number): PolylinePoint | null {
  const segmentIndex = findSegmentIndex(polyline, offsetM);
  const start = polyline.vertices[segmentIndex];
  const end = polyline.vertices[segmentIndex + 1];
  if (!start || !end || offsetM < 0 || offsetM > polyline.lengthM) return null;
  const fraction = (offsetM - start.offsetM) / (end.offsetM - start.offsetM || 1);
  return interpolatePoint(start, end, segmentIndex, fraction);
}

/** Returns the part between two offsets, measured from `fromM`. */
export function slicePolyline(polyline: Polyline, fromM: number, toM: number): Polyline {
  const start = getPointAt(polyline, fromM);
  const end = getPointAt(polyline, Math.min(toM, polyline.lengthM));
  if (!start || !end) return { vertices: [], lengthM: 0 };
  const innerVertices = polyline.vertices.slice(start.segmentIndex + 1, end.segmentIndex + 1);
  return {
    vertices: [start, ...innerVertices, end].map(({ lat, lon, offsetM }) => ({
      lat,
      lon,
      offsetM: offsetM - fromM,
    })),
    lengthM: end.offsetM - fromM,
  };
}

/** Returns the nearest point of each segment within `maxDistanceM`, in driving order. */
export function projectOntoSegments(
  polyline: Polyline,
  position: Coordinates,
  { fromM = 0, toM = Infinity, maxDistanceM }: ProjectionOptions,
): Projection[] {
  const { vertices } = polyline;
  const metersPerLonDegree = getMetersPerLonDegree(position.lat);
  const projections: Projection[] = [];
  for (let index = findSegmentIndex(polyline, fromM); ; index++) {
    const start = vertices[index];
    const end = vertices[index + 1];
    if (!start || !end || start.offsetM > toM) return projections;

    const lengthM = end.offsetM - start.offsetM;
    const northM = (position.lat - start.lat) * METERS_PER_DEGREE;
    if (lengthM === 0 || Math.abs(northM) > lengthM + maxDistanceM) continue;
    const eastM = subtractAngles(position.lon, start.lon) * metersPerLonDegree;
    if (Math.abs(eastM) > lengthM + maxDistanceM) continue;

    const segmentNorthM = (end.lat - start.lat) * METERS_PER_DEGREE;
    const segmentEastM = subtractAngles(end.lon, start.lon) * metersPerLonDegree;
    const dotProduct = eastM * segmentEastM + northM * segmentNorthM;
    const fraction = Math.min(1, Math.max(0, dotProduct / (lengthM * lengthM)));
    const distanceM = Math.hypot(
      eastM - fraction * segmentEastM,
      northM - fraction * segmentNorthM,
    );
    if (distanceM <= maxDistanceM) {
      projections.push(Object.assign(interpolatePoint(start, end, index, fraction), { distanceM }));
    }
  }
}

export function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | null {
  let minimumItem: Item | null = null;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}

export interface ProgressQuery {
  position: Coordinates;
  courseDeg: number | null;
  /** The last known offset of the car; 0 on a new route. */
  previousOffsetM: number;
  /** Distance driven since the car was at `previousOffsetM`. */
  drivenM: number;
  maxDistanceM: number;
}

/**
 * Locates the car on a polyline, or returns `null` when it is off it or drives against it. Only
 * offsets that `drivenM` can reach are searched, so the cost does not depend on the polyline's
 * length, and progress cannot jump to a later part that crosses or doubles back.
 */
export function trackProgress(polyline: Polyline, query: ProgressQuery): Projection | null {
  const { position, courseDeg, previousOffsetM, drivenM, maxDistanceM } = query;
  const toM = previousOffsetM + 2 * drivenM + FORWARD_WINDOW_MARGIN_M;
  const fromM = previousOffsetM - BACKWARD_WINDOW_M;
  const projections = projectOntoSegments(polyline, position, { fromM, toM, maxDistanceM });
  return findMinimum(projections, ({ distanceM, headingDeg, offsetM }) => {
    const courseDifferenceDeg = getAngleDifferenceDeg(courseDeg ?? headingDeg, headingDeg);
    if (courseDifferenceDeg > MAX_COURSE_DIFFERENCE_DEG || offsetM > toM) return Infinity;
    const progressErrorM = Math.abs(offsetM - previousOffsetM - drivenM);
    return distanceM + COURSE_WEIGHT * courseDifferenceDeg + PROGRESS_WEIGHT * progressErrorM;
  });
}
