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

  function openDetail(): void {
    router.navigate({ pathname: '/event/[id]', params: { id: event.id, backdrop: 'map' } });
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={openDetail} style={styles.row} testID="event-row">
        <AlertBadge type={event.type} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text weight="bold" style={styles.title}>
              {translations.common.alertTypes[event.type]}
            </Text>
            {distanceM !== undefined && (
              <Text weight="bold">{formatDistance(distanceM, translations)}</Text>
            )}
          </View>
          <View style={[styles.line, styles.wrappingLine]}>
            <Text size="label" color="foregroundMuted" numberOfLines={2} style={styles.comment}>
              {event.comment || formatDirection(event, translations)}
            </Text>
            {event.isPending ? (
              <StatusLine icon="time-outline" color="caution" text={translations.events.pending} />
            ) : (
              <Text size="caption" color="foregroundMuted">
                {formatEventAge(event, serverTimeMs, translations)}
              </Text>
            )}
          </View>
        </View>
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
  texts: { flex: 1, gap: SPACING.xs / 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACING.sm },
  wrappingLine: { flexWrap: 'wrap' },
  title: { flex: 1 },
  // On a narrow screen the age moves below the comment instead of squeezing it.
  comment: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  action: { paddingRight: SPACING.sm },
});
