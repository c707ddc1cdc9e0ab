import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { LANGUAGES, THEME_MODES } from '../../types/settings';
import { Card, ListRow, Screen, ScreenHeader, Section, SegmentedControl, SwitchRow } from '../ui';
import { AccountCard } from './AccountCard';
import { AlertSettings } from './AlertSettings';
import { CursorGrid } from './CursorGrid';
import { GuestCard } from './GuestCard';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function ProfileScreen(): ReactElement {
  const { account, common } = useTranslations();
  const texts = account.profile;
  const services = useServices();
  const updateSettings = services.stores.settings.setState;
  const settings = useAppStore('settings', (state) => state);
  const user = useAppStore('session', (state) => state.user);
  const car = useAppStore('car', (state) => state);

  return (
    <Screen header={<ScreenHeader variant="tab" title={texts.title} />}>
      {user ? <AccountCard user={user} /> : <GuestCard />}
      {car.isConnected && (
        <Section title={texts.carSection}>
          <Card>
            <SwitchRow
              icon="people"
              title={texts.passenger}
              subtitle={texts.passengerHint}
              isOn={car.isPassenger}
              onChange={services.car.setPassenger}
            />
          </Card>
        </Section>
      )}
      <Section title={texts.cursorSection}>
        <CursorGrid
          value={settings.cursorId}
          onChange={(cursorId) => updateSettings({ cursorId })}
        />
      </Section>
      <Section title={texts.alertsSection}>
        <AlertSettings />
      </Section>
      <Section title={texts.appearanceSection}>
        <SegmentedControl
          accessibilityLabel={texts.appearanceSection}
          options={THEME_MODES.map((value) => ({ value, label: texts.themes[value] }))}
          value={settings.themeMode}
          onChange={(themeMode) => updateSettings({ themeMode })}
        />
      </Section>
      <Section title={texts.languageSection}>
        <SegmentedControl
          accessibilityLabel={texts.languageSection}
          options={LANGUAGE_OPTIONS.map((value) => ({ value, label: texts.languages[value] }))}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
      </Section>
      <Section title={texts.generalSection}>
        <Card>
          <ListRow icon="resize" title={texts.units} value={common.units.kmh} />
          <ListRow
            icon="eye-off"
            title={account.hiddenDrivers.title}
            value={String(settings.hiddenDrivers.length || '')}
            onPress={() => router.navigate('/hidden-drivers')}
          />
          <ListRow
            icon="information-circle"
            title={texts.about}
            onPress={() => router.navigate('/about')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
