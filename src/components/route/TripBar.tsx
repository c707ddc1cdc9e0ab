import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance, formatDuration, formatTime } from '../../i18n/formatters';
import { RADII, SPACING } from '../../theme';
import { Button, Card, Text } from '../ui';

/** The arrival time, what remains of the route, and End. */
export function TripBar(): ReactElement | null {
  const { navigation, platform } = useServices();
  const translations = useTranslations();
  const guidance = useAppStore('navigation', (state) => state.guidance);
  if (!guidance) {
    return null;
  }
  const { route } = translations;
  const hasArrived = guidance.status === 'arrived';
  const arrivalTime = formatTime(
    platform.device.getTimeMs() + guidance.remainingDurationS * 1000,
    translations,
  );
  const remainder = [
    formatDuration(guidance.remainingDurationS, translations),
    formatDistance(guidance.remainingDistanceM, translations),
    route.formatCameraCount(guidance.remainingCameraCount),
  ].join(' · ');
  return (
    <Card testID="trip-bar" variant="floating" style={styles.bar}>
      <View style={styles.texts}>
        <Text size={hasArrived ? 'subtitle' : 'heading'} weight="bold" numberOfLines={1}>
          {hasArrived ? guidance.destination.name : arrivalTime}
        </Text>
        <Text size="label" color="foregroundMuted" numberOfLines={2}>
          {hasArrived ? guidance.destination.address : remainder}
        </Text>
      </View>
      <Button
        label={hasArrived ? route.guidance.done : route.guidance.end}
        variant={hasArrived ? 'primary' : 'danger'}
        onPress={() => navigation.endGuidance()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.xl,
  },
  texts: { flex: 1 },
  button: { minWidth: 80 },
});
