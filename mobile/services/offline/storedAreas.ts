import { offlineAreaSchema, type OfflineArea } from '@furrow/core';

import type { ServiceAdapters } from '../../adapters/adapters';
import { getAccountPrefix } from '../storage/storageKeys';
import { createStoredValue, type StoredValue } from '../storage/storedValue';

export function createStoredAreas(
  { keyValueStore }: ServiceAdapters,
  userId: string,
): StoredValue<OfflineArea[]> {
  const key = `${getAccountPrefix(userId)}offlineAreas`;
  return createStoredValue(keyValueStore, key, offlineAreaSchema.array());
}

/** The packs are outside the account's files, and their bounds reveal where its user hunts. */
export async function deleteAccountPacks(adapters: ServiceAdapters, userId: string): Promise<void> {
  const areas = await createStoredAreas(adapters, userId).readValue();
  for (const { id } of areas ?? []) await adapters.offlinePacks.deletePack(id);
}
