import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { GoogleSignInService } from '../googleSignIn';

export function createNativeGoogleSignIn(clientIds: {
  webClientId: string;
  iosClientId: string;
}): GoogleSignInService {
  return {
    async requestIdToken() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      // Without this, Android reuses the previous account instead of showing the chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return undefined;
      }
      if (!response.data.idToken) {
        throw new Error(
          'Google returned no idToken; GOOGLE_WEB_CLIENT_ID must name a web client',
        );
      }
      return response.data.idToken;
    },
  };
}
