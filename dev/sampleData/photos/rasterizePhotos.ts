import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

const CACHE_DIRECTORY = path.join(tmpdir(), 'furrow-photo-cache');

interface RasterizedPhoto {
  jpeg: Buffer;
  photoKeys: string[];
}

/** The lighting filters are slow, so each result is cached under the hash of `svg`. */
async function rasterizeSvg(svg: string): Promise<Buffer> {
  const cachePath = path.join(CACHE_DIRECTORY, createHash('sha256').update(svg).digest('hex'));
  if (!existsSync(cachePath)) {
    const temporaryPath = path.join(CACHE_DIRECTORY, randomUUID());
    await sharp(Buffer.from(svg)).jpeg().toFile(temporaryPath);
    await rename(temporaryPath, cachePath);
  }
  return readFile(cachePath);
}

/** Resolves to one JPEG per distinct drawing, with the keys of the photos that show it. */
export async function rasterizePhotos(
  photoSvgsByKey: Record<string, string>,
): Promise<RasterizedPhoto[]> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  return Promise.all(
    [...new Set(Object.values(photoSvgsByKey))].map(async (svg) => ({
      jpeg: await rasterizeSvg(svg),
      photoKeys: Object.keys(photoSvgsByKey).filter((key) => photoSvgsByKey[key] === svg),
    })),
  );
}
