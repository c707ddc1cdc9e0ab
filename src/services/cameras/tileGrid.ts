import { getPointAt, type Polyline } from '../../engine/geometry/polyline';
import type { Coordinates } from '../../types/geo';

const TILE_SIZE_DEG = 0.5;
/** At least 2 km of longitude up to latitude 70°, which exceeds the longest alert distance. */
const ALERT_RANGE_DEG = 0.055;
const ROUTE_SAMPLE_INTERVAL_M = 2000;

/** Returns the name of the tile that contains a position: its south-west corner. */
export function getTileKey({ lat, lon }: Coordinates): string {
  const clampedLat = Math.max(-90, Math.min(lat, 90 - TILE_SIZE_DEG));
  const wrappedLon = ((lon + 540) % 360) - 180;
  return [clampedLat, wrappedLon]
    .map((degrees) => Math.floor(degrees / TILE_SIZE_DEG) * TILE_SIZE_DEG)
    .join(',');
}

/** Returns the tiles whose cameras can alert at a position, its own tile first. */
export function getTileKeysInAlertRange(position: Coordinates): string[] {
  return getTileKeysAround(position, ALERT_RANGE_DEG);
}

/** Returns a position's tile and its neighbors, those in alert range first. */
export function getNeighborhoodTileKeys(position: Coordinates): string[] {
  const neighborKeys = getTileKeysAround(position, TILE_SIZE_DEG);
  return [...new Set([...getTileKeysInAlertRange(position), ...neighborKeys])];
}

/** Returns the tiles in alert range of a route, in driving order. */
export function getRouteTileKeys(polyline: Polyline): string[] {
  const keys = new Set<string>();
  for (let offsetM = 0; offsetM <= polyline.lengthM; offsetM += ROUTE_SAMPLE_INTERVAL_M) {
    const point = getPointAt(polyline, offsetM);
    (point ? getTileKeysInAlertRange(point) : []).forEach((key) => keys.add(key));
  }
  return [...keys];
}

function getTileKeysAround({ lat, lon }: Coordinates, radiusDeg: number): string[] {
  const offsets = [0, -radiusDeg, radiusDeg];
  const keys = offsets.flatMap((latOffset) =>
    offsets.map((lonOffset) => getTileKey({ lat: lat + latOffset, lon: lon + lonOffset })),
  );
  return [...new Set(keys)];
}
