import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { RadarLogo } from '../app/RadarLogo';
import { Card, Icon, ListRow, Screen, ScreenHeader, Section, Text } from '../ui';

const OPENSTREETMAP_URL = 'https://www.openstreetmap.org/copyright';
const YANDEX_TERMS_URL = 'https://yandex.com/legal/maps_termsofuse/';
const COUNTRY_DATA_URL = 'https://github.com/mledoze/countries';

export function AboutScreen(): ReactElement {
  const { platform, stores } = useServices();
  const { about } = useTranslations();
  const { version, contactEmail } = platform.config;
  const externalIcon = <Icon name="open-outline" size={18} color="foregroundMuted" />;

  function openLink(url: string): void {
    openURL(url).catch(() =>
      stores.toasts.getState().showToast({ variant: 'error', message: about.linkFailed }),
    );
  }

  return (
    <Screen header={<ScreenHeader title={about.title} />}>
      <View style={styles.identity}>
        <RadarLogo size={140} />
        <Text size="heading" weight="bold">
          {about.appName}
        </Text>
        <Text size="label" color="foregroundMuted">
          {about.formatVersion(version)}
        </Text>
      </View>
      <Card>
        <ListRow
          icon="shield-checkmark"
          title={about.privacy.title}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="document-text"
          title={about.licenses}
          onPress={() => router.push('/licenses')}
        />
        {contactEmail && (
          <ListRow
            icon="mail"
            title={about.contact}
            subtitle={contactEmail}
            trailing={externalIcon}
            onPress={() => openLink(`mailto:${contactEmail}`)}
          />
        )}
      </Card>
      <Section title={about.credits.title}>
        <Card>
          <ListRow
            icon="git-network"
            {...about.credits.openStreetMap}
            trailing={externalIcon}
            onPress={() => openLink(OPENSTREETMAP_URL)}
          />
          <ListRow
            icon="map"
            {...about.credits.yandex}
            trailing={externalIcon}
            onPress={() => openLink(YANDEX_TERMS_URL)}
          />
          <ListRow
            icon="earth"
            {...about.credits.countries}
            trailing={externalIcon}
            onPress={() => openLink(COUNTRY_DATA_URL)}
          />
        </Card>
      </Section>
      <Text size="label" color="foregroundMuted" isCentered>
        {about.safetyNote}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
});
