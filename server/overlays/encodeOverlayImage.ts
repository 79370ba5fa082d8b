import { OVERLAY_LIMITS } from '@furrow/core';
import sharp from 'sharp';

import { readCheckedMetadata, refuseFormat } from './imageLimits';

const JPEG_QUALITY = 88;

interface EncodedImage {
  bytes: Buffer;
  extension: 'jpg' | 'png';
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
