import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { LanguageContext } from '../../src/contexts/LanguageContext';
import type { MapViewProps } from '../../src/platform/mapView';
import { simulatorStore } from '../simulator/simulatorStore';
import { CursorMarker } from './CursorMarker';
import { getViewport, moveCamera } from './mapCamera';
import { listenToGestures } from './mapGestures';
import { MAP_PALETTES } from './mapPalettes';
import { createMapStyle } from './mapStyle';
import { PressableMarker } from './PressableMarker';
import { isMotionReduced } from './reducedMotion';

const MAX_COUNTRY_ZOOM = 7;

setWorkerUrl('/maplibre-gl-worker.mjs');

/** Draws the loaded OSM file with MapLibre, in place of Yandex MapKit. */
export function SimulatedMapView(props: MapViewProps): ReactNode {
  const isMapBroken = useStore(simulatorStore, (state) => state.isMapBroken);
  const { onError } = props;
  useEffect(() => {
    if (isMapBroken) {
      onError?.();
    }
  }, [isMapBroken, onError]);
  return isMapBroken ? null : <MapLibreView {...props} />;
}

function MapLibreView(props: MapViewProps): ReactNode {
  const { colorScheme, viewpoint, insets, cursor, markers, routes, onMarkerPress } = props;
  const { top, right, bottom, left } = insets;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [hasCountries, setHasCountries] = useState(false);
  const getProps = useEffectEvent(() => props);
  const language = use(LanguageContext);

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const newMap = createMap(containerRef.current, () => getProps());
    newMap.on('moveend', () => setHasCountries(newMap.getZoom() < MAX_COUNTRY_ZOOM));
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    const { apiUrl } = simulatorStore.getState();
    map?.setStyle(createMapStyle({ apiUrl, colorScheme, hasCountries, language, routes }));
  }, [map, colorScheme, hasCountries, language, routes]);

  useEffect(() => {
    if (!map || !viewpoint) {
      return;
    }
    const applyViewpoint = (): void => moveCamera(map, viewpoint, { top, right, bottom, left });
    applyViewpoint();
    return map.on('resize', applyViewpoint).unsubscribe;
  }, [map, viewpoint, top, right, bottom, left]);

  return (
    <div className="map" style={{ background: MAP_PALETTES[colorScheme].land }}>
      <div ref={containerRef} className="map-container" />
      <span className="map-credit" style={{ bottom, left, color: MAP_PALETTES[colorScheme].label }}>
        © OpenStreetMap contributors
      </span>
      {map &&
        markers.map((marker) => (
          <PressableMarker key={marker.id} map={map} marker={marker} onPress={onMarkerPress} />
        ))}
      {map && cursor && <CursorMarker map={map} cursor={cursor} />}
    </div>
  );
}

function createMap(container: HTMLElement, getProps: () => MapViewProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    attributionControl: false,
    maxPitch: 70,
    ...(isMotionReduced() && { fadeDuration: 0 }),
  });
  map.on('load', () => getProps().onLoad?.());
  map.on('moveend', () => getProps().onViewportChange?.(getViewport(map)));
  // Screenshots wait for this attribute to clear.
  map.on('render', () => container.setAttribute('aria-busy', 'true'));
  map.on('idle', () => container.removeAttribute('aria-busy'));
  listenToGestures(map, getProps);
  return map;
}
