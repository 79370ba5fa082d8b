import { parseJson } from '@furrow/core';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'sessionToken';
const QUEUE_KEY = 'revocationQueue';

/** The default class makes reads throw while the phone is locked, as it is during a hunt. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  readRevocationQueue: async () =>
    parseJson(await SecureStore.getItemAsync(QUEUE_KEY), z.array(z.string())) ?? [],
  writeRevocationQueue: (tokens) =>
    SecureStore.setItemAsync(QUEUE_KEY, JSON.stringify(tokens), WRITE_OPTIONS),
};
