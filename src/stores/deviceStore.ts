import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionState } from '../platform/permissions';
import type { Language } from '../types/settings';

export interface DeviceState {
  /** `null` until the first read completes. */
  permissions: PermissionState | null;
  isOnline: boolean;
  isInForeground: boolean;
  /** The phone's language, or English when the app does not have it. */
  systemLanguage: Language;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    permissions: null,
    isOnline: true,
    isInForeground: false,
    systemLanguage: 'en',
  }));
}
