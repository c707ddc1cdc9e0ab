import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useGuidanceRoutes, useMapCursor, useNearbyMarkers } from '../../hooks/useMapContent';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import type { MapInsets, MapViewpoint, MapViewport } from '../../platform/mapView';
import type { Coordinates } from '../../types/geo';
import { createDestinationMarker, getRegionAround, parseMarkerId } from '../../utils/mapMarkers';
import {
  getCountryViewpoint,
  getFollowViewpoint,
  getPointViewpoint,
} from '../../utils/mapViewpoints';
import { MapFailureNotice } from './MapFailureNotice';

const CLUSTER_ZOOM_STEP = 2;

interface DriveMapProps {
  insets: MapInsets;
  isFollowing: boolean;
  onStopFollowing: () => void;
}

export function DriveMap({ insets, isFollowing, onStopFollowing }: DriveMapProps): ReactElement {
  const { MapView, device } = useServices().platform;
  const { colorScheme } = useTheme();
  const translations = useTranslations();
  const [loadAttempt, setLoadAttempt] = useState({ index: 0, hasFailed: false });
  // Where the user has taken the map; both are unused while it follows the car.
  const [freeViewpoint, setFreeViewpoint] = useState<MapViewpoint | null>(null);
  const [freeViewport, setFreeViewport] = useState<MapViewport | null>(null);
  const [pressedPoint, setPressedPoint] = useState<Coordinates | null>(null);

  const cursor = useMapCursor();
  const speedKmh = useAppStore('drive', (drive) => drive.speedKmh);
  const followViewpoint = useMemo(
    () => cursor && getFollowViewpoint(cursor.position, cursor.courseDeg, speedKmh),
    [cursor, speedKmh],
  );
  const countryViewpoint = useMemo(() => getCountryViewpoint(device.getRegionCode()), [device]);

  const destination = useAppStore('navigation', ({ guidance }) => guidance?.destination);
  const flagPosition = pressedPoint ?? destination;
  const nearbyMarkers = useNearbyMarkers(isFollowing ? null : freeViewport);
  const markers = useMemo(
    () =>
      flagPosition
        ? [...nearbyMarkers, createDestinationMarker(flagPosition, translations)]
        : nearbyMarkers,
    [nearbyMarkers, flagPosition, translations],
  );
  const routes = useGuidanceRoutes();
  useFocusEffect(useCallback(() => setPressedPoint(null), []));

  function stopFollowing(viewpoint: MapViewpoint | null): void {
    setFreeViewpoint(viewpoint);
    if (isFollowing) {
      setFreeViewport(null);
      onStopFollowing();
    }
  }

  function openMarker(markerId: string): void {
    const { kind, targetId } = parseMarkerId(markerId);
    const marker = markers.find(({ id }) => id === markerId);
    if (kind === 'camera') {
      router.push({ pathname: '/camera/[id]', params: { id: targetId } });
    } else if (kind === 'event') {
      router.push({ pathname: '/event/[id]', params: { id: targetId } });
    } else if (kind === 'cluster' && marker) {
      const { zoom } = (!isFollowing && freeViewport) || getRegionAround(marker.position);
      stopFollowing(getPointViewpoint(marker.position, zoom + CLUSTER_ZOOM_STEP));
    }
  }

  function openMapPoint(position: Coordinates): void {
    device.playHaptic('selection');
    setPressedPoint(position);
    router.push({ pathname: '/map-point', params: { ...position } });
  }

  return (
    <>
      <MapView
        key={loadAttempt.index}
        colorScheme={colorScheme}
        viewpoint={isFollowing ? (followViewpoint ?? countryViewpoint) : freeViewpoint}
        insets={insets}
        cursor={cursor}
        markers={markers}
        routes={routes}
        onLoad={() => setLoadAttempt(({ index }) => ({ index, hasFailed: false }))}
        onError={() => setLoadAttempt(({ index }) => ({ index, hasFailed: true }))}
        onPan={() => stopFollowing(null)}
        onViewportChange={isFollowing ? undefined : setFreeViewport}
        onMarkerPress={openMarker}
        onLongPress={openMapPoint}
      />
      {loadAttempt.hasFailed && (
        <MapFailureNotice
          insets={insets}
          onRetry={() => setLoadAttempt(({ index }) => ({ index: index + 1, hasFailed: false }))}
        />
      )}
    </>
  );
}
