import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';

const ARROW_PATH = 'M32 10 50 52 32 43 14 52Z';
const RING_SCALES = [0.4, 0.7, 1];
const RING_SPACING = 0.3;
const PULSE_PERIOD_MS = 1200;

interface RadarLogoProps {
  size: number;
  /** Moves the rings outward. With reduced motion they stand still. */
  isPulsing?: boolean;
}

/** The logo: the cursor arrow inside radar rings. */
export function RadarLogo({ size, isPulsing = false }: RadarLogoProps): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(1);

  useEffect(() => {
    if (isPulsing) {
      progress.set(0);
      progress.set(
        withRepeat(withTiming(1, { duration: PULSE_PERIOD_MS, easing: Easing.linear }), -1),
      );
    }
  }, [isPulsing, progress]);

  return (
    <View aria-hidden style={[styles.logo, { width: size, height: size }]}>
      {RING_SCALES.map((scale) => (
        <RadarRing key={scale} restScale={scale} progress={progress} isPulsing={isPulsing} />
      ))}
      <View>
        <Svg width={size * 0.28} height={size * 0.28} viewBox="0 0 64 64">
          <Path
            d={ARROW_PATH}
            fill={colors.brand}
            stroke={colors.onFill}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

interface RadarRingProps {
  restScale: number;
  progress: SharedValue<number>;
  isPulsing: boolean;
}

/** Each period takes a ring to the next ring's radius, so the loop has no visible restart. */
function RadarRing({ restScale, progress, isPulsing }: RadarRingProps): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const scale = restScale - RING_SPACING * (1 - progress.get());
    const edgeDistance = Math.min(scale - 0.1, 1 - scale);
    return {
      transform: [{ scale }],
      opacity: isPulsing ? Math.min(1, edgeDistance / RING_SPACING) : 1,
    };
  });
  return (
    <Animated.View
      style={[
        styles.ring,
        { backgroundColor: colors.radarFill, borderColor: colors.radarOutline },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, borderRadius: RADII.full, borderWidth: 1.5 },
});
