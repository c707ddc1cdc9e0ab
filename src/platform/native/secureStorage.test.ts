import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('secureStorage', () => {
  it('stores a value so that it is readable on a locked phone', async () => {
    await secureStorage.setItem('session.v1', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.v1', 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  it('rejects a failed read instead of reporting no value', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secureStorage.getItem('session.v1')).rejects.toThrow('not allowed');
  });
});
