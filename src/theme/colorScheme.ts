import { getPosition } from 'suncalc';

import type { ColorScheme } from '../types/common';
import type { Coordinates } from '../types/geo';
import type { ThemeMode } from '../types/settings';

export function isAfterSunset(position: Coordinates, timeMs: number): boolean {
  return getPosition(new Date(timeMs), position.lat, position.lon).altitude < 0;
}

/** `auto` follows the system scheme by day and is dark from sunset to sunrise. */
export function resolveColorScheme(
  themeMode: ThemeMode,
  isSystemDark: boolean,
  isNight: boolean,
): ColorScheme {
  if (themeMode !== 'auto') {
    return themeMode;
  }
  return isSystemDark || isNight ? 'dark' : 'light';
}
