import { randomUUID } from 'node:crypto';
import { access } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import type { OverlayUpload } from '@furrow/core';
import sharp from 'sharp';

import { runTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { addMediaUsage, requireMediaCapacity } from '../media/mediaQuota';
import { updateReleasedMedia } from '../media/releasedMedia';
import { encodeOverlayImage } from './encodeOverlayImage';

const THUMBNAIL_WIDTH_PX = 720;
const THUMBNAIL_HEIGHT_PX = 450;

/** The image starts as released media, so maintenance erases it unless its overlay is saved. */
export async function storeOverlayImage(
  dependencies: Dependencies,
  userId: string,
  upload: Buffer,
): Promise<OverlayUpload> {
  const { pool, clock, mediaStore } = dependencies;
  const { bytes, extension } = await encodeOverlayImage(upload);
  const id = randomUUID();
  const imageKey = `overlay-${id}.${extension}`;
  await requireMediaCapacity(dependencies, userId, imageKey, bytes.length);
  const release = { recordId: id, isDeleted: false, previousKeys: [imageKey], nextKeys: [] };
  await runTransaction(pool, (client) =>
    updateReleasedMedia(client, userId, [release], clock.getNowMs()),
  );
  await mediaStore.writeFile(userId, imageKey, Readable.from(bytes));
  await addMediaUsage(dependencies, userId, imageKey);
  return { id, imageKey };
}

/** Rejects with `not_found` unless the user has uploaded `imageKey`. */
export async function requireImagePath(
  { mediaStore }: Dependencies,
  userId: string,
  imageKey: string,
): Promise<string> {
  const imagePath = join(mediaStore.getUserDirectory(userId), imageKey);
  await access(imagePath).catch((cause: unknown) => {
    throw new ApiError('not_found', `Image ${imageKey} does not exist`, { cause });
  });
  return imagePath;
}

export function renderThumbnail(imagePath: string): Promise<Buffer> {
  return sharp(imagePath).resize(THUMBNAIL_WIDTH_PX, THUMBNAIL_HEIGHT_PX).webp().toBuffer();
}
