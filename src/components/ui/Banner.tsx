import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  variant?: 'danger' | 'caution';
  isFloating?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Says what does not work at the moment, and offers its fix. */
export function Banner({
  icon,
  title,
  message,
  variant = 'caution',
  isFloating = false,
  action,
}: BannerProps): ReactElement {
  return (
    <Card role="status" variant={isFloating ? 'floating' : 'outlined'} style={styles.banner}>
      <View style={styles.content}>
        <Icon name={icon} color={variant} />
        <View style={styles.texts}>
          <Text size="label" weight="bold">
            {title}
          </Text>
          <Text size="caption" color="foregroundMuted">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} variant="secondary" size="medium" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.sm + SPACING.xs,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
