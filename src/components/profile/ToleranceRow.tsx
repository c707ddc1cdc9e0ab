import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTranslations } from '../../hooks/useTranslations';
import { SPACING } from '../../theme';
import { MAX_TOLERANCE_KMH } from '../../types/settings';
import { Icon, IconButton, Text } from '../ui';

interface ToleranceRowProps {
  toleranceKmh: number;
  onChange: (toleranceKmh: number) => void;
}

/** The stepper wraps below the title when they do not fit side by side. */
export function ToleranceRow({ toleranceKmh, onChange }: ToleranceRowProps): ReactElement {
  const { account, common } = useTranslations();
  const { device } = useServices().platform;

  function changeTolerance(stepKmh: number): void {
    device.playHaptic('selection');
    onChange(toleranceKmh + stepKmh);
  }

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon name="speedometer" size={20} color="brandText" />
        <Text style={styles.title}>{account.profile.tolerance}</Text>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="inset"
          accessibilityLabel={account.profile.decreaseTolerance}
          isDisabled={toleranceKmh === 0}
          onPress={() => changeTolerance(-1)}
        />
        <Text aria-live="polite" size="label" weight="bold" isCentered style={styles.value}>
          {toleranceKmh} {common.units.kmh}
        </Text>
        <IconButton
          icon="add"
          variant="inset"
          accessibilityLabel={account.profile.increaseTolerance}
          isDisabled={toleranceKmh === MAX_TOLERANCE_KMH}
          onPress={() => changeTolerance(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: {
    flexGrow: 1,
    flexBasis: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
  },
  title: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 68, paddingHorizontal: SPACING.xs },
});
