import { Stack, useSegments } from 'expo-router';
import type { ReactElement } from 'react';

import { useStartup } from '../../hooks/useStartup';
import { useTheme } from '../../hooks/useTheme';
import { ToastHost } from '../ui';
import { StartScreen } from './StartScreen';

const SHEET_ROUTES = ['camera/[id]', 'event/[id]', 'map-point', 'report'];

// Contained modals stay inside the root view on iOS, so toasts appear above them.
const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

const MODAL_OPTIONS = { presentation: 'containedModal', animation: 'fade' } as const;

export function RootNavigator(): ReactElement {
  const { colors } = useTheme();
  const { canRenderScreens, startScreenPhase } = useStartup();
  return (
    <>
      {canRenderScreens && (
        <Stack
          screenOptions={{
            headerShown: false,
            animation: 'slide_from_right',
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="onboarding" options={{ animation: 'none' }} />
          <Stack.Screen name="search" options={MODAL_OPTIONS} />
          <Stack.Screen name="sign-in" options={MODAL_OPTIONS} />
          {SHEET_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
          ))}
        </Stack>
      )}
      <RouteAwareToastHost />
      {startScreenPhase !== 'hidden' && (
        <StartScreen isFading={startScreenPhase === 'fading'} isNameVisible={canRenderScreens} />
      )}
    </>
  );
}

/** A toast at the bottom would cover the buttons of an open sheet. */
function RouteAwareToastHost(): ReactElement {
  const isSheetOpen = SHEET_ROUTES.includes(useSegments().join('/'));
  return <ToastHost edge={isSheetOpen ? 'top' : 'bottom'} />;
}
