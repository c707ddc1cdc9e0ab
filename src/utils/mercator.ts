import { RADIANS_PER_DEGREE, subtractAngles } from '../engine/geometry/spherical';
import type { Coordinates } from '../types/geo';

const TILE_SIZE = 256;

/** Web Mercator points at zoom 0, from the world's center: `x` grows east and `y` grows south. */
interface WorldPoint {
  x: number;
  y: number;
}

export function projectPosition({ lat, lon }: Coordinates): WorldPoint {
  return {
    x: (lon / 360) * TILE_SIZE,
    y: (-Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * TILE_SIZE,
  };
}

export function unprojectPosition({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((-y / TILE_SIZE) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: subtractAngles((x / TILE_SIZE) * 360, 0),
  };
}

/** Returns what an untilted map draws `deltaX` points right of and `deltaY` below `position`. */
export function shiftPosition(
  position: Coordinates,
  deltaX: number,
  deltaY: number,
  zoom: number,
  bearingDeg: number,
): Coordinates {
  const { x, y } = projectPosition(position);
  const sin = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return unprojectPosition({
    x: x + (deltaX * cos - deltaY * sin) / 2 ** zoom,
    y: y + (deltaX * sin + deltaY * cos) / 2 ** zoom,
  });
}
