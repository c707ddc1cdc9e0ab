import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDistanceM } from '../../engine/geometry/spherical';
import { useAppStore } from '../../hooks/useAppStore';
import { useServerTime } from '../../hooks/useServerTime';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import type { NearbyEvent } from '../../stores/eventStore';
import { SPACING } from '../../theme';
import { goBack } from '../../utils/goBack';
import { AlertBadge, Button, Card, IconButton, Text } from '../ui';
import { DeleteEventDialog } from './DeleteEventDialog';
import { EventModeration } from './EventModeration';
import { formatAuthor, formatDirection, formatEventAge } from './eventTexts';
import { ReactionBar } from './ReactionBar';
import { StatusLine } from './StatusLine';
import { VoteButtons } from './VoteButtons';

interface EventDetailProps {
  event: NearbyEvent;
}

export function EventDetail({ event }: EventDetailProps): ReactElement {
  const translations = useTranslations();
  const { common, events } = translations;
  const serverTimeMs = useServerTime();
  const position = useAppStore('drive', (state) => state.position);
  const isOffline = useAppStore('events', ({ status }) => status === 'offline');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Fixed at the tap: a pending report can merge into another event while the dialog is open.
  const [deletedEventId, setDeletedEventId] = useState<string | null>(null);
  const distanceM = position && getDistanceM(position, event);
  const facts = [
    formatAuthor(event, translations),
    formatEventAge(event, serverTimeMs, translations),
    ...(distanceM === null ? [] : [formatDistance(distanceM, translations)]),
  ];

  return (
    <>
      <View style={styles.header}>
        <AlertBadge type={event.type} size={52} />
        <View style={styles.titles}>
          <Text role="heading" size="title" weight="bold">
            {common.alertTypes[event.type]}
          </Text>
          <Text size="label" color="foregroundMuted">
            {facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join(' · ')}
          </Text>
        </View>
        {!event.isOwn && (
          <IconButton
            icon={isMenuOpen ? 'chevron-up' : 'ellipsis-horizontal'}
            accessibilityLabel={events.detail.moreActions}
            onPress={() => setIsMenuOpen(!isMenuOpen)}
          />
        )}
      </View>
      {isMenuOpen && <EventModeration event={event} onFlagged={() => setIsMenuOpen(false)} />}
      {!!event.comment && (
        <Card variant="inset" style={styles.comment}>
          <Text>{event.comment}</Text>
        </Card>
      )}
      <View style={styles.statuses}>
        <StatusLine
          icon={event.traffic_heading_deg === null ? 'swap-vertical' : 'compass-outline'}
          text={formatDirection(event, translations)}
        />
        {event.isOwn && !event.isPending && (
          <StatusLine
            icon="people-outline"
            text={events.detail.formatVoteCounts(event.confirms, event.refutes)}
          />
        )}
        {event.isPending && (
          <StatusLine icon="time-outline" color="caution" text={events.pending} />
        )}
        {isOffline && (
          <StatusLine icon="cloud-offline-outline" color="caution" text={events.detail.offline} />
        )}
      </View>
      <ReactionBar event={event} />
      {event.isOwn ? (
        <Button
          label={common.delete}
          variant="danger"
          icon="trash-outline"
          onPress={() => setDeletedEventId(event.id)}
        />
      ) : (
        <VoteButtons event={event} distanceM={distanceM} />
      )}
      <DeleteEventDialog
        eventId={deletedEventId}
        onClose={() => setDeletedEventId(null)}
        onDeleted={goBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, marginLeft: SPACING.sm + SPACING.xs },
  comment: { padding: SPACING.md },
  statuses: { gap: SPACING.xs },
});
