import { TextInput } from 'react-native';

import type { Platform } from '../../src/platform';
import { SimulatedMapView } from '../map/SimulatedMapView';
import { createFakeGoogleToken } from '../simulator/DevServerClient';
import type { SimulatedClock } from '../simulator/SimulatedClock';
import { simulatorStore } from '../simulator/simulatorStore';
import { SimulatedAudioOutput } from './SimulatedAudioOutput';
import { createSimulatedDevice } from './simulatedDevice';
import { simulatedNetwork } from './simulatedNetwork';
import { simulatedNotifier } from './simulatedNotifier';
import { simulatedPermissions } from './simulatedPermissions';
import { createSimulatedStorage } from './simulatedStorage';

interface SimulatorParts extends Pick<Platform, 'carDisplay' | 'location'> {
  clock: SimulatedClock;
}

export function createSimulatedPlatform({ carDisplay, clock, location }: SimulatorParts): Platform {
  return {
    config: {
      apiUrl: simulatorStore.getState().apiUrl,
      version: 'dev',
      contactEmail: 'support@example.com',
    },
    audio: new SimulatedAudioOutput(),
    carDisplay,
    device: createSimulatedDevice(clock),
    googleSignIn: {
      requestIdToken: async () => createFakeGoogleToken(simulatorStore.getState().googleEmail),
      signOut: async () => {},
    },
    location,
    network: simulatedNetwork,
    notifier: simulatedNotifier,
    permissions: simulatedPermissions,
    secureStorage: createSimulatedStorage('keychain/'),
    storage: createSimulatedStorage('app/'),
    MapView: SimulatedMapView,
    // The bottom sheet's own input throws on blur in a browser.
    SheetTextInput: TextInput,
  };
}
