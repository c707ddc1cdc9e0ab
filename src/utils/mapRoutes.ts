import type { MapRoute } from '../platform/mapView';
import type { Route } from '../types/api';
import type { BoundingBox } from '../types/geo';

/** Returns the part of `route` from the car's segment to the destination. */
export function getGuidanceRoutes(route: Route | undefined, segmentIndex: number): MapRoute[] {
  if (!route) {
    return [];
  }
  return [{ id: 'guidance', polyline: route.polyline.slice(segmentIndex), isSelected: true }];
}

/** Returns the alternatives, each with its index as its id. */
export function getPreviewRoutes(routes: readonly Route[], selectedIndex: number): MapRoute[] {
  return routes.map(({ polyline }, index) => ({
    id: String(index),
    polyline,
    isSelected: index === selectedIndex,
  }));
}

export function getRouteBounds(routes: readonly Route[]): BoundingBox {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const [lat, lon] of routes.flatMap((route) => route.polyline)) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}
