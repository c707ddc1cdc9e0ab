import Supercluster from 'supercluster';

import type { Translations } from '../i18n';
import type { MapMarker, MapViewport } from '../platform/mapView';
import type { NearbyEvent } from '../stores/eventStore';
import type { Camera } from '../types/api';
import type { BoundingBox, Coordinates } from '../types/geo';
import { getDistanceM, RADIANS_PER_DEGREE } from '../engine/geometry/spherical';

const MAX_MARKER_COUNT = 199; // With the destination marker, a map mounts at most 200.
const MAX_EVENT_MARKER_COUNT = 80;
const CLUSTER_RADIUS_POINTS = 64;
const MAP_TILE_SIZE_POINTS = 256;
/** A pair of cameras, one for each direction, keeps its own icons. */
const MIN_CLUSTER_SIZE = 3;
const FOLLOW_REGION_ZOOM = 17;
const FOLLOW_REGION_RADIUS_DEG = 0.025;
const FOLLOW_REGION_STEP_DEG = 0.01;

/** Snaps a coordinate to a grid, so that the region around the car changes about once a kilometer. */
export function snapToRegionGrid(coordinateDeg: number): number {
  return Math.round(coordinateDeg / FOLLOW_REGION_STEP_DEG) * FOLLOW_REGION_STEP_DEG;
}

/** Returns the area whose markers a map that follows the car needs. */
export function getRegionAround({ lat, lon }: Coordinates): MapViewport {
  const lonRadiusDeg = FOLLOW_REGION_RADIUS_DEG / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    zoom: FOLLOW_REGION_ZOOM,
    bounds: {
      south: lat - FOLLOW_REGION_RADIUS_DEG,
      north: lat + FOLLOW_REGION_RADIUS_DEG,
      west: lon - lonRadiusDeg,
      east: lon + lonRadiusDeg,
    },
  };
}

/** Returns the markers in `region`, with dense cameras clustered and the farthest ones left out. */
export function createMarkers(
  cameras: readonly Camera[],
  events: readonly NearbyEvent[],
  { bounds, zoom }: MapViewport,
  translations: Translations,
): MapMarker[] {
  const eventMarkers = selectNearestMarkers(
    events
      .filter((event) => isInBounds(event, bounds))
      .map((event) => createEventMarker(event, translations)),
    bounds,
    MAX_EVENT_MARKER_COUNT,
  );
  const cameraMarkers = selectNearestMarkers(
    clusterCameras(
      cameras.filter((camera) => isInBounds(camera, bounds)),
      Math.round(zoom),
      translations,
    ),
    bounds,
    MAX_MARKER_COUNT - eventMarkers.length,
  );
  return [...cameraMarkers, ...eventMarkers];
}

export function createDestinationMarker(position: Coordinates, { route }: Translations): MapMarker {
  return {
    id: 'destination',
    position,
    icon: { kind: 'destination' },
    accessibilityLabel: route.destination,
  };
}

/** Returns the id of the camera or event behind a marker that `createMarkers` made. */
export function parseMarkerId(markerId: string): { kind: string; targetId: string } {
  const separatorIndex = markerId.indexOf('/');
  return { kind: markerId.slice(0, separatorIndex), targetId: markerId.slice(separatorIndex + 1) };
}

export function createEventMarker(event: NearbyEvent, { common }: Translations): MapMarker {
  return {
    id: `event/${event.id}`,
    position: { lat: event.lat, lon: event.lon },
    icon: { kind: 'alert', type: event.type, isPending: event.isPending },
    accessibilityLabel: common.alertTypes[event.type],
  };
}

function clusterCameras(cameras: Camera[], zoom: number, translations: Translations): MapMarker[] {
  const index = new Supercluster<{ camera: Camera }>({
    minZoom: zoom,
    maxZoom: zoom,
    minPoints: MIN_CLUSTER_SIZE,
    radius: CLUSTER_RADIUS_POINTS,
    extent: MAP_TILE_SIZE_POINTS,
  }).load(
    cameras.map((camera) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [camera.lon, camera.lat] },
      properties: { camera },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    if ('cluster' in properties) {
      return {
        id: `cluster/${lat},${lon}`,
        position: { lat, lon },
        icon: { kind: 'cluster', count: properties.point_count },
        accessibilityLabel: translations.route.formatCameraCount(properties.point_count),
      };
    }
    return {
      id: `camera/${properties.camera.id}`,
      position: { lat, lon },
      icon: { kind: 'alert', type: properties.camera.kind, isPending: false },
      accessibilityLabel: translations.common.alertTypes[properties.camera.kind],
    };
  });
}

function isInBounds({ lat, lon }: Coordinates, bounds: BoundingBox): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

function selectNearestMarkers(
  markers: MapMarker[],
  bounds: BoundingBox,
  maxCount: number,
): MapMarker[] {
  if (markers.length <= maxCount) {
    return markers;
  }
  const center = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
  return markers
    .map((marker) => ({ marker, distanceM: getDistanceM(center, marker.position) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, maxCount)
    .map(({ marker }) => marker);
}
