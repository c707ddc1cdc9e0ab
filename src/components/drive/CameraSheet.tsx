import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { goBack } from '../../utils/goBack';
import { AlertBadge, Button, Card, EmptyState, ListRow, Sheet, Text } from '../ui';
import { LimitSign } from './LimitSign';

export function CameraSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const translations = useTranslations();
  const cameras = useAppStore('cameras', (state) => state.cameras);
  const camera = cameras.find((candidate) => candidate.id === id);
  const { common } = translations;
  const texts = translations.drive.camera;

  if (!camera) {
    return (
      <Sheet accessibilityLabel={texts.notFound.title} onClose={goBack}>
        <EmptyState
          icon="videocam-off-outline"
          {...texts.notFound}
          action={{ label: common.close, onPress: goBack }}
        />
      </Sheet>
    );
  }

  const { kind, heading_deg: headingDeg, speed_limit_kmh: limitKmh } = camera;
  const direction =
    headingDeg === null
      ? texts.anyDirection
      : texts.compassDirections[Math.round(headingDeg / 45) % 8];
  return (
    <Sheet accessibilityLabel={common.alertTypes[kind]} onClose={goBack} isDimmed={false}>
      <View style={styles.header}>
        <AlertBadge type={kind} size={56} />
        <View style={styles.titles}>
          <Text role="heading" size="title" weight="bold">
            {common.alertTypes[kind]}
          </Text>
          <Text size="label" color="foregroundMuted">
            {limitKmh === null ? texts.unknownLimit : translations.drive.formatLimitLabel(limitKmh)}
          </Text>
        </View>
        {limitKmh !== null && <LimitSign limitKmh={limitKmh} />}
      </View>
      <Card variant="inset">
        <ListRow icon="compass-outline" title={texts.direction} value={direction} />
        <ListRow
          icon="server-outline"
          title={texts.source}
          value={texts.sourceNames.get(camera.source) ?? camera.source}
        />
        <ListRow
          icon="calendar-outline"
          title={texts.updated}
          value={formatDate(Date.parse(camera.updated_at), translations)}
        />
      </Card>
      <Button label={common.close} variant="secondary" onPress={goBack} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xs },
  titles: { flex: 1 },
});
