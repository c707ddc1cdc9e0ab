import type { ViewStyle } from 'react-native';

import type { ColorScheme } from '../types/common';
import type { Language } from '../types/settings';
import { COLORS, type Colors } from './colors';
import { FONTS, type Fonts } from './fonts';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  fonts: Fonts;
  /** The background, border and shadow of whatever floats over the map. */
  floatingSurface: ViewStyle;
}

export function createTheme(colorScheme: ColorScheme, language: Language): Theme {
  const colors = COLORS[colorScheme];
  return {
    colorScheme,
    colors,
    fonts: FONTS[language],
    floatingSurface: {
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderWidth: 1,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
  };
}
