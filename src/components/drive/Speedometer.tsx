import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII } from '../../theme';
import { NumericText, Text } from '../ui';
import { LimitSign } from './LimitSign';

const BUBBLE_SIZE = 92;
const SIGN_SIZE = 54;
export const SPEEDOMETER_HEIGHT = 110;

export function Speedometer(): ReactElement {
  const { colors, floatingSurface } = useTheme();
  const { common, drive } = useTranslations();
  const speedKmh = useAppStore('drive', (state) => state.speedKmh);
  const limitKmh = useAppStore('drive', (state) => state.limitKmh);
  const isOverspeed = useAppStore('drive', (state) => state.isOverspeed);
  const overspeedStyle = {
    backgroundColor: colors.dangerFill,
    boxShadow: `0 0 0 7px ${colors.dangerHalo}`,
  };
  return (
    <View style={styles.speedometer}>
      <View
        testID="speed-bubble"
        accessible
        role="img"
        aria-label={drive.formatSpeedLabel(speedKmh, isOverspeed)}
        style={[styles.bubble, isOverspeed ? overspeedStyle : floatingSurface]}
      >
        <NumericText
          value={speedKmh === null ? '—' : String(speedKmh)}
          size="display"
          color={isOverspeed ? 'onFill' : 'foreground'}
        />
        <Text
          allowFontScaling={false}
          size="caption"
          color={isOverspeed ? 'onFill' : 'foregroundMuted'}
          style={styles.unit}
        >
          {common.units.kmh}
        </Text>
      </View>
      {limitKmh !== null && (
        <View style={styles.sign}>
          <LimitSign limitKmh={limitKmh} size={SIGN_SIZE} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  speedometer: {
    width: 134,
    height: SPEEDOMETER_HEIGHT,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  bubble: {
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  unit: { marginTop: -6 },
  sign: { position: 'absolute', top: 0, right: 0 },
});
