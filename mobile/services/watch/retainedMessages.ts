import type { KeyValueStore, WatchMessage } from '@furrow/core';
import { z } from 'zod';

import { readPrefixedEntries, type StoredEntry } from '../storage/readPrefixedEntries';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredValue } from '../storage/storedValue';

const MAX_QUARANTINED_COUNT = 100;
const MAX_QUARANTINED_LENGTH = 2000;

function getDeferredPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}deferredWatchMessages/`;
}

/** Keeps `message` until `userId` signs in. */
export function deferMessage(
  keyValueStore: KeyValueStore,
  userId: string,
  message: WatchMessage,
): Promise<void> {
  return keyValueStore.setItem(getDeferredPrefix(userId) + message.id, JSON.stringify(message));
}

export function readDeferredMessages(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<StoredEntry[]> {
  return readPrefixedEntries(keyValueStore, getDeferredPrefix(userId));
}

/** Keeps the text of the latest malformed messages. */
export async function quarantineMessage(keyValueStore: KeyValueStore, json: string): Promise<void> {
  const storedTexts = createStoredValue(keyValueStore, 'watch/quarantine', z.array(z.string()));
  const texts = new Set(await storedTexts.readValue()).add(json.slice(0, MAX_QUARANTINED_LENGTH));
  await storedTexts.writeValue([...texts].slice(-MAX_QUARANTINED_COUNT));
}
