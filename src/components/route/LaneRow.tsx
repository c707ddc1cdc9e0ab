import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import type { Lane } from '../../types/api';
import { ManeuverIcon } from './ManeuverIcon';

interface LaneRowProps {
  lanes: readonly Lane[];
}

export function LaneRow({ lanes }: LaneRowProps): ReactElement {
  const { route } = useTranslations();
  const activeLaneNumbers = lanes.flatMap((lane, index) =>
    lane.active_direction ? [index + 1] : [],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={route.guidance.formatLanesLabel(activeLaneNumbers, lanes.length)}
      style={styles.row}
    >
      {lanes.map((lane, index) => (
        <View key={index} style={[styles.lane, !lane.active_direction && styles.inactiveLane]}>
          <ManeuverIcon
            maneuver={lane.active_direction ?? lane.directions[0] ?? 'straight'}
            size={24}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  lane: { width: 24 + SPACING.md, flexShrink: 1, alignItems: 'center' },
  inactiveLane: { opacity: 0.35 },
});
