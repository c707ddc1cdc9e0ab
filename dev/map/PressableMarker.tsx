import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MapMarker } from '../../src/platform/mapView';
import { MARKER_SIZE } from '../../src/theme/imageMetrics';
import { getMarkerImage } from '../../src/theme/images';
import { setMarkerImage } from './markerElement';

interface PressableMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export function PressableMarker({ map, marker, onPress }: PressableMarkerProps): null {
  const [overlay] = useState(
    () =>
      new Marker({
        element: document.createElement('button'),
        className: 'map-marker',
        subpixelPositioning: true,
      }),
  );
  const handleClick = useEffectEvent((event: MouseEvent) => {
    event.stopPropagation();
    onPress?.(marker.id);
  });

  useEffect(() => {
    overlay.setLngLat(marker.position);
    overlay.getElement().setAttribute('aria-label', marker.accessibilityLabel);
    overlay.getElement().dataset.kind = marker.icon.kind;
    setMarkerImage(overlay.getElement(), getMarkerImage(marker.icon), MARKER_SIZE);
  }, [overlay, marker]);

  useEffect(() => {
    const listener = (event: MouseEvent): void => handleClick(event);
    overlay.addTo(map).getElement().addEventListener('click', listener);
    return () => overlay.remove().getElement().removeEventListener('click', listener);
  }, [overlay, map]);

  return null;
}
