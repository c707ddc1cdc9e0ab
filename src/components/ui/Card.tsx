import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'inset' | 'floating';
}

export function Card({ variant = 'outlined', style, ...props }: CardProps): ReactElement {
  const { colors, floatingSurface } = useTheme();
  const variantStyles = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
    inset: { backgroundColor: colors.surfaceInset },
    floating: floatingSurface,
  };
  return <View {...props} style={[styles.card, variantStyles[variant], style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg },
});
