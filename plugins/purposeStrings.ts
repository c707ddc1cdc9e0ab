import type { Language } from '../src/types/settings';

function createPurposeStrings(whileUsing: string, always: string): Record<string, string> {
  return {
    NSLocationWhenInUseUsageDescription: whileUsing,
    NSLocationAlwaysAndWhenInUseUsageDescription: always,
  };
}

/** The reasons that iOS shows in its permission prompts. */
export const PURPOSE_STRINGS: Record<Language, Record<string, string>> = {
  en: createPurposeStrings(
    'Roadcue uses your location to show your speed, guide you and warn you of cameras ahead.',
    'Roadcue uses your location to warn you of cameras and road events while the app is closed or the screen is off.',
  ),
  ru: createPurposeStrings(
    'Геопозиция нужна Roadcue, чтобы показывать скорость, вести по маршруту и предупреждать о камерах.',
    'Геопозиция нужна Roadcue, чтобы предупреждать о камерах и дорожных событиях, когда приложение закрыто или экран выключен.',
  ),
};
