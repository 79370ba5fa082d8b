import { getMediaKeys, photoKeySchema, sortByTime, type SyncRecord } from '@furrow/core';

import { formatFieldTime } from './fieldTime';

/** At 2 MB a photo, a batch takes 3 GB of `ZIP_LIMITS.sizeBytes`. */
export const MAX_BATCH_IMAGE_COUNT = 1500;

/** Images of one year that fit in one archive. */
export interface ImageBatch {
  /** Part of the archive's file name. */
  id: string;
  year: string;
  /** Null when the year has one batch. */
  partNumber: number | null;
  mediaKeys: string[];
  photoCount: number;
}

/** Leaves out tracks and overlay images. */
export function countPhotos(mediaKeys: readonly string[]): number {
  return mediaKeys.filter((mediaKey) => photoKeySchema.safeParse(mediaKey).success).length;
}

/** The newest year comes first. */
export function listImageBatches(records: readonly SyncRecord[]): ImageBatch[] {
  const datedRecords = records.flatMap((record) => {
    const { payload } = record;
    if (!payload || !('createdAt' in payload)) return [];
    const utcOffsetMinutes = 'utcOffsetMinutes' in payload ? payload.utcOffsetMinutes : 0;
    return { record, createdAt: payload.createdAt, utcOffsetMinutes };
  });
  const sortedRecords = sortByTime(datedRecords, ({ createdAt }) => createdAt, 'newestFirst');
  const keysByYear = new Map<string, string[]>();
  for (const { record, createdAt, utcOffsetMinutes } of sortedRecords) {
    const year = formatFieldTime(createdAt, utcOffsetMinutes, 'YYYY');
    const keys = keysByYear.get(year) ?? [];
    keys.push(...getMediaKeys(record));
    keysByYear.set(year, keys);
  }

  return [...keysByYear].flatMap(([year, keys]) => {
    const partCount = Math.ceil(keys.length / MAX_BATCH_IMAGE_COUNT);
    return Array.from({ length: partCount }, (_, index) => {
      const startIndex = index * MAX_BATCH_IMAGE_COUNT;
      const mediaKeys = keys.slice(startIndex, startIndex + MAX_BATCH_IMAGE_COUNT);
      const partNumber = partCount > 1 ? index + 1 : null;
      const id = partNumber ? `${year}-${partNumber}` : year;
      return { id, year, partNumber, mediaKeys, photoCount: countPhotos(mediaKeys) };
    });
  });
}
