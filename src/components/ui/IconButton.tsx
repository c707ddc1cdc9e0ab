import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII, TOUCH_TARGETS, type Colors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DIAMETERS = { medium: TOUCH_TARGETS.standard, large: TOUCH_TARGETS.driving, huge: 64 };

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` and `primary` have a shadow, for use over the map. */
  variant?: 'plain' | 'inset' | 'floating' | 'primary';
  size?: keyof typeof DIAMETERS;
  color?: keyof Colors;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  size = 'medium',
  color = variant === 'primary' ? 'onFill' : 'foreground',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors, floatingSurface } = useTheme();
  const diameter = DIAMETERS[size];
  const variantStyles: Record<typeof variant, ViewStyle> = {
    plain: {},
    inset: { backgroundColor: colors.surfaceInset },
    floating: floatingSurface,
    primary: { ...floatingSurface, backgroundColor: colors.brand, borderWidth: 0 },
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.base, { width: diameter, height: diameter }, variantStyles[variant]]}
    >
      <Icon name={icon} size={Math.round(diameter / 2)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
