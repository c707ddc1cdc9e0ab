import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Colors } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

interface StatusLineProps {
  icon: IconName;
  text: string;
  color?: keyof Colors;
}

export function StatusLine({
  icon,
  text,
  color = 'foregroundMuted',
}: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <Text size="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
