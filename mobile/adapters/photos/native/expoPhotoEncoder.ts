import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoEncoder } from '../photoEncoder';

const JPEG_QUALITY = 0.85;

/** The output is encoded from decoded pixels, so it holds none of the source's metadata. */
export const expoPhotoEncoder: PhotoEncoder = {
  async encodeJpeg(sourceUri, maxSidePx) {
    const context = ImageManipulator.manipulate(sourceUri);
    const sourceImage = await context.renderAsync();
    const { width, height } = sourceImage;
    if (Math.max(width, height) > maxSidePx) {
      context.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
    }
    const outputImage = await context.renderAsync();
    const { uri } = await outputImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });

    // Six decoded camera images would otherwise hold hundreds of MB until garbage collection.
    for (const sharedObject of [outputImage, sourceImage, context]) sharedObject.release();
    return uri;
  },
};
