import type { KeyValueStore, WatchMessage } from '@furrow/core';

import { readPrefixedEntries, type StoredEntry } from '../storage/readPrefixedEntries';
import { getCollectionPrefix } from '../storage/storageKeys';
import { createDeviceState } from '../storage/storedState';

const MAX_QUARANTINED_COUNT = 100;
const MAX_QUARANTINED_LENGTH = 2000;

function getDeferredPrefix(userId: string): string {
  return getCollectionPrefix(userId, 'deferredWatchMessages');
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

/** Keeps the text of the latest malformed messages, except fixes, which no trim could erase here. */
export async function quarantineMessage(keyValueStore: KeyValueStore, json: string): Promise<void> {
  if (json.includes('"fixes"')) return;
  const text = json.slice(0, MAX_QUARANTINED_LENGTH);
  await createDeviceState(keyValueStore, 'watch/quarantine').updateState((texts) =>
    [...new Set([...texts, text])].slice(-MAX_QUARANTINED_COUNT),
  );
}
