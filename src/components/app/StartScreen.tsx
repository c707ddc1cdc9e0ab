import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useScreenSize } from '../../hooks/useScreenSize';
import { START_SCREEN_FADE_MS } from '../../hooks/useStartup';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { Text } from '../ui';
import { RadarLogo } from './RadarLogo';

const MAX_LOGO_SIZE = 300;

interface StartScreenProps {
  isFading: boolean;
  /** `false` until the font has loaded. */
  isNameVisible: boolean;
}

export function StartScreen({ isFading, isNameVisible }: StartScreenProps): ReactElement {
  const { colors } = useTheme();
  const { about } = useTranslations();
  const { height } = useScreenSize();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFading ? 0 : 1, { duration: START_SCREEN_FADE_MS }),
  }));
  return (
    <Animated.View
      testID="start-screen"
      style={[styles.screen, { backgroundColor: colors.background }, fadeStyle]}
    >
      <View style={styles.spacer} />
      <RadarLogo size={Math.min(MAX_LOGO_SIZE, height / 2)} isPulsing />
      <View style={styles.spacer}>
        {isNameVisible && (
          <>
            <Text size="display" weight="bold" isCentered>
              {about.appName}
            </Text>
            <Text color="foregroundMuted" isCentered>
              {about.tagline}
            </Text>
          </>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, alignItems: 'center' },
  spacer: { flex: 1 },
});
