import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useNearbyEvents } from '../../hooks/useNearbyEvents';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDistance } from '../../i18n/formatters';
import { EVENT_LIST_RADIUS_M } from '../../services/events/eventRules';
import { EmptyState, LoadingRows, Screen, ScreenHeader } from '../ui';
import { EventList } from './EventList';
import { NoPositionState } from './NoPositionState';

export function EventsScreen(): ReactElement {
  const translations = useTranslations();
  const texts = translations.events.list;
  const { refreshEvents } = useServices().events;
  const status = useAppStore('events', (state) => state.status);
  const items = useNearbyEvents();
  const openReport = useOpenReport();

  function renderHeader(subtitle?: string): ReactElement {
    return <ScreenHeader variant="tab" title={texts.title} subtitle={subtitle} />;
  }

  if (!items) {
    return (
      <Screen header={renderHeader()}>
        <NoPositionState />
      </Screen>
    );
  }
  if (items.length > 0) {
    const radius = formatDistance(EVENT_LIST_RADIUS_M, translations);
    return (
      <Screen header={renderHeader(texts.formatCount(items.length, radius))} isScrollable={false}>
        <EventList items={items} isOffline={status === 'offline'} />
      </Screen>
    );
  }
  return (
    <Screen header={renderHeader(status === 'loading' ? texts.searching : undefined)}>
      {status === 'loading' && <LoadingRows />}
      {status === 'offline' && (
        <EmptyState
          icon="cloud-offline-outline"
          title={texts.offlineTitle}
          message={texts.emptyOfflineBody}
          action={{ label: translations.common.retry, onPress: refreshEvents }}
        />
      )}
      {status === 'live' && (
        <EmptyState
          icon="shield-checkmark-outline"
          title={texts.emptyTitle}
          message={texts.emptyBody}
          action={{ label: texts.report, onPress: () => openReport() }}
        />
      )}
    </Screen>
  );
}
