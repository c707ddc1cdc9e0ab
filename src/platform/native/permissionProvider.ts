import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionName, PermissionProvider, PermissionStatus } from '../permissions';

const PERMISSION_REQUESTS: Record<PermissionName, () => Promise<unknown>> = {
  foregroundLocation: () => Location.requestForegroundPermissionsAsync(),
  async backgroundLocation() {
    // Neither system grants "always" before "while using".
    if ((await Location.requestForegroundPermissionsAsync()).granted) {
      await Location.requestBackgroundPermissionsAsync();
    }
  },
  notifications: () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
};

/** Android reports `denied` after one refusal, although it still shows the prompt. */
function getStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const permissionProvider: PermissionProvider = {
  async getPermissions() {
    const [foreground, background, notifications] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Notifications.getPermissionsAsync(),
    ]);
    return {
      foregroundLocation: getStatus(foreground),
      backgroundLocation: getStatus(background),
      notifications: getStatus(notifications),
      // Approximate location is also reported as granted.
      isLocationPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    };
  },
  async requestPermission(name) {
    await PERMISSION_REQUESTS[name]();
  },
  openSystemSettings: () => Linking.openSettings(),
};
