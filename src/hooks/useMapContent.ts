import { useMemo } from 'react';

import type { MapCursor, MapMarker, MapRoute, MapViewport } from '../platform/mapView';
import { createMarkers, getRegionAround, snapToRegionGrid } from '../utils/mapMarkers';
import { getGuidanceRoutes } from '../utils/mapRoutes';
import { useAppStore } from './useAppStore';
import { useTranslations } from './useTranslations';

export function useMapCursor(): MapCursor | null {
  const cursorId = useAppStore('settings', (settings) => settings.cursorId);
  const position = useAppStore('drive', (drive) => drive.position);
  const courseDeg = useAppStore('drive', (drive) => drive.courseDeg ?? 0);
  return useMemo(
    () => position && { cursorId, position, courseDeg },
    [cursorId, position, courseDeg],
  );
}

/** Returns the markers in `viewport`, or around the car when `viewport` is `null`. */
export function useNearbyMarkers(viewport: MapViewport | null): MapMarker[] {
  const translations = useTranslations();
  const cameras = useAppStore('cameras', (state) => state.cameras);
  const events = useAppStore('events', (state) => state.events);
  const lat = useAppStore('drive', ({ position }) => position && snapToRegionGrid(position.lat));
  const lon = useAppStore('drive', ({ position }) => position && snapToRegionGrid(position.lon));
  return useMemo(() => {
    const region =
      viewport ?? (lat === null || lon === null ? null : getRegionAround({ lat, lon }));
    return region ? createMarkers(cameras, events, region, translations) : [];
  }, [cameras, events, lat, lon, translations, viewport]);
}

export function useGuidanceRoutes(): MapRoute[] {
  const route = useAppStore('navigation', ({ guidance }) => guidance?.route);
  const segmentIndex = useAppStore('navigation', ({ guidance }) => guidance?.segmentIndex ?? 0);
  return useMemo(() => getGuidanceRoutes(route, segmentIndex), [route, segmentIndex]);
}
