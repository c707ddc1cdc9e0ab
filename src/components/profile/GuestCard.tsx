import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import { Avatar } from '../account/Avatar';
import { Button, Card, Text } from '../ui';

export function GuestCard(): ReactElement {
  const { profile, signIn } = useTranslations().account;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar nickname={null} />
        <View style={styles.texts}>
          <Text weight="bold">{profile.guestTitle}</Text>
          <Text size="label" color="foregroundMuted">
            {profile.guestBody}
          </Text>
        </View>
      </View>
      <Button label={signIn.action} size="medium" onPress={() => router.navigate('/sign-in')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xs },
  texts: { flex: 1 },
});
