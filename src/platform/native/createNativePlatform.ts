import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { HybridAutoPlay } from '@iternio/react-native-auto-play';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { Platform } from '..';
import { createAudioOutput } from './audioOutput';
import { buildSettingsSchema } from './buildSettings';
import { createCarDisplay } from './car/createCarDisplay';
import { createDevice } from './device';
import { createGoogleSignIn } from './googleSignIn';
import { createLocationProvider } from './locationProvider';
import { YandexMapView } from './map/YandexMapView';
import { createNetworkProvider } from './networkProvider';
import { createNotifier } from './notifier';
import { permissionProvider } from './permissionProvider';
import { secureStorage } from './secureStorage';

export function createNativePlatform(): Platform {
  const settings = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  return {
    config: {
      apiUrl: settings.apiUrl,
      version: Constants.expoConfig?.version ?? '',
      contactEmail: settings.contactEmail ?? null,
    },
    audio: createAudioOutput(),
    carDisplay: createCarDisplay(),
    device: createDevice(),
    googleSignIn: createGoogleSignIn(settings),
    location: createLocationProvider(() => HybridAutoPlay.isConnected()),
    network: createNetworkProvider(settings.apiUrl),
    notifier: createNotifier(),
    permissions: permissionProvider,
    secureStorage,
    storage: AsyncStorage,
    MapView: YandexMapView,
    SheetTextInput: BottomSheetTextInput,
  };
}
