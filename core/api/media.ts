import { z } from 'zod';

import { createBoundedArraySchema, mediaKeySchema } from '../records';
import { API_LIMITS } from './limits';

/** This many keys fit in `API_LIMITS.jsonBodyBytes`. */
export const MAX_MEDIA_KEY_COUNT = 1000;

/** The request and the response of `POST /media/missing`. */
export const mediaKeyListSchema = z.object({
  mediaKeys: createBoundedArraySchema(mediaKeySchema, { maxLength: MAX_MEDIA_KEY_COUNT }),
});

/** The response of `PUT /media/:key` and of `GET /media/:key/checksum`. */
export const mediaChecksumSchema = z.object({ sha256: z.hash('sha256') });

export interface MediaFormat {
  /** The `Content-Type` that `PUT /media/:key` requires and `GET /media/:key` answers. */
  contentType: string;
  maxBytes: number;
  /** The bytes that every file of this format starts with. */
  signature: readonly number[];
}

const FORMAT_BY_EXTENSION: Record<string, MediaFormat> = {
  '.jpg': {
    contentType: 'image/jpeg',
    maxBytes: API_LIMITS.photoBytes,
    signature: [0xff, 0xd8, 0xff],
  },
  '.csv': { contentType: 'text/csv', maxBytes: API_LIMITS.trackBytes, signature: [] },
};

export function getMediaFormat(mediaKey: string): MediaFormat {
  const format = FORMAT_BY_EXTENSION[mediaKey.slice(mediaKey.lastIndexOf('.'))];
  if (!format) throw new Error(`Cannot get the format of ${mediaKey}: unknown extension`);
  return format;
}
