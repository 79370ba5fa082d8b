import type { PhotoEncoder } from '@furrow/mobile/adapters/photos/photoEncoder';
import type { PhotoPicker } from '@furrow/mobile/adapters/photos/photoPicker';

const JPEG_QUALITY = 0.85;

export const canvasPhotoEncoder: PhotoEncoder = {
  async encodeJpeg(sourceUri, maxSidePx) {
    const image = new Image();
    image.src = sourceUri;
    await image.decode();
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.width * scale));
    canvas.height = Math.max(1, Math.round(image.height * scale));
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('Cannot encode the photo: the canvas has no 2D context');
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  },
};

export const fileInputPhotoPicker: PhotoPicker = {
  pickPhotos: (maxCount) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = maxCount > 1;
      input.oncancel = () => resolve([]);
      input.onchange = () => {
        const files = Array.from(input.files ?? []).slice(0, maxCount);
        resolve(files.map((file) => URL.createObjectURL(file)));
      };
      input.click();
    }),

  getPendingPhotos: async () => [],
};
