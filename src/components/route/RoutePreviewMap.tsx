import { useMemo, useState, type ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useMapCursor } from '../../hooks/useMapContent';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import type { MapInsets, MapViewport } from '../../platform/mapView';
import type { Route } from '../../types/api';
import type { RoutePreview } from '../../types/navigation';
import { createDestinationMarker, createMarkers } from '../../utils/mapMarkers';
import { getPreviewRoutes, getRouteBounds } from '../../utils/mapRoutes';
import { getBoundsViewpoint, getPointViewpoint } from '../../utils/mapViewpoints';

const DESTINATION_ZOOM = 15;
const NO_ROUTES: Route[] = [];

interface RoutePreviewMapProps {
  preview: RoutePreview;
  insets: MapInsets;
}

/** Shows the alternatives, with the cameras and events on the selected one. */
export function RoutePreviewMap({ preview, insets }: RoutePreviewMapProps): ReactElement {
  const { platform, navigation } = useServices();
  const { colorScheme } = useTheme();
  const translations = useTranslations();
  const cursor = useMapCursor();
  const cameras = useAppStore('cameras', (state) => state.cameras);
  const events = useAppStore('events', (state) => state.events);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { destination } = preview;
  const { routes, selectedIndex } =
    preview.status === 'ready' ? preview : { routes: NO_ROUTES, selectedIndex: 0 };

  const viewpoint = useMemo(
    () =>
      routes.length > 0
        ? getBoundsViewpoint(getRouteBounds(routes))
        : getPointViewpoint(destination, DESTINATION_ZOOM),
    [routes, destination],
  );
  const mapRoutes = useMemo(() => getPreviewRoutes(routes, selectedIndex), [routes, selectedIndex]);
  const markers = useMemo(() => {
    const route = routes[selectedIndex];
    const destinationMarker = createDestinationMarker(destination, translations);
    if (!route || !viewport) {
      return [destinationMarker];
    }
    const targetIds = new Set([...route.camera_ids, ...route.event_ids]);
    const isOnRoute = ({ id }: { id: string }): boolean => targetIds.has(id);
    return [
      ...createMarkers(cameras.filter(isOnRoute), events.filter(isOnRoute), viewport, translations),
      destinationMarker,
    ];
  }, [routes, selectedIndex, destination, cameras, events, viewport, translations]);

  return (
    <platform.MapView
      colorScheme={colorScheme}
      viewpoint={viewpoint}
      insets={insets}
      cursor={cursor}
      markers={markers}
      routes={mapRoutes}
      onViewportChange={setViewport}
      onRoutePress={(routeId) => navigation.selectRoute(Number(routeId))}
    />
  );
}
