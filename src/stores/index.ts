import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '../types/settings';
import { createCameraStore, type CameraState } from './cameraStore';
import { createCarStore, type CarState } from './carStore';
import { createDestinationStore, type DestinationState } from './destinationStore';
import { createDeviceStore, type DeviceState } from './deviceStore';
import { createDriveStore, type DriveState } from './driveStore';
import { createEventStore, type EventState } from './eventStore';
import { createNavigationStore, type NavigationState } from './navigationStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';

export interface StoreStates {
  cameras: CameraState;
  car: CarState;
  destinations: DestinationState;
  device: DeviceState;
  drive: DriveState;
  events: EventState;
  navigation: NavigationState;
  session: SessionState;
  settings: Settings;
  toasts: ToastState;
}

/** The state that services write and that the screens and the car display read. */
export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(): Stores {
  return {
    cameras: createCameraStore(),
    car: createCarStore(),
    destinations: createDestinationStore(),
    device: createDeviceStore(),
    drive: createDriveStore(),
    events: createEventStore(),
    navigation: createNavigationStore(),
    session: createSessionStore(),
    settings: createSettingsStore(),
    toasts: createToastStore(),
  };
}
