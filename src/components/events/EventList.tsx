import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventWithDistance } from '../../hooks/useNearbyEvents';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import type { EventType } from '../../types/api';
import { Banner, EmptyState } from '../ui';
import { EventRow } from './EventRow';
import { EventTypeFilter } from './EventTypeFilter';

/** A new nearest event must appear at the top, not above the scrolled position. */
const SCROLL_ANCHORING = { disabled: true };

interface EventListProps {
  items: EventWithDistance[];
  isOffline: boolean;
}

export function EventList({ items, isOffline }: EventListProps): ReactElement {
  const texts = useTranslations().events.list;
  const [selectedType, setSelectedType] = useState<EventType | null>(null);
  const serverTimeMs = useServerTime();
  const refresh = useMutation({ mutationFn: useServices().events.refreshEvents });

  return (
    <>
      <EventTypeFilter value={selectedType} onChange={setSelectedType} />
      {isOffline && (
        <View style={styles.banner}>
          <Banner
            icon="cloud-offline-outline"
            title={texts.offlineTitle}
            message={texts.offlineBody}
          />
        </View>
      )}
      <FlashList
        key={selectedType}
        data={items.filter(({ event }) => !selectedType || event.type === selectedType)}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => <EventRow {...item} serverTimeMs={serverTimeMs} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title={texts.emptyTitle}
            message={texts.emptyFilterBody}
            action={{ label: texts.showAll, onPress: () => setSelectedType(null) }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
