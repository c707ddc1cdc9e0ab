import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createDevice } from './device';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ru' }, { languageCode: null }, { languageCode: 'en' }],
}));

describe('createDevice', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
    [null, false],
  ])('reads the app state %s as isInForeground=%s', (state, expected) => {
    AppState.currentState = state;

    expect(createDevice().isInForeground()).toBe(expected);
  });

  it('skips a locale without a language', () => {
    expect(createDevice().getLanguageCodes()).toEqual(['ru', 'en']);
  });

  it('holds the splash screen until the app hides it', () => {
    createDevice();

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  });
});
