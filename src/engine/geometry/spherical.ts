import type { Coordinates } from '../../types/geo';

export const METERS_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the difference of two angles or longitudes, in [-180, 180]. */
export function subtractAngles(angleDeg: number, otherAngleDeg: number): number {
  const differenceDeg = angleDeg - otherAngleDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}

/** Returns the smaller angle between two headings, in [0, 180]. */
export function getAngleDifferenceDeg(headingDeg: number, otherHeadingDeg: number): number {
  return Math.abs(subtractAngles(headingDeg, otherHeadingDeg));
}

export function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

function getEastOffsetM(from: Coordinates, to: Coordinates): number {
  return subtractAngles(to.lon, from.lon) * getMetersPerLonDegree((from.lat + to.lat) / 2);
}

/** Returns the equirectangular distance, within 0.1% of the great circle up to 100 km. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return Math.hypot(getEastOffsetM(from, to), (to.lat - from.lat) * METERS_PER_DEGREE);
}

/** Returns the bearing clockwise from north, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const bearingRad = Math.atan2(getEastOffsetM(from, to), (to.lat - from.lat) * METERS_PER_DEGREE);
  return (bearingRad / RADIANS_PER_DEGREE + 360) % 360;
}

export function movePosition(
  from: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const lonOffsetDeg = (distanceM * Math.sin(bearingRad)) / getMetersPerLonDegree(from.lat);
  return {
    lat: from.lat + (distanceM * Math.cos(bearingRad)) / METERS_PER_DEGREE,
    lon: subtractAngles(from.lon + lonOffsetDeg, 0),
  };
}
