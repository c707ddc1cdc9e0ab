import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenSize } from '../../hooks/useScreenSize';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import type { NearbyEvent } from '../../stores/eventStore';
import { MAX_CONTENT_WIDTH } from '../../theme';
import { createEventMarker } from '../../utils/mapMarkers';
import { getPointViewpoint } from '../../utils/mapViewpoints';

const STREET_ZOOM = 16;
/** The map keeps this much to center in when the sheet covers nearly the whole screen. */
const MIN_MAP_HEIGHT = 80;
const NO_ROUTES = [] as const;

interface EventMapBackdropProps {
  event: NearbyEvent;
  sheetHeight: number;
}

/** Shows where an event is, behind its sheet, when the sheet was not opened over Drive's map. */
export function EventMapBackdrop({ event, sheetHeight }: EventMapBackdropProps): ReactElement {
  const { MapView } = useServices().platform;
  const { colors, colorScheme } = useTheme();
  const translations = useTranslations();
  const safeArea = useSafeAreaInsets();
  const { width, height, isLandscape } = useScreenSize();
  const { lat, lon } = event;
  const view = useMemo(
    () => ({
      viewpoint: getPointViewpoint({ lat, lon }, STREET_ZOOM),
      // In landscape the sheet is as tall as the screen, and the event is shown to its left.
      insets: isLandscape
        ? { ...safeArea, right: (width + MAX_CONTENT_WIDTH) / 2 }
        : { ...safeArea, bottom: Math.min(sheetHeight, height - MIN_MAP_HEIGHT) },
    }),
    [lat, lon, safeArea, width, height, isLandscape, sheetHeight],
  );

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <MapView
        {...view}
        colorScheme={colorScheme}
        cursor={null}
        markers={[createEventMarker(event, translations)]}
        routes={NO_ROUTES}
      />
    </Animated.View>
  );
}
