import { appleSignInRequestSchema } from '@furrow/core';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { hasNativeErrorCode } from '../../../utils/hasNativeErrorCode';
import type { IdentityProvider } from '../identityProvider';

export const appleIdentityProvider: IdentityProvider = {
  name: 'apple',

  async requestProof() {
    // The token carries only the digest, so the token alone cannot be replayed.
    const nonce = randomUUID();
    try {
      const credential = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      return { provider: 'apple', ...appleSignInRequestSchema.parse({ ...credential, nonce }) };
    } catch (error) {
      if (hasNativeErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
      throw error;
    }
  },
};
