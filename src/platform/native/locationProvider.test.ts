import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { createLocationProvider } from './locationProvider';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startGeofencingAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const BACKGROUND = { isBackgroundEnabled: true, serviceNotification: { title: 'On', body: 'Go' } };
const FOREGROUND = { ...BACKGROUND, isBackgroundEnabled: false };
const CENTER = { lat: 55, lon: 37 };
const registeredTasks = new Set<string>();
const watch = { remove: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
  registeredTasks.clear();
  const registerTask = async (name: string) => void registeredTasks.add(name);
  Location.startGeofencingAsync.mockImplementation(registerTask);
  Location.startLocationUpdatesAsync.mockImplementation(registerTask);
  Location.watchPositionAsync.mockResolvedValue(watch);
  TaskManager.isTaskRegisteredAsync.mockImplementation(async (name) => registeredTasks.has(name));
  TaskManager.unregisterTaskAsync.mockImplementation(async (name) => registeredTasks.delete(name));
  AppState.currentState = 'active';
});

function createProvider({ isCarConnected = false } = {}) {
  const provider = createLocationProvider(() => isCarConnected);
  const listener = { onFixes: jest.fn(), onGeofenceExit: jest.fn() };
  provider.subscribe(listener);
  const tasks = Object.fromEntries(TaskManager.defineTask.mock.calls);
  return { provider, listener, tasks };
}

function createLocation(reading: number, timestamp = 1000) {
  const coords = { speed: reading, heading: reading, accuracy: reading };
  return { timestamp, coords: { latitude: 55, longitude: 37, ...coords } };
}

describe('fixes', () => {
  it('defines both tasks before any update is requested', () => {
    expect(Object.keys(createProvider().tasks)).toEqual(['roadcue.location', 'roadcue.geofence']);
  });

  it.each([
    ['ios', -1, null],
    ['ios', 0, 0],
    ['android', 0, null],
    ['android', 12, 12],
  ])('on %s converts a reading of %s to %s', async (system, reading, expected) => {
    jest.replaceProperty(Platform, 'OS', system);
    const { listener, tasks } = createProvider();

    await tasks['roadcue.location']({ data: { locations: [createLocation(reading)] } });

    expect(listener.onFixes).toHaveBeenCalledWith([
      {
        ...CENTER,
        timestampMs: 1000,
        speedMps: expected,
        courseDeg: expected,
        accuracyM: expected,
      },
    ]);
  });

  it('keeps a headless task open until the listener has handled the batch', async () => {
    const { listener, tasks } = createProvider();
    const timestamps = [];
    listener.onFixes.mockImplementation(async (fixes) => {
      await new Promise((resolve) => setTimeout(resolve));
      timestamps.push(...fixes.map((fix) => fix.timestampMs));
    });
    const locations = [createLocation(5, 1000), createLocation(5, 2000)];

    await tasks['roadcue.location']({ data: { locations } });

    expect(timestamps).toEqual([1000, 2000]);
  });

  it('ignores a task error, which comes without data', async () => {
    const { listener, tasks } = createProvider();

    await tasks['roadcue.location']({ data: null, error: { message: 'kCLErrorDomain 0' } });

    expect(listener.onFixes).not.toHaveBeenCalled();
  });
});

describe('startUpdates', () => {
  it('asks for a navigation fix every second, with a foreground service', async () => {
    await createProvider().provider.startUpdates(BACKGROUND);

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'On', notificationBody: 'Go' },
    });
  });

  it('omits the foreground service when a car starts the app in the background', async () => {
    AppState.currentState = 'background';

    await createProvider({ isCarConnected: true }).provider.startUpdates(BACKGROUND);

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1].foregroundService).toBeUndefined();
  });

  it('delivers fixes without a task when the background is not allowed', async () => {
    const { provider, listener } = createProvider();
    await provider.startUpdates(BACKGROUND);

    await provider.startUpdates(FOREGROUND);
    await Location.watchPositionAsync.mock.calls[0][1](createLocation(5));

    expect(registeredTasks.size).toBe(0);
    expect(listener.onFixes).toHaveBeenCalledTimes(1);
  });

  it('ends the foreground watch when the task takes over', async () => {
    const { provider } = createProvider();
    await provider.startUpdates(FOREGROUND);

    await provider.startUpdates(BACKGROUND);

    expect(watch.remove).toHaveBeenCalledTimes(1);
  });
});

describe('the pause', () => {
  it('replaces the updates with a geofence on a pause', async () => {
    const { provider } = createProvider();
    await provider.startUpdates(BACKGROUND);

    await provider.pauseUpdates(CENTER);

    expect([...registeredTasks]).toEqual(['roadcue.geofence']);
  });

  it('replaces the geofence with the updates on a restart', async () => {
    const { provider } = createProvider();
    await provider.pauseUpdates(CENTER);

    await provider.startUpdates(BACKGROUND);

    expect([...registeredTasks]).toEqual(['roadcue.location']);
  });

  it('keeps the updates when the geofence is refused', async () => {
    const { provider } = createProvider();
    await provider.startUpdates(BACKGROUND);
    Location.startGeofencingAsync.mockRejectedValue(new Error('Not authorized'));

    await expect(provider.pauseUpdates(CENTER)).rejects.toThrow('Not authorized');

    expect([...registeredTasks]).toEqual(['roadcue.location']);
  });

  it.each([
    ['Exit', 1],
    ['Enter', 0],
  ])('reports a geofence %s %s time(s)', async (eventName, expectedCount) => {
    const { listener, tasks } = createProvider();

    await tasks['roadcue.geofence']({
      data: { eventType: Location.GeofencingEventType[eventName] },
    });

    expect(listener.onGeofenceExit).toHaveBeenCalledTimes(expectedCount);
  });

  it('leaves no task after stopUpdates', async () => {
    const { provider } = createProvider();
    await provider.pauseUpdates(CENTER);

    await provider.stopUpdates();

    expect(registeredTasks.size).toBe(0);
  });
});
