import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { EmptyState } from '../ui';

/** Says why the Events tab has no position to search around, and offers the fix. */
export function NoPositionState(): ReactElement {
  const texts = useTranslations().events.list;
  const { device, platform } = useServices();
  const permission = useAppStore('device', ({ permissions }) => permissions?.foregroundLocation);

  if (permission === 'granted' || permission === undefined) {
    return (
      <EmptyState
        icon="locate-outline"
        title={texts.noPositionTitle}
        message={texts.noPositionBody}
      />
    );
  }
  const action =
    permission === 'denied'
      ? { label: texts.openSettings, onPress: () => platform.permissions.openSystemSettings() }
      : {
          label: texts.allowLocation,
          onPress: () => device.requestPermission('foregroundLocation'),
        };
  return (
    <EmptyState
      icon="location-outline"
      title={texts.noPermissionTitle}
      message={texts.noPermissionBody}
      action={action}
    />
  );
}
