import countryViews from '../../assets/countryViews.json';
import { getMetersPerLonDegree } from '../engine/geometry/spherical';
import type { MapViewpoint } from '../platform/mapView';
import type { BoundingBox, Coordinates } from '../types/geo';

const STANDSTILL_ZOOM = 17;
const MOTORWAY_ZOOM = 15.4;
const MOTORWAY_SPEED_KMH = 120;
const FOLLOW_TILT_DEG = 55;
const FOLLOW_ANCHOR = 0.88;
const FIX_INTERVAL_MS = 1000;
const TRANSITION_MS = 500;
const WORLD_ZOOM = 2;
const COUNTRY_MARGIN_FACTOR = 1.2;

/** Heading-up and tilted, with the car near the bottom edge; zooms out as speed rises. */
export function getFollowViewpoint(
  position: Coordinates,
  courseDeg: number | null,
  speedKmh: number | null,
): MapViewpoint {
  const speedFraction = Math.min(1, (speedKmh ?? 0) / MOTORWAY_SPEED_KMH);
  return {
    kind: 'point',
    target: position,
    verticalAnchor: FOLLOW_ANCHOR,
    zoom: STANDSTILL_ZOOM + (MOTORWAY_ZOOM - STANDSTILL_ZOOM) * speedFraction,
    bearingDeg: courseDeg ?? 0,
    tiltDeg: FOLLOW_TILT_DEG,
    easing: 'linear',
    durationMs: FIX_INTERVAL_MS,
  };
}

/** North-up and flat, centered on `target`. */
export function getPointViewpoint(target: Coordinates, zoom: number): MapViewpoint {
  return {
    kind: 'point',
    target,
    verticalAnchor: 0.5,
    zoom,
    bearingDeg: 0,
    tiltDeg: 0,
    easing: 'smooth',
    durationMs: TRANSITION_MS,
  };
}

export function getBoundsViewpoint(bounds: BoundingBox): MapViewpoint {
  return { kind: 'bounds', bounds, durationMs: TRANSITION_MS };
}

/** Shows the country of `regionCode`, or the world when that is unknown. */
export function getCountryViewpoint(regionCode: string | null): MapViewpoint {
  const views: Record<string, Coordinates & { sideKm: number }> = countryViews;
  const country = views[regionCode ?? ''];
  if (!country) {
    return { ...getPointViewpoint({ lat: 30, lon: 10 }, WORLD_ZOOM), durationMs: 0 };
  }
  const viewWidthM = country.sideKm * 1000 * COUNTRY_MARGIN_FACTOR;
  const worldWidthM = 360 * getMetersPerLonDegree(country.lat);
  return { ...getPointViewpoint(country, Math.log2(worldWidthM / viewWidthM)), durationMs: 0 };
}
