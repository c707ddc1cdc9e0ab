import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII } from '../../theme';
import { Text } from '../ui';

interface LimitSignProps {
  limitKmh: number;
  size?: number;
}

export function LimitSign({ limitKmh, size = 56 }: LimitSignProps): ReactElement {
  const { colors } = useTheme();
  const { drive } = useTranslations();
  const fontSize = Math.round(size * (limitKmh < 100 ? 0.42 : 0.35));
  return (
    <View
      accessible
      role="img"
      aria-label={drive.formatLimitLabel(limitKmh)}
      style={[
        styles.sign,
        {
          width: size,
          height: size,
          borderWidth: Math.round(size * 0.11),
          borderColor: colors.dangerFill,
          backgroundColor: colors.onFill,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        weight="bold"
        color="signText"
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {limitKmh}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
