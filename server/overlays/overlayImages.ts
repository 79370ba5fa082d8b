import { randomUUID } from 'node:crypto';
import { access } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { OVERLAY_LIMITS, type OverlayUpload } from '@furrow/core';
import sharp from 'sharp';

import { runTransaction, type Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { addMediaUsage, requireMediaCapacity } from '../media/mediaQuota';
import { updateReleasedMedia } from '../media/releasedMedia';
import { encodeOverlayImage } from './encodeOverlayImage';
import { refuseFormat } from './imageLimits';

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

/**
 * For an image that a phone sends back after a restore. It is stored unchanged, so it must belong
 * to an overlay and be within the size that `encodeOverlayImage` produces.
 */
export async function validateRestoredImage(
  database: Queryable,
  userId: string,
  imageKey: string,
  imagePath: string,
): Promise<void> {
  const { rowCount } = await database.query(
    'SELECT FROM overlays WHERE user_id = $1 AND image_key = $2',
    [userId, imageKey],
  );
  if (rowCount === 0) throw new ApiError('not_found', `No overlay has imageKey ${imageKey}`);

  const { width, height } = await sharp(imagePath).metadata().catch(refuseFormat);
  if (Math.max(width, height) > OVERLAY_LIMITS.imageSidePx) {
    const message = `The limit is ${OVERLAY_LIMITS.imageSidePx} pixels a side, got ${width} × ${height}`;
    throw new ApiError('too_many_pixels', message);
  }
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
