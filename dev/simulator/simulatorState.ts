import type { PermissionState } from '../../src/platform/permissions';
import type { Coordinates } from '../../src/types/geo';

export const SIMULATOR_STORAGE_KEY = 'simulator:v1';

export interface CarPose extends Coordinates {
  courseDeg: number;
}

/** The simulated phone and car. It outlives a reload, which stands for a restart of the app. */
export interface SimulatorState {
  apiUrl: string;
  /** Identifies the map on which the stored state was made. */
  mapDigest: string | null;
  pose: CarPose | null;
  clockOffsetMs: number;
  /** The car is parked while this is false. */
  isPlaying: boolean;
  speedKmh: number;
  /** Simulated seconds per real second. */
  playbackRate: number;
  isGpsLost: boolean;
  isOffline: boolean;
  isInBackground: boolean;
  isMapBroken: boolean;
  isLandscape: boolean;
  isCarConnected: boolean;
  isSpeakerOn: boolean;
  isSecondDriverActive: boolean;
  permissions: PermissionState;
  /** The account that the Google stand-in signs in with. */
  googleEmail: string;
}

export const DEFAULT_SIMULATOR_STATE: SimulatorState = {
  apiUrl: 'http://127.0.0.1:8000',
  mapDigest: null,
  pose: null,
  clockOffsetMs: 0,
  isPlaying: true,
  speedKmh: 72,
  playbackRate: 1,
  isGpsLost: false,
  isOffline: false,
  isInBackground: false,
  isMapBroken: false,
  isLandscape: false,
  isCarConnected: false,
  isSpeakerOn: true,
  isSecondDriverActive: true,
  permissions: {
    foregroundLocation: 'undetermined',
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
    isLocationPrecise: true,
  },
  googleEmail: 'driver@example.com',
};
