import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import { Icon, Text } from '../ui';

const SIZES = {
  small: { diameter: 40, textSize: 'subtitle' },
  medium: { diameter: 48, textSize: 'title' },
  large: { diameter: 88, textSize: 'display' },
} as const;

interface AvatarProps {
  /** `null` for a guest. */
  nickname: string | null;
  size?: keyof typeof SIZES;
}

export function Avatar({ nickname, size = 'medium' }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, textSize } = SIZES[size];
  const backgroundColor = nickname ? colors.brandFill : colors.brandTint;
  return (
    <View aria-hidden style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
      {nickname ? (
        <Text allowFontScaling={false} size={textSize} weight="bold" color="onFill">
          {[...nickname][0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={diameter / 2} color="brandText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
