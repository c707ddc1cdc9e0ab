import { useState, type ReactElement } from 'react';

import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useTranslations } from '../../hooks/useTranslations';
import type { NearbyEvent } from '../../stores/eventStore';
import { goBack } from '../../utils/goBack';
import { Card, ConfirmDialog, ListRow } from '../ui';
import { formatAuthor } from './eventTexts';

interface EventModerationProps {
  event: NearbyEvent;
  onFlagged: () => void;
}

/** "Report abuse" and "Hide this driver's events", each with its question. */
export function EventModeration({ event, onFlagged }: EventModerationProps): ReactElement {
  const { events, stores } = useServices();
  const translations = useTranslations();
  const { detail: texts, toasts } = translations.events;
  const showToast = useShowToast();
  const requireAccount = useRequireAccount();
  const [openDialog, setOpenDialog] = useState<'flag' | 'hide' | null>(null);
  const { author_id: authorId } = event;
  const nickname = formatAuthor(event, translations);

  function flagEvent(): void {
    setOpenDialog(null);
    if (events.flagEvent(event.id) === 'queued') {
      showToast({ variant: 'success', message: toasts.flagged });
      onFlagged();
    }
  }

  function hideDriver(id: string): void {
    setOpenDialog(null);
    stores.settings.setState(({ hiddenDrivers }) => ({
      hiddenDrivers: [...hiddenDrivers, { id, nickname }],
    }));
    showToast({ variant: 'success', message: toasts.driverHidden });
    goBack();
  }

  return (
    <Card>
      <ListRow
        icon="flag-outline"
        variant="danger"
        title={texts.reportAbuse}
        trailing={null}
        onPress={() => requireAccount(() => setOpenDialog('flag'))}
      />
      <ConfirmDialog
        isVisible={openDialog === 'flag'}
        title={texts.reportAbuseTitle}
        message={texts.reportAbuseBody}
        confirmLabel={texts.reportAbuse}
        onConfirm={flagEvent}
        onCancel={() => setOpenDialog(null)}
      />
      {authorId !== null && (
        <>
          <ListRow
            icon="eye-off-outline"
            title={texts.hideDriver}
            trailing={null}
            onPress={() => setOpenDialog('hide')}
          />
          <ConfirmDialog
            isVisible={openDialog === 'hide'}
            title={texts.formatHideDriverTitle(nickname)}
            message={texts.hideDriverBody}
            confirmLabel={texts.hide}
            onConfirm={() => hideDriver(authorId)}
            onCancel={() => setOpenDialog(null)}
          />
        </>
      )}
    </Card>
  );
}
