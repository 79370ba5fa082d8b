import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildSampleUser } from '../sampleData/buildSampleUser';
import { rasterizePhotos } from '../sampleData/photos/rasterizePhotos';
import { SAMPLE_USER_URL, type SampleManifest } from '../sampleData/sampleManifest';
import { PREVIEW_DIRECTORY } from './childProcesses';

const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'public', SAMPLE_USER_URL);

/** Writes the sample user's season, ending today, among the preview's static files. */
export async function writeSampleUser(): Promise<void> {
  const { records, trackTextsByKey, photoSvgsByKey } = buildSampleUser(Date.now());
  const manifest: SampleManifest = { records, trackTextsByKey, photoKeysByFileName: {} };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, { jpeg, photoKeys }] of (await rasterizePhotos(photoSvgsByKey)).entries()) {
    const fileName = `photo-${index}.jpg`;
    manifest.photoKeysByFileName[fileName] = photoKeys;
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), jpeg);
  }
  await writeFile(path.join(OUTPUT_DIRECTORY, 'manifest.json'), JSON.stringify(manifest));
}
