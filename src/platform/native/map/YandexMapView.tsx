import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Animation, Yamap, type YamapRef } from 'react-native-yamap-plus';

import type { MapViewProps } from '../../mapView';
import { computeCameraPosition, type ViewSize } from './cameraPosition';
import { initializeMapKit } from './mapKit';
import { CursorObject, MarkerObject, RouteObject } from './mapObjects';

/** MapKit has no error event, so a map that has not loaded by then counts as failed. */
const LOAD_TIMEOUT_MS = 15_000;
const LOGO_POSITION = { horizontal: 'left', vertical: 'bottom' } as const;
const LOGO_MARGIN = 8;

export function YandexMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);
  const [isInitialized, setIsInitialized] = useState(false);
  const reportError = useEffectEvent(() => props.onError?.());

  useEffect(() => {
    initializeMapKit().then(
      () => setIsInitialized(true),
      () => reportError(),
    );
  }, []);

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {isInitialized && size && size.height > 0 && <InitializedMap {...props} size={size} />}
    </View>
  );
}

function InitializedMap({
  size,
  colorScheme,
  viewpoint,
  insets: { top, right, bottom, left },
  cursor,
  markers,
  routes,
  onLoad,
  onError,
  onPan,
  onViewportChange,
  onMarkerPress,
  onRoutePress,
  onLongPress,
}: MapViewProps & { size: ViewSize }): ReactElement {
  const mapRef = useRef<YamapRef>(null);
  const isGestureActiveRef = useRef(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [initialRegion] = useState(() => {
    if (!viewpoint) {
      return undefined;
    }
    const camera = computeCameraPosition(viewpoint, size, { top, right, bottom, left });
    return {
      ...camera.center,
      zoom: camera.zoom,
      azimuth: camera.bearingDeg,
      tilt: camera.tiltDeg,
    };
  });
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (!isLoaded) {
      const timeout = setTimeout(() => reportError(), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [isLoaded]);

  useEffect(() => {
    if (!viewpoint) {
      return;
    }
    const camera = computeCameraPosition(viewpoint, size, { top, right, bottom, left });
    const isLinear = viewpoint.kind === 'point' && viewpoint.easing === 'linear';
    mapRef.current?.setCenter(
      camera.center,
      camera.zoom,
      camera.bearingDeg,
      camera.tiltDeg,
      viewpoint.durationMs / 1000,
      isLinear ? Animation.LINEAR : Animation.SMOOTH,
    );
  }, [viewpoint, size, top, right, bottom, left]);

  function handleLoad(): void {
    setIsLoaded(true);
    onLoad?.();
  }

  function handleCameraMove(reason: string, isFinished: boolean): void {
    const isGesture = reason === 'GESTURES';
    if (isGesture && !isGestureActiveRef.current) {
      onPan?.();
    }
    isGestureActiveRef.current = isGesture && !isFinished;
  }

  function reportViewport(zoom: number): void {
    mapRef.current?.getVisibleRegion(({ topLeft, topRight, bottomLeft, bottomRight }) => {
      const corners = [topLeft, topRight, bottomLeft, bottomRight];
      const lats = corners.map(({ lat }) => lat);
      const lons = corners.map(({ lon }) => lon);
      const bounds = {
        south: Math.min(...lats),
        west: Math.min(...lons),
        north: Math.max(...lats),
        east: Math.max(...lons),
      };
      onViewportChange?.({ bounds, zoom });
    });
  }

  return (
    <Yamap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      nightMode={colorScheme === 'dark'}
      logoPosition={LOGO_POSITION}
      logoPadding={{
        horizontal: PixelRatio.getPixelSizeForLayoutSize(left + LOGO_MARGIN),
        vertical: PixelRatio.getPixelSizeForLayoutSize(bottom + LOGO_MARGIN),
      }}
      onMapLoaded={handleLoad}
      onCameraPositionChange={({ nativeEvent }) =>
        handleCameraMove(nativeEvent.reason, nativeEvent.finished)
      }
      onCameraPositionChangeEnd={({ nativeEvent }) => reportViewport(nativeEvent.zoom)}
      onMapLongPress={({ nativeEvent: { lat, lon } }) => onLongPress?.({ lat, lon })}
    >
      {routes.map((route) => (
        <RouteObject
          key={route.id}
          route={route}
          colorScheme={colorScheme}
          onPress={onRoutePress}
        />
      ))}
      {markers.map((marker) => (
        <MarkerObject key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
      {cursor && <CursorObject key={cursor.cursorId} {...cursor} />}
    </Yamap>
  );
}
