import { OVERLAY_IMAGE_FORMATS, OVERLAY_LIMITS } from '@furrow/core';
import sharp, { type Metadata } from 'sharp';

import { ApiError } from '../http/apiError';

const MAX_PIXEL_COUNT = OVERLAY_LIMITS.uploadMegapixels * 1_000_000;
const JPEG_QUALITY = 88;

interface EncodedImage {
  bytes: Buffer;
  extension: 'jpg' | 'png';
}

function refuseFormat(cause?: unknown): never {
  const message = `Expected a complete image in one of the formats ${OVERLAY_IMAGE_FORMATS.join(', ')}`;
  throw new ApiError('unsupported_media_type', message, { cause });
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function readCheckedMetadata(upload: Buffer): Promise<Metadata> {
  if (upload.length === 0) refuseFormat();
  const metadata = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseFormat);
  const { format, width, height } = metadata;
  if (!OVERLAY_IMAGE_FORMATS.includes(format)) refuseFormat();
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `The limit is ${MAX_PIXEL_COUNT} pixels, got ${width} × ${height}`;
    throw new ApiError('too_many_pixels', message);
  }
  return metadata;
}

/** Resolves to an upright sRGB image without metadata: a PNG if it has transparency, else a JPEG. */
export async function encodeOverlayImage(upload: Buffer): Promise<EncodedImage> {
  const { hasAlpha } = await readCheckedMetadata(upload);
  const { imageSidePx } = OVERLAY_LIMITS;
  // The default of `failOn` refuses harmless warnings, such as those for a GeoTIFF's extra tags.
  const { data, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(imageSidePx, imageSidePx, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseFormat);
  const { width, height, channels } = info;
  const image = sharp(data, { raw: { width, height, channels } });

  // Screenshots have an alpha channel without a transparent pixel, and are far smaller as JPEG.
  const isTransparent = hasAlpha && !(await image.stats()).isOpaque;
  return isTransparent
    ? { bytes: await image.png().toBuffer(), extension: 'png' }
    : { bytes: await image.jpeg({ quality: JPEG_QUALITY }).toBuffer(), extension: 'jpg' };
}
