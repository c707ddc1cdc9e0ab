import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { ALERT_TYPES, CAMERA_KINDS, EVENT_TYPES, type AlertType } from '../../types/alerts';
import { AlertBadge, Card, Screen, ScreenHeader, Section, SwitchRow, Text } from '../ui';

export function AlertTypesScreen(): ReactElement {
  const { account, common } = useTranslations();
  const texts = account.alertTypes;
  const updateSettings = useServices().stores.settings.setState;
  const enabledTypes = useAppStore('settings', (state) => state.enabledTypes);
  const groups = [
    { title: texts.cameras, types: CAMERA_KINDS },
    { title: texts.events, types: EVENT_TYPES },
  ];

  function setTypeEnabled(changedType: AlertType, isEnabled: boolean): void {
    updateSettings({
      enabledTypes: ALERT_TYPES.filter((type) =>
        type === changedType ? isEnabled : enabledTypes.includes(type),
      ),
    });
  }

  return (
    <Screen header={<ScreenHeader title={texts.title} />}>
      <Text color="foregroundMuted">{texts.hint}</Text>
      {groups.map(({ title, types }) => (
        <Section key={title} title={title}>
          <Card>
            {types.map((type) => (
              <SwitchRow
                key={type}
                title={common.alertTypes[type]}
                leading={<AlertBadge type={type} size={34} />}
                isOn={enabledTypes.includes(type)}
                onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
