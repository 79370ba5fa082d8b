import type { PhotoEncoder } from '@furrow/mobile/adapters/photos/photoEncoder';
import type { PhotoPicker, PickedPhoto } from '@furrow/mobile/adapters/photos/photoPicker';
import { readExif } from '@furrow/mobile/adapters/photos/readExif';

const JPEG_QUALITY = 0.85;
const MAX_EXIF_BYTES = 65_536;

export async function encodeCenter(
  sourceUri: string,
  maxSidePx: number,
  zoomFactor = 1,
): Promise<string> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('Cannot encode the photo: the canvas has no 2D context');
  context.setTransform(zoomFactor, 0, 0, zoomFactor, canvas.width / 2, canvas.height / 2);
  context.drawImage(image, -canvas.width / 2, -canvas.height / 2, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const canvasPhotoEncoder: PhotoEncoder = { encodeJpeg: encodeCenter };

/** Takes the first EXIF date in the file's header, without parsing its tags. */
async function readPhoto(file: File): Promise<PickedPhoto> {
  const header = await file.slice(0, MAX_EXIF_BYTES).text();
  const [dateTime] = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/.exec(header) ?? [];
  return { uri: URL.createObjectURL(file), ...readExif({ DateTimeOriginal: dateTime }) };
}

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
        resolve(Promise.all(files.map(readPhoto)));
      };
      input.click();
    }),

  getPendingPhotos: async () => [],
};
