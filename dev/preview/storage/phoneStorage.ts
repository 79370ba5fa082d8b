import { parseJson } from '@furrow/core';
import type { TokenStore } from '@furrow/mobile/adapters/tokenStore/tokenStore';
import { z } from 'zod';

import { BrowserFileStore } from './BrowserFileStore';
import { BrowserKeyValueStore } from './BrowserKeyValueStore';

const TOKEN_KEY = 'furrow-session-token';
const QUEUE_KEY = 'furrow-revocation-queue';

/** The phone's disk and keychain. They outlive the app's frame and the page. */
export interface PhoneStorage {
  fileStore: BrowserFileStore;
  keyValueStore: BrowserKeyValueStore;
  tokenStore: TokenStore;
}

export async function openPhoneStorage(): Promise<PhoneStorage> {
  const fileStore = new BrowserFileStore();
  const keyValueStore = new BrowserKeyValueStore();
  await Promise.all([fileStore.loadFiles(), keyValueStore.loadValues()]);
  return {
    fileStore,
    keyValueStore,
    tokenStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
      readRevocationQueue: async () =>
        parseJson(localStorage.getItem(QUEUE_KEY), z.array(z.string())) ?? [],
      writeRevocationQueue: async (tokens) =>
        localStorage.setItem(QUEUE_KEY, JSON.stringify(tokens)),
    },
  };
}

export async function erasePhoneStorage(storage: PhoneStorage): Promise<void> {
  await storage.tokenStore.deleteToken();
  await storage.tokenStore.writeRevocationQueue([]);
  await storage.keyValueStore.eraseValues();
  await storage.fileStore.eraseFiles();
}
