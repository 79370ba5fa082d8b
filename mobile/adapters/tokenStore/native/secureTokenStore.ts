import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'sessionToken';

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  // The default class makes reads throw while the phone is locked, as it is during a hunt.
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
