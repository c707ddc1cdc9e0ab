import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ALERT_SYMBOLS, RADII } from '../../theme';
import type { AlertType } from '../../types/alerts';
import { RoadIcon } from './RoadIcon';

interface AlertBadgeProps {
  type: AlertType;
  size?: number;
  hasRing?: boolean;
}

/** The colored disc and glyph of a camera kind or event type. */
export function AlertBadge({ type, size = 44, hasRing = false }: AlertBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { glyph, color } = ALERT_SYMBOLS[type];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: color },
        hasRing && { borderWidth: 2.5, borderColor: colors.onFill },
      ]}
    >
      <RoadIcon name={glyph} size={Math.round(size * 0.56)} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
