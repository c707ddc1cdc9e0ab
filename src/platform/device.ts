import type { Unsubscribe } from '../types/common';

export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface Device {
  getTimeMs: () => number;
  createUuid: () => string;
  /** The phone's preferred languages as ISO 639-1 codes, best first. */
  getLanguageCodes: () => string[];
  /** The region of the phone's settings as an ISO 3166-1 alpha-2 code. */
  getRegionCode: () => string | null;
  isInForeground: () => boolean;
  subscribeToForeground: (listener: (isInForeground: boolean) => void) => Unsubscribe;
  setKeepAwake: (isEnabled: boolean) => void;
  playHaptic: (feedback: HapticFeedback) => void;
  hideSplashScreen: () => void;
}
