import { OVERLAY_IMAGE_FORMATS, OVERLAY_LIMITS } from '@furrow/core';
import sharp, { type Metadata } from 'sharp';

import { ApiError } from '../http/apiError';

const MAX_PIXEL_COUNT = OVERLAY_LIMITS.uploadMegapixels * 1_000_000;
const MAX_DECODER_BYTES = 200 * 1024 * 1024;
/** An upper estimate of the rows that libvips buffers while it scales a sequential image. */
const BUFFERED_ROW_COUNT = 2000;

/** The first bytes of JPEG, PNG, WebP, and TIFF in both byte orders, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250|49492[ab]00|4d4d002[ab])/;
const SIGNATURE_BYTE_COUNT = 12;

const SAMPLE_BYTES_BY_DEPTH: Record<Metadata['depth'], number> = {
  char: 1,
  uchar: 1,
  short: 2,
  ushort: 2,
  int: 4,
  uint: 4,
  float: 4,
  complex: 8,
  double: 8,
  dpcomplex: 16,
};

export function refuseFormat(cause?: unknown): never {
  const message = `Expected a complete image in one of the formats ${OVERLAY_IMAGE_FORMATS.join(', ')}`;
  throw new ApiError('unsupported_media_type', message, { cause });
}

/** Only a baseline JPEG and a non-interlaced PNG are certain to be decoded row by row. */
function estimateDecoderBytes(metadata: Metadata): number {
  const { format, width, height, channels, depth, isProgressive } = metadata;
  const isSequential = (format === 'jpeg' || format === 'png') && !isProgressive;
  const rowCount = isSequential ? Math.min(height, BUFFERED_ROW_COUNT) : height;
  // A progressive JPEG is held as 16-bit coefficients.
  const sampleBytes = format === 'jpeg' && isProgressive ? 2 : SAMPLE_BYTES_BY_DEPTH[depth];
  return width * rowCount * channels * sampleBytes;
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
export async function readCheckedMetadata(upload: Buffer): Promise<Metadata> {
  // sharp parses a whole SVG to report its format, so the signature is checked first.
  if (!SIGNATURE_PATTERN.test(upload.toString('hex', 0, SIGNATURE_BYTE_COUNT))) refuseFormat();
  const metadata = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseFormat);
  const { format, width, height } = metadata;
  if (!OVERLAY_IMAGE_FORMATS.includes(format)) refuseFormat();
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `The limit is ${MAX_PIXEL_COUNT} pixels, got ${width} × ${height}`;
    throw new ApiError('too_many_pixels', message);
  }
  const decoderBytes = estimateDecoderBytes(metadata);
  if (decoderBytes > MAX_DECODER_BYTES) {
    const message = `The limit is ${MAX_DECODER_BYTES} bytes of decoder memory, got ${decoderBytes}`;
    throw new ApiError('image_too_complex', message);
  }
  return metadata;
}
