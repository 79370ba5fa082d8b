import type { ServiceAdapters } from '@furrow/mobile/adapters/adapters';
import { getMediaPath } from '@furrow/mobile/services/media/mediaPaths';
import { openRecordStorage } from '@furrow/mobile/services/storage/recordStorage';

import { SAMPLE_USER_URL, sampleManifestSchema } from '../../sampleData/sampleManifest';

async function fetchSampleFile(fileName: string): Promise<Response> {
  const response = await fetch(`${SAMPLE_USER_URL}/${fileName}`);
  if (!response.ok) throw new Error(`Cannot load ${response.url}: status is ${response.status}`);
  return response;
}

/** Stores the sample season unless the sample user has hunts. Call it before the account opens. */
export async function loadSampleUser(
  { fileStore, keyValueStore }: ServiceAdapters,
  userId: string,
): Promise<void> {
  const storage = await openRecordStorage(keyValueStore, userId);
  if (storage.stores.hunt.getState().getAll().length > 0) return;
  const manifestResponse = await fetchSampleFile('manifest.json');
  const manifest = sampleManifestSchema.parse(await manifestResponse.json());

  async function importMedia(blob: Blob, mediaKeys: string[]): Promise<void> {
    const uri = URL.createObjectURL(blob);
    await Promise.all(mediaKeys.map((key) => fileStore.importFile(uri, getMediaPath(userId, key))));
    URL.revokeObjectURL(uri);
  }

  await Promise.all([
    ...Object.entries(manifest.trackTextsByKey).map(([trackKey, text]) =>
      importMedia(new Blob([text]), [trackKey]),
    ),
    ...Object.entries(manifest.photoKeysByFileName).map(async ([fileName, photoKeys]) =>
      importMedia(await (await fetchSampleFile(fileName)).blob(), photoKeys),
    ),
  ]);
  await storage.writeRecords(() => manifest.records.map((record) => ({ record, isDirty: false })));
}
