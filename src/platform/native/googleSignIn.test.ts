import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn() },
}));

const CLIENT_IDS = { googleWebClientId: 'web', googleIosClientId: 'ios' };

afterEach(() => jest.restoreAllMocks());

describe('createGoogleSignIn', () => {
  it.each([
    ['android', {}, false],
    ['android', { googleWebClientId: 'web' }, true],
    ['ios', { googleWebClientId: 'web' }, false],
    ['ios', CLIENT_IDS, true],
  ])('on %s with %j is available: %s', (system, clientIds, isAvailable) => {
    jest.replaceProperty(Platform, 'OS', system);

    expect(createGoogleSignIn(clientIds) !== null).toBe(isAvailable);
  });

  it.each([
    [{ type: 'success', data: { idToken: 'token' } }, 'token'],
    [{ type: 'cancelled', data: null }, null],
  ])('resolves %j with %s', async (response, expectedToken) => {
    GoogleSignin.signIn.mockResolvedValue(response);

    expect(await createGoogleSignIn(CLIENT_IDS).requestIdToken()).toBe(expectedToken);
  });

  it('does not mistake a missing token for a cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(createGoogleSignIn(CLIENT_IDS).requestIdToken()).rejects.toThrow('no ID token');
  });
});
