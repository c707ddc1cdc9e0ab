import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { MapViewProps } from '../../src/platform/mapView';
import { ROUTE_TOUCH_LAYER_ID } from './mapStyle';

const LONG_PRESS_DELAY_MS = 500;

type GestureHandlers = Pick<MapViewProps, 'onPan' | 'onRoutePress' | 'onLongPress'>;

export function listenToGestures(map: MapLibreMap, getHandlers: () => GestureHandlers): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  const cancelLongPress = (): void => clearTimeout(longPressTimer);
  const startLongPress = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    cancelLongPress();
    longPressTimer = setTimeout(
      () => getHandlers().onLongPress?.({ lat: lngLat.lat, lon: lngLat.lng }),
      LONG_PRESS_DELAY_MS,
    );
  };

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  map.on('mouseup', cancelLongPress);
  map.on('touchend', cancelLongPress);
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) {
      cancelLongPress();
      getHandlers().onPan?.();
    }
  });
  map.on('click', ROUTE_TOUCH_LAYER_ID, ({ features }) =>
    getHandlers().onRoutePress?.(features?.[0]?.properties.id),
  );
}
