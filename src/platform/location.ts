import type { Unsubscribe } from '../types/common';
import type { Coordinates, LocationFix } from '../types/geo';

export interface LocationListener {
  /** Fixes may be late or batched. A headless runtime stays alive until the promise settles. */
  onFixes: (fixes: LocationFix[]) => Promise<void>;
  /** Called when the car leaves the geofence that `pauseUpdates` set. */
  onGeofenceExit: () => Promise<void>;
}

export interface LocationUpdateOptions {
  /** Whether updates continue when the app leaves the screen. Needs "always" permission. */
  isBackgroundEnabled: boolean;
  /** Text of Android's foreground service notification. */
  serviceNotification: { title: string; body: string };
}

export interface LocationProvider {
  subscribe: (listener: LocationListener) => Unsubscribe;
  /** Starts or restarts updates. Rejects when the system refuses, as Android does in the background. */
  startUpdates: (options: LocationUpdateOptions) => Promise<void>;
  /** Stops updates and watches a geofence around `center` until the next `startUpdates`. */
  pauseUpdates: (center: Coordinates) => Promise<void>;
  stopUpdates: () => Promise<void>;
}
