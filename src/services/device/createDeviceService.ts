import { shallow } from 'zustand/vanilla/shallow';

import type { PermissionName } from '../../platform/permissions';
import type { Unsubscribe } from '../../types/common';
import { LANGUAGES, type Language } from '../../types/settings';
import type { Service, ServiceContext } from '../serviceContext';

export interface DeviceService extends Service {
  requestPermission: (name: PermissionName) => Promise<void>;
}

/** Mirrors permissions, connectivity, visibility and the phone's language in the device store. */
export function createDeviceService({ platform, stores }: ServiceContext): DeviceService {
  let subscriptions: Unsubscribe[] = [];

  async function refreshPermissions(): Promise<void> {
    // A failed read keeps the last known state, so that it cannot stop a drive.
    const permissions = await platform.permissions.getPermissions().catch(() => null);
    if (permissions && !shallow(permissions, stores.device.getState().permissions)) {
      stores.device.setState({ permissions });
    }
  }

  /** The user may have changed a permission or the language while the app was off screen. */
  async function refreshState(isInForeground: boolean): Promise<void> {
    const systemLanguage = platform.device.getLanguageCodes().find(isLanguage) ?? 'en';
    stores.device.setState({ isInForeground, systemLanguage });
    await refreshPermissions();
  }

  return {
    async start() {
      subscriptions = [
        platform.network.subscribeToConnectivity((isOnline) =>
          stores.device.setState({ isOnline }),
        ),
        platform.device.subscribeToForeground(refreshState),
      ];
      await refreshState(platform.device.isInForeground());
    },
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
    async requestPermission(name) {
      // A prompt that fails to open leaves the permission as it was, which Drive's banner reports.
      await platform.permissions.requestPermission(name).catch(() => undefined);
      await refreshPermissions();
    },
  };
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
