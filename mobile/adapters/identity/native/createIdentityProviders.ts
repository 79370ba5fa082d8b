import { Platform } from 'react-native';

import type { IdentityProvider } from '../identityProvider';
import { appleIdentityProvider } from './appleIdentityProvider';
import { createGoogleIdentityProvider } from './googleIdentityProvider';

interface GoogleSettings {
  googleWebClientId?: string;
  googleIosClientId?: string;
}

/** The providers that work on this platform with this build's settings, in display order. */
export function createIdentityProviders({
  googleWebClientId,
  googleIosClientId,
}: GoogleSettings): IdentityProvider[] {
  const isIos = Platform.OS === 'ios';
  const providers = isIos ? [appleIdentityProvider] : [];
  if (googleWebClientId && (googleIosClientId || !isIos)) {
    providers.push(createGoogleIdentityProvider(googleWebClientId, googleIosClientId));
  }
  return providers;
}
