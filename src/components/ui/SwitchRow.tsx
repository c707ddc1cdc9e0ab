import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { device } = useServices().platform;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggleSwitch(): void {
    device.playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable role="switch" aria-checked={isOn} aria-label={rowProps.title} onPress={toggleSwitch}>
      <ListRow
        {...rowProps}
        trailing={
          <View
            style={[styles.track, { backgroundColor: isOn ? colors.brand : colors.controlTrack }]}
          >
            <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 28 + THUMB_TRAVEL, height: 28, padding: 3, borderRadius: RADII.full },
  thumb: { width: 22, height: 22, borderRadius: RADII.full },
});
