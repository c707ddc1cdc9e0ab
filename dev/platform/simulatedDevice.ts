import { shallow } from 'zustand/vanilla/shallow';

import type { Device } from '../../src/platform/device';
import type { SimulatedClock } from '../simulator/SimulatedClock';
import { simulatorStore } from '../simulator/simulatorStore';

export function createSimulatedDevice(clock: SimulatedClock): Device {
  return {
    getTimeMs: () => clock.getTimeMs(),
    createUuid: () => crypto.randomUUID(),
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    getRegionCode: () => new Intl.Locale(navigator.language).maximize().region ?? null,
    isInForeground: () => !simulatorStore.getState().isInBackground,
    // On a phone, a change of permission also ends with the app's return to the screen.
    subscribeToForeground: (listener) =>
      simulatorStore.subscribe(
        ({ isInBackground, permissions }) => ({ isInBackground, permissions }),
        ({ isInBackground }) => listener(!isInBackground),
        { equalityFn: shallow },
      ),
    // The simulated phone never sleeps, and has no vibration motor or native splash screen.
    setKeepAwake: () => {},
    playHaptic: () => {},
    hideSplashScreen: () => {},
  };
}
