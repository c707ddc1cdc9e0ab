import Constants from 'expo-constants';
import { YamapInstance } from 'react-native-yamap-plus';

import { initializeMapKit } from './mapKit';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-yamap-plus', () => ({ YamapInstance: { init: jest.fn(async () => {}) } }));

const apiUrl = 'https://api.example.com';

describe('initializeMapKit', () => {
  it('rejects without a key', async () => {
    Constants.expoConfig.extra = { apiUrl };

    await expect(initializeMapKit()).rejects.toThrow('MAPKIT_API_KEY');
  });

  it('sets the key once for the phone and the car', async () => {
    Constants.expoConfig.extra = { apiUrl, mapKitApiKey: 'key' };

    await Promise.all([initializeMapKit(), initializeMapKit()]);

    expect(YamapInstance.init.mock.calls).toEqual([['key']]);
  });
});
