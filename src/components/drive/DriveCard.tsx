import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme';
import type { AlertType } from '../../types/alerts';
import { AlertBadge } from '../ui';
import { LimitSign } from './LimitSign';

interface DriveCardProps {
  testID: string;
  type: AlertType;
  limitKmh: number | null;
  isCompact: boolean;
  children: ReactNode;
  footer?: ReactNode;
}

/** The frame of the alert and section cards: a badge, text and the limit sign. */
export function DriveCard({
  testID,
  type,
  limitKmh,
  isCompact,
  children,
  footer,
}: DriveCardProps): ReactElement {
  const { floatingSurface } = useTheme();
  return (
    <Animated.View
      testID={testID}
      entering={FadeInUp.duration(250)}
      style={[styles.card, isCompact && styles.compactCard, floatingSurface]}
    >
      <View style={styles.row}>
        <AlertBadge type={type} size={isCompact ? 40 : 52} />
        <View style={styles.texts}>{children}</View>
        {limitKmh !== null && <LimitSign limitKmh={limitKmh} size={isCompact ? 44 : 56} />}
      </View>
      {footer}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm, borderRadius: RADII.xl },
  compactCard: { paddingBottom: SPACING.sm, borderRadius: RADII.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xs },
  texts: { flex: 1 },
});
