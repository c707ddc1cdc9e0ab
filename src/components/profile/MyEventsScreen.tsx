import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useOwnEvents } from '../../hooks/useOwnEvents';
import { useServerTime } from '../../hooks/useServerTime';
import { useTranslations } from '../../hooks/useTranslations';
import { getAccountErrorMessage } from '../../services/account/accountErrors';
import { SignedOutState } from '../account/SignedOutState';
import { DeleteEventDialog } from '../events/DeleteEventDialog';
import { EventRow } from '../events/EventRow';
import { Banner, EmptyState, IconButton, LoadingRows, Screen, ScreenHeader } from '../ui';

export function MyEventsScreen(): ReactElement {
  const { myEvents } = useTranslations().account;
  const isSignedIn = useAppStore('session', ({ user }) => user !== null);
  return (
    <Screen header={<ScreenHeader title={myEvents.title} />}>
      {isSignedIn ? <OwnEventList /> : <SignedOutState />}
    </Screen>
  );
}

function OwnEventList(): ReactElement {
  const translations = useTranslations();
  const { account, common } = translations;
  const texts = account.myEvents;
  const { events, query } = useOwnEvents();
  const serverTimeMs = useServerTime();
  const [deletingEventId, setDeletingEventId] = useState<string | null>(null);
  const retryAction = { label: common.retry, onPress: () => void query.refetch() };

  if (events.length === 0 && query.isLoading) {
    return <LoadingRows rowCount={4} />;
  }
  if (events.length === 0 && query.isError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={texts.failedTitle}
        message={getAccountErrorMessage(query.error, translations)}
        action={retryAction}
      />
    );
  }
  if (events.length === 0) {
    return (
      <EmptyState icon="megaphone-outline" title={texts.emptyTitle} message={texts.emptyBody} />
    );
  }
  return (
    <>
      {query.isError && (
        <Banner
          icon="cloud-offline-outline"
          title={texts.failedTitle}
          message={texts.incomplete}
          action={retryAction}
        />
      )}
      <View>
        {events.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            serverTimeMs={serverTimeMs}
            action={
              <IconButton
                icon="trash-outline"
                color="danger"
                accessibilityLabel={texts.formatDelete(common.alertTypes[event.type])}
                onPress={() => setDeletingEventId(event.id)}
              />
            }
          />
        ))}
      </View>
      <DeleteEventDialog eventId={deletingEventId} onClose={() => setDeletingEventId(null)} />
    </>
  );
}
