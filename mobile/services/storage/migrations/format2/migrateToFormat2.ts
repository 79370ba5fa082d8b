import type { ServiceAdapters } from '../../../../adapters/adapters';

export async function migrateToFormat2({
  keyValueStore,
  legacyStore,
}: ServiceAdapters): Promise<void> {
  await keyValueStore.multiSet(await legacyStore.readEntries());
}
