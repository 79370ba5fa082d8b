import type { KeyValueStore } from '@furrow/core';

export interface StoredEntry {
  key: string;
  json: string;
}

export async function readPrefixedEntries(
  keyValueStore: KeyValueStore,
  keyPrefix: string,
): Promise<StoredEntry[]> {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const pairs = await keyValueStore.multiGet(keys);
  return pairs.flatMap(([key, json]) => (json === null ? [] : { key, json }));
}
