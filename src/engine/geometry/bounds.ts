import type { BoundingBox, Coordinates } from '../../types/geo';
import { getMetersPerLonDegree, METERS_PER_DEGREE, subtractAngles } from './spherical';

/** Returns the box around `points`, widened by `marginM`. It is empty when there are none. */
export function getBounds(points: readonly Coordinates[], marginM: number): BoundingBox {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
  }
  const latMarginDeg = marginM / METERS_PER_DEGREE;
  const lonMarginDeg = marginM / getMetersPerLonDegree(points[0]?.lat ?? 0);
  return {
    south: bounds.south - latMarginDeg,
    west: bounds.west - lonMarginDeg,
    north: bounds.north + latMarginDeg,
    east: bounds.east + lonMarginDeg,
  };
}

/** Also correct for a box whose margin crosses the antimeridian. */
export function containsPosition(
  { south, west, north, east }: BoundingBox,
  { lat, lon }: Coordinates,
): boolean {
  if (lat < south || lat > north) return false;
  return Math.abs(subtractAngles(lon, (west + east) / 2)) <= (east - west) / 2;
}
