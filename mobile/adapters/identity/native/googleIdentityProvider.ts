import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { IdentityProvider } from '../identityProvider';

export function createGoogleIdentityProvider(
  webClientId: string,
  iosClientId: string | undefined,
): IdentityProvider {
  return {
    name: 'google',

    async requestProof() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;

      // While Google's own session lasts, Android reuses its account without showing the chooser.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) throw new Error(`Google returned no idToken for webClientId ${webClientId}`);
      return { provider: 'google', identityToken: idToken };
    },
  };
}
