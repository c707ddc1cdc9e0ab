import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import type { NearbyEvent } from '../../stores/eventStore';
import { createEventMarker } from '../../utils/mapMarkers';
import { getPointViewpoint } from '../../utils/mapViewpoints';

const STREET_ZOOM = 16;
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
  const { top, left, right } = useSafeAreaInsets();
  const { lat, lon } = event;
  const view = useMemo(
    () => ({
      viewpoint: getPointViewpoint({ lat, lon }, STREET_ZOOM),
      insets: { top, left, right, bottom: sheetHeight },
    }),
    [lat, lon, top, left, right, sheetHeight],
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
