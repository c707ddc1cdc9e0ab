import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import {
  MANEUVER_BOX_SIZE,
  MANEUVER_SHAPES,
  MANEUVER_STROKE_WIDTH,
} from '../../theme/maneuverShapes';
import type { Maneuver } from '../../types/api';

interface ManeuverIconProps {
  maneuver: Maneuver;
  size: number;
}

export function ManeuverIcon({ maneuver, size }: ManeuverIconProps): ReactElement {
  const { onFill } = useTheme().colors;
  const { stroke, fill, mutedStroke, isMirrored } = MANEUVER_SHAPES[maneuver];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MANEUVER_BOX_SIZE} ${MANEUVER_BOX_SIZE}`}
    >
      <G
        transform={isMirrored ? `translate(${MANEUVER_BOX_SIZE} 0) scale(-1 1)` : undefined}
        fill="none"
        stroke={onFill}
        strokeWidth={MANEUVER_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {mutedStroke && <Path d={mutedStroke} opacity={0.35} />}
        <Path d={stroke} />
        <Path d={fill} fill={onFill} strokeWidth={2} />
      </G>
    </Svg>
  );
}
