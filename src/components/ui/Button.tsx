import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING, TOUCH_TARGETS, type Colors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: keyof Colors; text: keyof Colors }> = {
  primary: { fill: 'brandFill', text: 'onFill' },
  secondary: { fill: 'surfaceInset', text: 'foreground' },
  ghost: { text: 'brandText' },
  danger: { fill: 'dangerTint', text: 'dangerText' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'medium' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.base, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={text} />}
      <Text
        size={size === 'large' ? 'body' : 'label'}
        weight="bold"
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  medium: {
    minHeight: TOUCH_TARGETS.standard,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    borderRadius: RADII.md,
  },
  large: { minHeight: 56, borderRadius: RADII.lg },
  label: { flexShrink: 1 },
});
