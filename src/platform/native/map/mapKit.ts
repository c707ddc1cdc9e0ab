import Constants from 'expo-constants';
import { YamapInstance } from 'react-native-yamap-plus';

import { buildSettingsSchema } from '../buildSettings';

let initialization: Promise<void> | undefined;

/** Initializes MapKit once for the phone and the car. A map mounted before this resolves crashes. */
export async function initializeMapKit(): Promise<void> {
  const { mapKitApiKey } = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  if (!mapKitApiKey) {
    throw new Error('MAPKIT_API_KEY was not set for this build');
  }
  initialization ??= YamapInstance.init(mapKitApiKey);
  await initialization;
}
