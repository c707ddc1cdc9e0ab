import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';

import type { Language } from '../types/settings';

export const FONT_FILES = {
  Nunito_600SemiBold,
  Nunito_700Bold,
  Quicksand_600SemiBold,
  Quicksand_700Bold,
};

export type Fonts = Record<'regular' | 'bold', keyof typeof FONT_FILES>;

/** Quicksand has no Cyrillic glyphs, so Russian uses Nunito. */
export const FONTS: Record<Language, Fonts> = {
  en: { regular: 'Quicksand_600SemiBold', bold: 'Quicksand_700Bold' },
  ru: { regular: 'Nunito_600SemiBold', bold: 'Nunito_700Bold' },
};

/** Returns the Russian fonts for Cyrillic `text`, such as a street name in the English interface. */
export function selectFonts(text: string, interfaceFonts: Fonts): Fonts {
  return /[\u0400-\u04ff]/.test(text) ? FONTS.ru : interfaceFonts;
}
