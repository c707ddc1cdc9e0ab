import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Image, PixelRatio, type ImageRequireSource } from 'react-native';
import { Marker, Polyline, type MarkerRef } from 'react-native-yamap-plus';

import { COLORS } from '../../../theme/colors';
import { IMAGE_DENSITY } from '../../../theme/imageMetrics';
import { getMarkerImage, MAP_CURSOR_IMAGES } from '../../../theme/images';
import type { ColorScheme } from '../../../types/common';
import type { MapCursor, MapMarker, MapRoute } from '../../mapView';

const Z_INDEXES = { alternativeRoute: 1, selectedRoute: 2, marker: 3, cursor: 4 };
/** The interval between fixes. */
const GLIDE_DURATION_MS = 1000;

/** MapKit draws one image pixel on one screen pixel. */
function getIconScale(image: ImageRequireSource): number {
  // A release build on Android loads a resource by name, already enlarged by the screen density.
  const isAndroidResource = !Image.resolveAssetSource(image)?.uri?.includes(':');
  return (isAndroidResource ? 1 : PixelRatio.get()) / IMAGE_DENSITY;
}

/** Give it a `key` that changes with the image: any prop change resets the marker to `point`. */
export function CursorObject({ cursorId, position, courseDeg }: MapCursor): ReactElement {
  const markerRef = useRef<MarkerRef>(null);
  const [initialPosition] = useState(position);
  const { lat, lon } = position;
  const image = MAP_CURSOR_IMAGES[cursorId];

  useEffect(() => {
    markerRef.current?.animatedMoveTo({ lat, lon }, GLIDE_DURATION_MS);
    // The patched library turns along the shortest arc.
    markerRef.current?.animatedRotateTo(courseDeg, GLIDE_DURATION_MS);
  }, [lat, lon, courseDeg]);

  return (
    <Marker
      ref={markerRef}
      point={initialPosition}
      source={image}
      scale={getIconScale(image)}
      zIndex={Z_INDEXES.cursor}
      rotated
    />
  );
}

interface MarkerObjectProps {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export const MarkerObject = memo(function MarkerObject({ marker, onPress }: MarkerObjectProps) {
  const image = getMarkerImage(marker.icon);
  return (
    <Marker
      point={{ lat: marker.position.lat, lon: marker.position.lon }}
      source={image}
      scale={getIconScale(image)}
      zIndex={Z_INDEXES.marker}
      onPress={() => onPress?.(marker.id)}
      handled
    />
  );
});

interface RouteObjectProps {
  route: MapRoute;
  colorScheme: ColorScheme;
  onPress?: (routeId: string) => void;
}

export function RouteObject({ route, colorScheme, onPress }: RouteObjectProps): ReactElement {
  const colors = COLORS[colorScheme];
  const points = useMemo(
    () => route.polyline.map(([lat, lon]) => ({ lat, lon })),
    [route.polyline],
  );
  return (
    <Polyline
      points={points}
      strokeColor={route.isSelected ? colors.brand : colors.routeAlternative}
      strokeWidth={route.isSelected ? 7 : 6}
      outlineColor={route.isSelected ? colors.brandFillStrong : colors.surface}
      outlineWidth={1}
      zIndex={route.isSelected ? Z_INDEXES.selectedRoute : Z_INDEXES.alternativeRoute}
      onPress={() => onPress?.(route.id)}
      handled
    />
  );
}
