import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { isAfterSunset, resolveColorScheme } from '../theme/colorScheme';
import { createTheme, type Theme } from '../theme/createTheme';
import type { Language } from '../types/settings';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Derives the theme from the theme setting, the system scheme and the sun at the car. */
export function useResolvedTheme(language: Language): Theme {
  const { device } = useServices().platform;
  const themeMode = useAppStore('settings', (settings) => settings.themeMode);
  const isNight = useAppStore(
    'drive',
    ({ position }) => position !== null && isAfterSunset(position, device.getTimeMs()),
  );
  const colorScheme = resolveColorScheme(themeMode, useColorScheme() === 'dark', isNight);
  return useMemo(() => createTheme(colorScheme, language), [colorScheme, language]);
}
