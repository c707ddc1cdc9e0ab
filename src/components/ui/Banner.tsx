import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../hooks/useScreenSize';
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
  const { isNarrow } = useScreenSize();
  // Beside a button, a narrow screen leaves too little width for the message.
  const isMessageBelow = isNarrow && action !== undefined;
  const messageText = (
    <Text size="caption" color="foregroundMuted">
      {message}
    </Text>
  );
  return (
    <Card role="status" variant={isFloating ? 'floating' : 'outlined'} style={styles.banner}>
      <View style={styles.row}>
        <Icon name={icon} color={variant} />
        <View style={styles.texts}>
          <Text size="label" weight="bold">
            {title}
          </Text>
          {!isMessageBelow && messageText}
        </View>
        {action && <Button {...action} variant="secondary" size="medium" />}
      </View>
      {isMessageBelow && messageText}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.xs, padding: SPACING.sm, paddingLeft: SPACING.sm + SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
