import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '../theme/fonts';
import { useServices } from './useServices';

const MIN_START_SCREEN_MS = 1200;
const MAX_START_SCREEN_MS = 2000;
export const START_SCREEN_FADE_MS = 250;

interface Startup {
  /** Whether the fonts and the settings have loaded. */
  canRenderScreens: boolean;
  startScreenPhase: 'visible' | 'fading' | 'hidden';
}

/** Holds the start screen while permissions and the camera cache load, for 2 s at most. */
export function useStartup(): Startup {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_FILES,
    ...Ionicons.font,
    ...MaterialCommunityIcons.font,
  });
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const [startScreenPhase, setStartScreenPhase] = useState<Startup['startScreenPhase']>('visible');

  useEffect(() => {
    async function runStartScreen(): Promise<void> {
      await Promise.race([
        Promise.all([services.start(), waitMs(MIN_START_SCREEN_MS)]),
        waitMs(MAX_START_SCREEN_MS - START_SCREEN_FADE_MS),
      ]);
      setStartScreenPhase('fading');
      await waitMs(START_SCREEN_FADE_MS);
      setStartScreenPhase('hidden');
    }

    services.platform.device.hideSplashScreen();
    void services.loadPreferences().then(() => setArePreferencesLoaded(true));
    void runStartScreen();
  }, [services]);

  return {
    canRenderScreens: arePreferencesLoaded && (areFontsLoaded || fontError !== null),
    startScreenPhase,
  };
}

function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
