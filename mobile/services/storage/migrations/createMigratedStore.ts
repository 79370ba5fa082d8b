import type { KeyValueStore } from '@furrow/core';

import type { ServiceAdapters } from '../../../adapters/adapters';
import type { ErrorLog } from '../../diagnostics/errorLog';
import { createDeviceState } from '../storedState';
import { migrateToFormat2 } from './format2/migrateToFormat2';

/** In order, from format 1. After a kill at any of its writes, a migration runs again. */
const MIGRATIONS = [migrateToFormat2];
const FORMAT_VERSION = MIGRATIONS.length + 1;

async function migrateStorage(adapters: ServiceAdapters, errorLog: ErrorLog): Promise<void> {
  const storedVersion = createDeviceState(adapters.keyValueStore, 'formatVersion');
  const formatVersion = await storedVersion.loadState();
  if (formatVersion > FORMAT_VERSION) {
    throw new Error(
      `Cannot open storage: formatVersion is ${formatVersion}, expected at most ${FORMAT_VERSION}`,
    );
  }
  for (const runMigration of MIGRATIONS.slice(formatVersion - 1)) {
    await runMigration(adapters);
    await storedVersion.updateState((version) => version + 1);
  }
  // Runs at every launch, because the app can be killed after it has written `formatVersion`.
  await adapters.legacyStore
    .eraseStore()
    .catch((error: unknown) => errorLog.logError('eraseLegacyStore', error));
}

/**
 * Wraps `adapters.keyValueStore` so that every call waits for the migrations. If one fails, the
 * waiting calls reject and the next call starts it again.
 */
export function createMigratedStore(adapters: ServiceAdapters, errorLog: ErrorLog): KeyValueStore {
  let migration: Promise<void> | null = null;

  async function openStore(): Promise<KeyValueStore> {
    migration ??= migrateStorage(adapters, errorLog).catch((error: unknown) => {
      migration = null;
      throw error;
    });
    await migration;
    return adapters.keyValueStore;
  }

  return {
    getItem: async (key) => (await openStore()).getItem(key),
    setItem: async (key, value) => (await openStore()).setItem(key, value),
    removeItem: async (key) => (await openStore()).removeItem(key),
    getAllKeys: async () => (await openStore()).getAllKeys(),
    multiGet: async (keys) => (await openStore()).multiGet(keys),
    multiSet: async (entries) => (await openStore()).multiSet(entries),
    multiRemove: async (keys) => (await openStore()).multiRemove(keys),
  };
}
