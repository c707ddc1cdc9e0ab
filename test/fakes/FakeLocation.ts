import type {
  LocationListener,
  LocationProvider,
  LocationUpdateOptions,
} from '../../src/platform/location';
import type { Coordinates, LocationFix } from '../../src/types/geo';

export class FakeLocation implements LocationProvider {
  status: 'stopped' | 'started' | 'paused' = 'stopped';
  startCalls: LocationUpdateOptions[] = [];
  startError: Error | null = null;
  geofenceCenter: Coordinates | null = null;
  private listeners = new Set<LocationListener>();

  subscribe(listener: LocationListener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async startUpdates(options: LocationUpdateOptions) {
    if (this.startError) throw this.startError;
    this.startCalls.push(options);
    this.status = 'started';
    this.geofenceCenter = null;
  }

  async pauseUpdates(center: Coordinates) {
    this.status = 'paused';
    this.geofenceCenter = center;
  }

  async stopUpdates() {
    this.status = 'stopped';
  }

  async emitFixes(...fixes: LocationFix[]) {
    await Promise.all([...this.listeners].map((listener) => listener.onFixes(fixes)));
  }

  async emitGeofenceExit() {
    await Promise.all([...this.listeners].map((listener) => listener.onGeofenceExit()));
  }
}
