import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { AudioOutput } from './audio';
import type { CarDisplay } from './carDisplay';
import type { Device } from './device';
import type { GoogleSignIn } from './googleSignIn';
import type { LocationProvider } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkProvider } from './network';
import type { Notifier } from './notifications';
import type { PermissionProvider } from './permissions';
import type { KeyValueStorage, SecureStorage } from './storage';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  version: string;
  contactEmail: string | null;
}

/** Every device capability. Each entry point supplies its own implementation. */
export interface Platform {
  config: AppConfig;
  audio: AudioOutput;
  carDisplay: CarDisplay;
  device: Device;
  /** `null` when no Google client id is configured. */
  googleSignIn: GoogleSignIn | null;
  location: LocationProvider;
  network: NetworkProvider;
  notifier: Notifier;
  permissions: PermissionProvider;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  MapView: ComponentType<MapViewProps>;
  /** The text input for use inside a bottom sheet. */
  SheetTextInput: ComponentType<TextInputProps>;
}
