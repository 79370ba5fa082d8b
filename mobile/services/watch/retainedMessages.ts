import type { KeyValueStore, WatchMessage } from '@furrow/core';

import { getCollectionPrefix } from '../storage/storageKeys';
import { createDeviceState } from '../storage/storedState';

const MAX_QUARANTINED_COUNT = 100;
const MAX_QUARANTINED_LENGTH = 2000;

/** Keeps `message` until `userId` signs in. */
export function deferMessage(
  keyValueStore: KeyValueStore,
  userId: string,
  message: WatchMessage,
): Promise<void> {
  const key = getCollectionPrefix(userId, 'deferredWatchMessages') + message.id;
  return keyValueStore.setItem(key, JSON.stringify(message));
}

/** Keeps the text of the latest malformed messages, except fixes, which no trim could erase here. */
export async function quarantineMessage(keyValueStore: KeyValueStore, json: string): Promise<void> {
  if (json.includes('"fixes"')) return;
  const text = json.slice(0, MAX_QUARANTINED_LENGTH);
  await createDeviceState(keyValueStore, 'watch/quarantine').updateState((texts) =>
    [...new Set([...texts, text])].slice(-MAX_QUARANTINED_COUNT),
  );
}
