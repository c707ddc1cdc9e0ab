import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { ONBOARDING_PERMISSIONS, useOnboarding } from '../../hooks/useOnboarding';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { RADII, SPACING } from '../../theme';
import { Button, Screen, Text } from '../ui';
import { OnboardingArtwork } from './OnboardingArtwork';

const MIN_ARTWORK_SIZE = 140;
const MAX_ARTWORK_SIZE = 380;
const TEXT_AND_BUTTONS_HEIGHT = 400;

export function OnboardingScreen(): ReactElement {
  const { colors } = useTheme();
  const texts = useTranslations().drive.onboarding;
  const { width, height } = useScreenSize();
  const { permission, isRequesting, requestPermission, showNextCard } = useOnboarding();
  const hasCompletedOnboarding = useAppStore('settings', (state) => state.hasCompletedOnboarding);

  if (hasCompletedOnboarding) {
    return <Redirect href="/" />;
  }
  const card = texts[permission];
  const artworkSize = Math.min(
    MAX_ARTWORK_SIZE,
    width - SPACING.xl,
    height - TEXT_AND_BUTTONS_HEIGHT,
  );
  return (
    <Screen>
      <View style={styles.artwork}>
        {artworkSize >= MIN_ARTWORK_SIZE && (
          <OnboardingArtwork permission={permission} size={artworkSize} />
        )}
      </View>
      <View style={styles.texts}>
        <Text role="heading" size="heading" weight="bold" isCentered>
          {card.titleStart}{' '}
          <Text size="heading" weight="bold" color="brandText">
            {card.titleEnd}
          </Text>
        </Text>
        <Text color="foregroundMuted" isCentered>
          {card.message}
        </Text>
      </View>
      <View aria-hidden style={styles.dots}>
        {ONBOARDING_PERMISSIONS.map((name) => (
          <View
            key={name}
            style={[
              styles.dot,
              name === permission
                ? { width: 22, backgroundColor: colors.brand }
                : { backgroundColor: colors.controlTrack },
            ]}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          label={card.action}
          isLoading={isRequesting}
          onPress={() => void requestPermission()}
        />
        <Button
          label={texts.skip}
          variant="ghost"
          size="medium"
          isDisabled={isRequesting}
          onPress={showNextCard}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, justifyContent: 'center' },
  texts: { gap: SPACING.sm, minHeight: 126, paddingHorizontal: SPACING.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: RADII.full },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
