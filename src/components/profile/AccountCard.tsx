import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOwnEvents } from '../../hooks/useOwnEvents';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import type { SessionUser } from '../../stores/sessionStore';
import { SPACING } from '../../theme';
import { Avatar } from '../account/Avatar';
import { Card, Icon, ListRow, Text, Touchable } from '../ui';

interface AccountCardProps {
  user: SessionUser;
}

export function AccountCard({ user }: AccountCardProps): ReactElement {
  const { colors } = useTheme();
  const { profile, myEvents } = useTranslations().account;
  const { events } = useOwnEvents();
  return (
    <Card>
      <Touchable
        onPress={() => router.navigate('/account')}
        style={[styles.identity, { borderBottomColor: colors.outline }]}
      >
        <Avatar nickname={user.nickname} />
        <View style={styles.texts}>
          <Text size="subtitle" weight="bold" numberOfLines={1}>
            {user.nickname}
          </Text>
          <Text size="label" color="foregroundMuted">
            {profile.accountHint}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="foregroundMuted" />
      </Touchable>
      <ListRow
        icon="megaphone"
        title={myEvents.title}
        value={String(events.length || '')}
        onPress={() => router.navigate('/my-events')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    padding: SPACING.md,
    borderBottomWidth: 1,
  },
  texts: { flex: 1 },
});
