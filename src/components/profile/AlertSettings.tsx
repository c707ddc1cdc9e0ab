import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { ALERT_TYPES } from '../../types/alerts';
import { Card, ListRow, SwitchRow } from '../ui';
import { ToleranceRow } from './ToleranceRow';

export function AlertSettings(): ReactElement {
  const { profile, alertTypes } = useTranslations().account;
  const updateSettings = useServices().stores.settings.setState;
  const settings = useAppStore('settings', (state) => state);
  const enabledCount = settings.enabledTypes.length;

  return (
    <Card>
      <SwitchRow
        icon="volume-high"
        title={profile.sound}
        isOn={settings.isSoundEnabled}
        onChange={(isSoundEnabled) => updateSettings({ isSoundEnabled })}
      />
      <SwitchRow
        icon="mic"
        title={profile.alertVoice}
        isOn={settings.isAlertVoiceEnabled}
        onChange={(isAlertVoiceEnabled) => updateSettings({ isAlertVoiceEnabled })}
      />
      <SwitchRow
        icon="navigate"
        title={profile.turnVoice}
        isOn={settings.isTurnVoiceEnabled}
        onChange={(isTurnVoiceEnabled) => updateSettings({ isTurnVoiceEnabled })}
      />
      <ToleranceRow
        toleranceKmh={settings.toleranceKmh}
        onChange={(toleranceKmh) => updateSettings({ toleranceKmh })}
      />
      <ListRow
        icon="options"
        title={alertTypes.title}
        value={
          enabledCount === ALERT_TYPES.length
            ? alertTypes.all
            : alertTypes.formatCount(enabledCount, ALERT_TYPES.length)
        }
        onPress={() => router.navigate('/alert-types')}
      />
    </Card>
  );
}
