import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import type { NearbyEvent } from '../../stores/eventStore';
import { SPACING } from '../../theme';
import { AlertBadge, Card, Text, Touchable } from '../ui';
import { formatDirection, formatEventAge } from './eventTexts';
import { StatusLine } from './StatusLine';

interface EventRowProps {
  event: NearbyEvent;
  serverTimeMs: number;
  distanceM?: number;
  /** A button beside the pressable part of the row. */
  action?: ReactNode;
}

export function EventRow({ event, serverTimeMs, distanceM, action }: EventRowProps): ReactElement {
  const translations = useTranslations();
  const age = formatEventAge(event, serverTimeMs, translations);

  function openDetail(): void {
    router.navigate({ pathname: '/event/[id]', params: { id: event.id, backdrop: 'map' } });
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={openDetail} style={styles.row} testID="event-row">
        <AlertBadge type={event.type} />
        <View style={styles.texts}>
          <Text weight="bold">{translations.common.alertTypes[event.type]}</Text>
          <Text size="label" color="foregroundMuted" numberOfLines={2}>
            {event.comment || formatDirection(event, translations)}
          </Text>
          {event.isPending && (
            <StatusLine icon="time-outline" color="caution" text={translations.events.pending} />
          )}
          {distanceM === undefined && !event.isPending && (
            <StatusLine icon="time-outline" text={age} />
          )}
        </View>
        {distanceM !== undefined && (
          <View style={styles.figures}>
            <Text weight="bold">{formatDistance(distanceM, translations)}</Text>
            <Text size="caption" color="foregroundMuted" style={styles.age}>
              {age}
            </Text>
          </View>
        )}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '30%' },
  age: { textAlign: 'right' },
  action: { paddingRight: SPACING.sm },
});
