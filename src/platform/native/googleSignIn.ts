import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '../googleSignIn';
import type { BuildSettings } from './buildSettings';

/** Returns `null` when a client id that this operating system needs is missing. */
export function createGoogleSignIn({
  googleWebClientId,
  googleIosClientId,
}: Pick<BuildSettings, 'googleWebClientId' | 'googleIosClientId'>): GoogleSignIn | null {
  if (!googleWebClientId || (Platform.OS === 'ios' && !googleIosClientId)) {
    return null;
  }
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      if (!response.data.idToken) {
        throw new Error('Google returned no ID token: check GOOGLE_WEB_CLIENT_ID');
      }
      return response.data.idToken;
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
