import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGETS } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for a badge or an avatar. */
  leading?: ReactNode;
  /** Truncates the title and the subtitle, for text of unbounded length. */
  maxLineCount?: number;
  value?: string;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  variant?: 'standard' | 'danger';
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  maxLineCount,
  value,
  variant = 'standard',
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="foregroundMuted" />,
}: ListRowProps): ReactElement {
  const isDanger = variant === 'danger';
  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} size={20} color={isDanger ? 'danger' : 'brandText'} />)}
      <View style={styles.texts}>
        <Text color={isDanger ? 'danger' : 'foreground'} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text size="label" color="foregroundMuted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text size="label" color="foregroundMuted" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    minHeight: TOUCH_TARGETS.driving,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
