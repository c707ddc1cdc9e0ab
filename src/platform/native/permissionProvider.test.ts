import * as Location from 'expo-location';

import { permissionProvider } from './permissionProvider';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: true }) }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

describe('permissionProvider', () => {
  it.each([
    [{ granted: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect((await permissionProvider.getPermissions()).foregroundLocation).toBe(expectedStatus);
  });

  it.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('reads %j as isLocationPrecise=%s', async (details, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

    expect((await permissionProvider.getPermissions()).isLocationPrecise).toBe(expected);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('after "while using" is granted=%s, asks for "always" %s time(s)', async (granted, count) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

    await permissionProvider.requestPermission('backgroundLocation');

    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(count);
  });
});
