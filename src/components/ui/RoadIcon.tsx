import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '../../hooks/useTheme';
import type { Colors } from '../../theme';

export type RoadIconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface RoadIconProps {
  name: RoadIconName;
  size?: number;
  color?: keyof Colors;
}

export function RoadIcon({ name, size = 22, color = 'foreground' }: RoadIconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
