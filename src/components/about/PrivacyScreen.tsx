import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import { Card, Screen, ScreenHeader, Text } from '../ui';

export function PrivacyScreen(): ReactElement {
  const { privacy } = useTranslations().about;
  return (
    <Screen header={<ScreenHeader title={privacy.title} />}>
      {privacy.sections.map(({ title, text }) => (
        <Card key={title} style={styles.card}>
          <Text role="heading" size="subtitle" weight="bold">
            {title}
          </Text>
          <Text color="foregroundMuted">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
});
