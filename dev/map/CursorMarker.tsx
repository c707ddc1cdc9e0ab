import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import { subtractAngles } from '../../src/engine/geometry/spherical';
import type { MapCursor } from '../../src/platform/mapView';
import { MAP_CURSOR_SIZE } from '../../src/theme/imageMetrics';
import { MAP_CURSOR_IMAGES } from '../../src/theme/images';
import { setMarkerImage } from './markerElement';
import { isMotionReduced } from './reducedMotion';

/** One fix interval, so that the cursor arrives when the next fix does. */
const GLIDE_DURATION_MS = 1000;

interface CursorMarkerProps {
  map: MapLibreMap;
  cursor: MapCursor;
}

export function CursorMarker({ map, cursor }: CursorMarkerProps): null {
  const { cursorId, position, courseDeg } = cursor;
  const [overlay] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      className: 'map-cursor',
      rotation: courseDeg,
      rotationAlignment: 'map',
      pitchAlignment: 'viewport',
      subpixelPositioning: true,
    }).setLngLat(position),
  );

  useEffect(() => {
    const element = overlay.getElement();
    element.setAttribute('role', 'img');
    element.setAttribute('aria-label', `Cursor: ${cursorId}`);
    setMarkerImage(element, MAP_CURSOR_IMAGES[cursorId], MAP_CURSOR_SIZE);
  }, [overlay, cursorId]);

  useEffect(() => {
    overlay.addTo(map);
    return () => void overlay.remove();
  }, [overlay, map]);

  useEffect(() => glideMarker(overlay, { position, courseDeg }), [overlay, position, courseDeg]);

  return null;
}

/** Animates `marker` to `target` and returns a function that stops it where it is. */
function glideMarker(marker: Marker, target: Omit<MapCursor, 'cursorId'>): () => void {
  const start = { ...marker.getLngLat(), courseDeg: marker.getRotation() };
  const startTimeMs = performance.now();
  let frameId = 0;

  function drawFrame(): void {
    const elapsedMs = performance.now() - startTimeMs;
    const progress = isMotionReduced() ? 1 : Math.min(1, elapsedMs / GLIDE_DURATION_MS);
    marker.setRotation(
      start.courseDeg + subtractAngles(target.courseDeg, start.courseDeg) * progress,
    );
    marker.setLngLat({
      lat: start.lat + (target.position.lat - start.lat) * progress,
      lon: start.lng + (target.position.lon - start.lng) * progress,
    });
    if (progress < 1) {
      frameId = requestAnimationFrame(drawFrame);
    }
  }

  drawFrame();
  return () => cancelAnimationFrame(frameId);
}
