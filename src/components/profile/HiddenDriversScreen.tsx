import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { Avatar } from '../account/Avatar';
import { Card, EmptyState, IconButton, ListRow, Screen, ScreenHeader, Text } from '../ui';

export function HiddenDriversScreen(): ReactElement {
  const texts = useTranslations().account.hiddenDrivers;
  const updateSettings = useServices().stores.settings.setState;
  const hiddenDrivers = useAppStore('settings', (state) => state.hiddenDrivers);

  function unhideDriver(driverId: string): void {
    updateSettings({ hiddenDrivers: hiddenDrivers.filter(({ id }) => id !== driverId) });
  }

  return (
    <Screen header={<ScreenHeader title={texts.title} />}>
      {hiddenDrivers.length === 0 ? (
        <EmptyState icon="eye-outline" title={texts.emptyTitle} message={texts.emptyBody} />
      ) : (
        <>
          <Text color="foregroundMuted">{texts.hint}</Text>
          <Card>
            {hiddenDrivers.map(({ id, nickname }) => (
              <ListRow
                key={id}
                title={nickname}
                leading={<Avatar nickname={nickname} size="small" />}
                trailing={
                  <IconButton
                    icon="eye-outline"
                    variant="inset"
                    accessibilityLabel={texts.formatShow(nickname)}
                    onPress={() => unhideDriver(id)}
                  />
                }
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
