import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useTranslations } from '../../hooks/useTranslations';
import { ConfirmDialog } from '../ui';

interface DeleteEventDialogProps {
  /** `null` hides the dialog. */
  eventId: string | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteEventDialog({
  eventId,
  onClose,
  onDeleted,
}: DeleteEventDialogProps): ReactElement {
  const services = useServices();
  const { common, events } = useTranslations();
  const showToast = useShowToast();

  function deleteEvent(): void {
    onClose();
    if (eventId && services.events.deleteEvent(eventId) === 'queued') {
      services.platform.device.playHaptic('success');
      showToast({ variant: 'success', message: events.toasts.deleted });
      onDeleted?.();
    }
  }

  return (
    <ConfirmDialog
      isVisible={eventId !== null}
      title={events.detail.deleteTitle}
      message={events.detail.deleteBody}
      confirmLabel={common.delete}
      onConfirm={deleteEvent}
      onCancel={onClose}
    />
  );
}
