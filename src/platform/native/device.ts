import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { Device, HapticFeedback } from '../device';

const KEEP_AWAKE_TAG = 'drive';

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** iOS reports `inactive` while the app is visible under a system prompt or Control Center. */
function isForegroundState(state: string | null | undefined): boolean {
  return state === 'active' || state === 'inactive';
}

export function createDevice(): Device {
  void SplashScreen.preventAutoHideAsync();
  return {
    getTimeMs: () => Date.now(),
    createUuid: randomUUID,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    getRegionCode: () => getLocales()[0].regionCode,
    isInForeground: () => isForegroundState(AppState.currentState),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(isForegroundState(state)),
      );
      return () => subscription.remove();
    },
    setKeepAwake(isEnabled) {
      const applyKeepAwake = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      // Android rejects when there is no activity, as in a headless launch.
      applyKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    },
    playHaptic: (feedback) => void HAPTICS[feedback]().catch(() => undefined),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
