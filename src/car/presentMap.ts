import type { Translations } from '../i18n';
import type { CarFrame } from '../platform/carDisplay';
import type { MapMarker } from '../platform/mapView';
import type { NearbyEvent } from '../stores/eventStore';
import type { Camera } from '../types/api';
import {
  createDestinationMarker,
  createMarkers,
  getRegionAround,
  snapToRegionGrid,
} from '../utils/mapMarkers';
import { getGuidanceRoutes } from '../utils/mapRoutes';
import { getFollowViewpoint } from '../utils/mapViewpoints';
import { shiftPosition } from '../utils/mercator';
import type { AppState, CarSession, PointViewpoint } from './carSession';

const PAN_DURATION_MS = 100;

/** Reuses the last result while every argument is identical. */
function memoizeLast<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last?.args.every((value, index) => value === args[index])) {
      last = { args, result: compute(...args) };
    }
    return last.result;
  };
}

// Clustering a city's cameras or resending a long polyline to the map is too slow for every fix.
const getRoutes = memoizeLast(getGuidanceRoutes);
const getMarkersAround = memoizeLast(
  (
    cameras: readonly Camera[],
    events: readonly NearbyEvent[],
    lat: number,
    lon: number,
    zoomOffset: number,
    translations: Translations,
  ): MapMarker[] => {
    const { bounds, zoom } = getRegionAround({ lat, lon });
    return createMarkers(cameras, events, { bounds, zoom: zoom + zoomOffset }, translations);
  },
);

/** Returns the viewpoint before `session.zoomOffset` is applied. */
function getBaseViewpoint({ drive }: AppState, session: CarSession): PointViewpoint | null {
  if (session.pannedViewpoint || !drive.position) {
    return session.pannedViewpoint;
  }
  return getFollowViewpoint(drive.position, drive.courseDeg, drive.speedKmh) as PointViewpoint;
}

/** Returns the next `session.pannedViewpoint` after a drag of `deltaX` and `deltaY` points. */
export function panViewpoint(
  state: AppState,
  session: CarSession,
  deltaX: number,
  deltaY: number,
): PointViewpoint | null {
  const viewpoint = getBaseViewpoint(state, session);
  if (!viewpoint) {
    return null;
  }
  const zoom = viewpoint.zoom + session.zoomOffset;
  const target = shiftPosition(viewpoint.target, -deltaX, -deltaY, zoom, viewpoint.bearingDeg);
  return { ...viewpoint, target, durationMs: PAN_DURATION_MS };
}

export function presentMap(
  state: AppState,
  session: CarSession,
  translations: Translations,
): CarFrame['map'] {
  const { position, courseDeg } = state.drive;
  const { guidance } = state.navigation;
  const viewpoint = getBaseViewpoint(state, session);
  const markers = viewpoint
    ? getMarkersAround(
        state.cameras.cameras,
        state.events.events,
        snapToRegionGrid(viewpoint.target.lat),
        snapToRegionGrid(viewpoint.target.lon),
        Math.round(session.zoomOffset),
        translations,
      )
    : [];
  return {
    viewpoint: viewpoint && { ...viewpoint, zoom: viewpoint.zoom + session.zoomOffset },
    cursor: position && { cursorId: state.settings.cursorId, position, courseDeg: courseDeg ?? 0 },
    markers: guidance
      ? [...markers, createDestinationMarker(guidance.destination, translations)]
      : markers,
    routes: getRoutes(guidance?.route, guidance?.segmentIndex ?? 0),
  };
}
