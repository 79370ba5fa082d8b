import { z } from 'zod';

const UUID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';

function createKeySchema(prefix: string, extension: string): z.ZodString {
  return z.string().regex(new RegExp(`^${prefix}-${UUID_PATTERN}\\.${extension}$`), {
    message: `Expected ${prefix}-<uuid>.${extension}`,
  });
}

export const photoKeySchema = createKeySchema('photo', 'jpg');
export const trackKeySchema = createKeySchema('track', 'csv');
export const overlayImageKeySchema = createKeySchema('overlay', '(jpg|png)');

/** A media key is both the file's name on the phone and its name in `/media/:key`. */
export const mediaKeySchema = z.union([photoKeySchema, trackKeySchema, overlayImageKeySchema]);

export function getPhotoKey(photoId: string): string {
  return `photo-${photoId}.jpg`;
}

/** The `trackId` of a hunt's first track is the hunt's id. */
export function getTrackKey(trackId: string): string {
  return `track-${trackId}.csv`;
}
