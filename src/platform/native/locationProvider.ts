import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { COLORS } from '../../theme/colors';
import type { LocationFix } from '../../types/geo';
import type { LocationListener, LocationProvider, LocationUpdateOptions } from '../location';

/** The system stores these names between launches and app updates. */
const LOCATION_TASK = 'roadcue.location';
const GEOFENCE_TASK = 'roadcue.geofence';
const GEOFENCE_RADIUS_M = 200;

/** Android's default distance filter would make the fixes of a slow car stale. */
const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** An invalid reading is negative on iOS and 0 on Android. */
function parseReading(value: number | null): number | null {
  const isInvalid = value === null || value < 0 || (value === 0 && Platform.OS === 'android');
  return isInvalid ? null : value;
}

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: timestamp,
    speedMps: parseReading(coords.speed),
    courseDeg: parseReading(coords.heading),
    accuracyM: parseReading(coords.accuracy),
  };
}

/** Unlike `stopGeofencingAsync`, this also works after the permission is revoked. */
async function stopTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}

/**
 * Call this synchronously from the entry file: the task manager unregisters a task whose event
 * arrives before the task is defined.
 */
export function createLocationProvider(isCarConnected: () => boolean): LocationProvider {
  const listeners = new Set<LocationListener>();
  let foregroundWatch: Location.LocationSubscription | null = null;

  async function emitLocations(locations: Location.LocationObject[]): Promise<void> {
    const fixes = locations.map(convertLocation);
    await Promise.all([...listeners].map((listener) => listener.onFixes(fixes)));
  }

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK,
    async ({ data, error }) => {
      if (!error) {
        await emitLocations(data.locations);
      }
    },
  );

  TaskManager.defineTask<{ eventType: Location.GeofencingEventType }>(
    GEOFENCE_TASK,
    async ({ data, error }) => {
      if (!error && data.eventType === Location.GeofencingEventType.Exit) {
        await Promise.all([...listeners].map((listener) => listener.onGeofenceExit()));
      }
    },
  );

  function replaceForegroundWatch(watch: Location.LocationSubscription | null): void {
    foregroundWatch?.remove();
    foregroundWatch = watch;
  }

  function startLocationTask({ serviceNotification }: LocationUpdateOptions): Promise<void> {
    // Android refuses to start the service from the background. A connected car keeps the process
    // in the foreground state without it.
    const isServiceOmitted = AppState.currentState !== 'active' && isCarConnected();
    return Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      ...(!isServiceOmitted && {
        foregroundService: {
          notificationTitle: serviceNotification.title,
          notificationBody: serviceNotification.body,
          notificationColor: COLORS.light.brand,
        },
      }),
    });
  }

  async function startForegroundWatch(): Promise<void> {
    replaceForegroundWatch(
      await Location.watchPositionAsync(UPDATE_OPTIONS, (location) => emitLocations([location])),
    );
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async startUpdates(options) {
      if (options.isBackgroundEnabled) {
        await startLocationTask(options);
        replaceForegroundWatch(null);
      } else {
        await startForegroundWatch();
        await stopTask(LOCATION_TASK);
      }
      await stopTask(GEOFENCE_TASK);
    },
    async pauseUpdates({ lat, lon }) {
      // The geofence is set first, so that a refusal leaves the updates running.
      await Location.startGeofencingAsync(GEOFENCE_TASK, [
        { latitude: lat, longitude: lon, radius: GEOFENCE_RADIUS_M, notifyOnEnter: false },
      ]);
      replaceForegroundWatch(null);
      await stopTask(LOCATION_TASK);
    },
    async stopUpdates() {
      replaceForegroundWatch(null);
      await Promise.all([stopTask(LOCATION_TASK), stopTask(GEOFENCE_TASK)]);
    },
  };
}
