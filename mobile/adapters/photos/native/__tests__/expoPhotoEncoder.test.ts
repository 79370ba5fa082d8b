import { imagesByUri } from '../../../../test-utils/fakeImageManipulatorModule';
import { expoPhotoEncoder } from '../expoPhotoEncoder';

async function encodeImage(sourceImage) {
  imagesByUri.set('file:///cache/source.heic', sourceImage);
  return imagesByUri.get(await expoPhotoEncoder.encodeJpeg('file:///cache/source.heic', 2048));
}

test.each([
  [4000, 3000, { width: 2048, height: 1536 }],
  [3000, 4000, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
])('encodes a %d×%d image at %j', async (width, height, expectedSize) => {
  expect(await encodeImage({ width, height })).toEqual({ ...expectedSize, format: 'jpeg' });
});

test('drops the EXIF data of an image that needs no resizing', async () => {
  const image = await encodeImage({ width: 800, height: 600, exif: { GPSLatitude: 51.972 } });

  expect(image).not.toHaveProperty('exif');
});
