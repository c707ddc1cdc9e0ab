import { getDistanceM } from '../../src/engine/geometry/spherical';
import type {
  LocationListener,
  LocationProvider,
  LocationUpdateOptions,
} from '../../src/platform/location';
import type { Unsubscribe } from '../../src/types/common';
import type { Coordinates, LocationFix } from '../../src/types/geo';
import { simulatorStore } from '../simulator/simulatorStore';

const GEOFENCE_RADIUS_M = 150;
const PRECISE_ACCURACY_M = 5;
const APPROXIMATE_ACCURACY_M = 2000;

/** Passes the simulator's fixes on when a phone in the simulated state would deliver them. */
export class SimulatedLocationProvider implements LocationProvider {
  private readonly listeners = new Set<LocationListener>();
  private updateOptions: LocationUpdateOptions | null = null;
  private geofenceCenter: Coordinates | null = null;

  subscribe(listener: LocationListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async startUpdates(options: LocationUpdateOptions): Promise<void> {
    this.updateOptions = options;
    this.geofenceCenter = null;
  }

  async pauseUpdates(center: Coordinates): Promise<void> {
    this.updateOptions = null;
    this.geofenceCenter = center;
  }

  async stopUpdates(): Promise<void> {
    this.updateOptions = null;
    this.geofenceCenter = null;
  }

  async emitFix(fix: Omit<LocationFix, 'accuracyM'>): Promise<void> {
    const { isGpsLost, isInBackground, permissions } = simulatorStore.getState();
    if (isGpsLost || permissions.foregroundLocation !== 'granted') {
      return;
    }
    const listeners = [...this.listeners];
    if (this.geofenceCenter && getDistanceM(this.geofenceCenter, fix) > GEOFENCE_RADIUS_M) {
      this.geofenceCenter = null;
      await Promise.all(listeners.map((listener) => listener.onGeofenceExit()));
    }
    if (this.updateOptions && (this.updateOptions.isBackgroundEnabled || !isInBackground)) {
      const accuracyM = permissions.isLocationPrecise ? PRECISE_ACCURACY_M : APPROXIMATE_ACCURACY_M;
      await Promise.all(listeners.map((listener) => listener.onFixes([{ ...fix, accuracyM }])));
    }
  }
}
