import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useEventDetail } from '../../hooks/useEventDetail';
import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import { goBack } from '../../utils/goBack';
import { EmptyState, LoadingRows, Sheet } from '../ui';
import { EventDetail } from './EventDetail';
import { EventMapBackdrop } from './EventMapBackdrop';

export function EventSheet(): ReactElement {
  const { id, backdrop } = useLocalSearchParams<{ id: string; backdrop?: string }>();
  const { common, events } = useTranslations();
  const detail = useEventDetail(id);
  const [contentHeight, setContentHeight] = useState(0);
  const isReady = detail.status === 'ready';

  return (
    <>
      {isReady && backdrop === 'map' && (
        <EventMapBackdrop event={detail.event} sheetHeight={contentHeight + SPACING.xl} />
      )}
      <Sheet
        accessibilityLabel={isReady ? common.alertTypes[detail.event.type] : events.list.title}
        isDimmed={!isReady}
        onClose={goBack}
        onContentLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {isReady && <EventDetail event={detail.event} />}
        {detail.status === 'loading' && <LoadingRows rowCount={3} />}
        {detail.status === 'gone' && (
          <EmptyState
            icon="checkmark-done-outline"
            title={events.detail.goneTitle}
            message={events.detail.goneBody}
            action={{ label: common.close, onPress: goBack }}
          />
        )}
        {detail.status === 'failed' && (
          <EmptyState
            icon="cloud-offline-outline"
            title={events.detail.failedTitle}
            message={events.detail.failedBody}
            action={{ label: common.retry, onPress: detail.retryLoad }}
          />
        )}
      </Sheet>
    </>
  );
}
