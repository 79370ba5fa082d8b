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

const JPEG_TYPE = { contentType: 'image/jpeg', signature: [0xff, 0xd8, 0xff] };
const PNG_TYPE = {
  contentType: 'image/png',
  signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
};

/** By a media key without its UUID. */
const FORMAT_BY_KIND: Record<string, MediaFormat> = {
  'photo.jpg': { ...JPEG_TYPE, maxBytes: API_LIMITS.photoBytes },
  'track.csv': { contentType: 'text/csv', signature: [], maxBytes: API_LIMITS.trackBytes },
  'overlay.jpg': { ...JPEG_TYPE, maxBytes: API_LIMITS.overlayImageBytes },
  'overlay.png': { ...PNG_TYPE, maxBytes: API_LIMITS.overlayImageBytes },
};

export function getMediaFormat(mediaKey: string): MediaFormat {
  const format = FORMAT_BY_KIND[mediaKey.replace(/-[^.]+/, '')];
  if (!format) throw new Error(`Cannot get the format of ${mediaKey}: unknown prefix or extension`);
  return format;
}
