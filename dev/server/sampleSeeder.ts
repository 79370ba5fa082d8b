import { createReadStream } from 'node:fs';
import { link, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { PREFERENCES_DEFAULTS, type SyncRecord, type User } from '@furrow/core';
import type { Dependencies } from '@furrow/server/dependencies';
import type { MediaStore } from '@furrow/server/media/mediaStore';
import { pullRecords } from '@furrow/server/sync/pullRecords';
import { pushRecords } from '@furrow/server/sync/pushRecords';

import { SAMPLE_USER_URL, sampleManifestSchema } from '../sampleData/sampleManifest';
import { seedPermissions } from './seedPermissions';

const SAMPLE_DIRECTORY = join(__dirname, '../public', SAMPLE_USER_URL);
const TEMPLATE_USER_ID = 'sample-template';

interface SampleTemplate {
  records: SyncRecord[];
  mediaKeys: string[];
}

/** Copies the output of `writeSampleUser` to the media volume, where it can be hard-linked. */
async function importTemplate(mediaStore: MediaStore): Promise<SampleTemplate> {
  const manifestText = await readFile(join(SAMPLE_DIRECTORY, 'manifest.json'), 'utf8');
  const manifest = sampleManifestSchema.parse(JSON.parse(manifestText));

  async function importFile(mediaKey: string, contents: Readable): Promise<string> {
    await mediaStore.writeFile(TEMPLATE_USER_ID, mediaKey, contents);
    return mediaKey;
  }

  const mediaKeys = await Promise.all([
    ...Object.entries(manifest.trackTextsByKey).map(([trackKey, text]) =>
      importFile(trackKey, Readable.from(text)),
    ),
    ...Object.entries(manifest.photoKeysByFileName).flatMap(([fileName, photoKeys]) =>
      photoKeys.map((key) => importFile(key, createReadStream(join(SAMPLE_DIRECTORY, fileName)))),
    ),
  ]);
  return { records: manifest.records, mediaKeys };
}

/** Dated far back, so that any choice made on a phone wins. */
function buildPreferencesRecord(userId: string): SyncRecord<'preferences'> {
  return {
    entity: 'preferences',
    id: userId,
    updatedAt: '2020-01-01T00:00:00.000Z',
    deletedAt: null,
    payload: { ...PREFERENCES_DEFAULTS, unitSystem: 'metric', region: 'england-wales' },
  };
}

/** Returns a function that gives a user without records their own copy of the sample season. */
export function createSampleSeeder(dependencies: Dependencies): (user: User) => Promise<void> {
  const { mediaStore } = dependencies;
  const templateDirectory = mediaStore.getUserDirectory(TEMPLATE_USER_ID);
  let template: Promise<SampleTemplate> | undefined;

  return async (user) => {
    const firstPage = await pullRecords(dependencies, user, { since: '', maxBytes: 1 });
    if (firstPage.records.length > 0) return;
    template ??= importTemplate(mediaStore);
    const { records, mediaKeys } = await template;

    const userDirectory = mediaStore.getUserDirectory(user.id);
    await mediaStore.deleteUserDirectory(user.id);
    await mkdir(userDirectory, { recursive: true });
    await Promise.all(
      mediaKeys.map((key) => link(join(templateDirectory, key), join(userDirectory, key))),
    );
    await seedPermissions(dependencies, user.id, records);
    await pushRecords(dependencies, user, [buildPreferencesRecord(user.id), ...records]);
  };
}
