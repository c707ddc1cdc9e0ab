import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapInsets, MapViewpoint, MapViewport } from '../../src/platform/mapView';

/** MapLibre counts zoom levels in 512-point tiles, and `MapView` in 256-point tiles. */
const ZOOM_OFFSET = 1;
const BOUNDS_MARGIN = 36;
const MIN_BOUNDS_SIZE = 40;
const MAX_BOUNDS_ZOOM = 16;

export function getViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  return {
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
    zoom: map.getZoom() + ZOOM_OFFSET,
  };
}

export function moveCamera(map: MapLibreMap, viewpoint: MapViewpoint, insets: MapInsets): void {
  const { clientHeight: height } = map.getContainer();
  const freeHeight = height - insets.top - insets.bottom;
  if (freeHeight < MIN_BOUNDS_SIZE) {
    return;
  }
  if (viewpoint.kind === 'bounds') {
    const { west, south, east, north } = viewpoint.bounds;
    const margin = Math.min(BOUNDS_MARGIN, (freeHeight - MIN_BOUNDS_SIZE) / 2);
    map.setPadding(insets).fitBounds([west, south, east, north], {
      padding: margin,
      maxZoom: MAX_BOUNDS_ZOOM,
      bearing: 0,
      pitch: 0,
      linear: true,
      duration: viewpoint.durationMs,
    });
    return;
  }
  // MapLibre draws its center midway between the top and the bottom padding.
  const anchorOffset = 2 * (insets.top + viewpoint.verticalAnchor * freeHeight) - height;
  map.easeTo({
    center: viewpoint.target,
    zoom: viewpoint.zoom - ZOOM_OFFSET,
    bearing: viewpoint.bearingDeg,
    pitch: viewpoint.tiltDeg,
    padding: { ...insets, top: Math.max(0, anchorOffset), bottom: Math.max(0, -anchorOffset) },
    duration: viewpoint.durationMs,
    ...(viewpoint.easing === 'linear' && { easing: (progress: number) => progress }),
  });
}
