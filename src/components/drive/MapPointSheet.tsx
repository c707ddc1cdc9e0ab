import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDistanceM } from '../../engine/geometry/spherical';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useOpenRoutePreview } from '../../hooks/useOpenRoutePreview';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import { MAX_REPORT_DISTANCE_M } from '../../services/events/eventRules';
import { goBack } from '../../utils/goBack';
import { Button, Sheet, Text } from '../ui';

/** What a long-press on the map offers. */
export function MapPointSheet(): ReactElement {
  const params = useLocalSearchParams<{ lat: string; lon: string }>();
  const translations = useTranslations();
  const openReport = useOpenReport();
  const openRoutePreview = useOpenRoutePreview();
  const point = { lat: Number(params.lat), lon: Number(params.lon) };
  const distanceM = useAppStore(
    'drive',
    ({ position }) => position && getDistanceM(position, point),
  );
  const canReport = distanceM !== null && distanceM <= MAX_REPORT_DISTANCE_M;
  const texts = translations.drive.mapPoint;
  const address = `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;

  function reportAtPoint(): void {
    goBack();
    openReport(point);
  }

  return (
    <Sheet accessibilityLabel={texts.title} onClose={goBack} isDimmed={false}>
      <View>
        <Text role="heading" size="title" weight="bold">
          {texts.title}
        </Text>
        <Text size="label" color="foregroundMuted">
          {distanceM === null ? address : `${address} · ${formatDistance(distanceM, translations)}`}
        </Text>
      </View>
      <Button
        label={texts.routeHere}
        icon="navigate"
        onPress={() => openRoutePreview({ ...point, name: texts.title, address })}
      />
      <Button
        label={texts.reportHere}
        icon="add"
        variant="secondary"
        isDisabled={!canReport}
        onPress={reportAtPoint}
      />
      {!canReport && (
        <Text size="label" color="foregroundMuted" isCentered>
          {texts.formatTooFar(formatDistance(MAX_REPORT_DISTANCE_M, translations))}
        </Text>
      )}
    </Sheet>
  );
}
