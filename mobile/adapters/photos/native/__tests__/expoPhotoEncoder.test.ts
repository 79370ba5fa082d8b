import { ImageManipulator } from 'expo-image-manipulator';

import { expoPhotoEncoder } from '../expoPhotoEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/output.${format}` });
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  const context = { renderAsync, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4000, 3000, { width: 2048 }],
  [3000, 4000, { height: 2048 }],
])('limits the longer side of a %d×%d image', async (width, height, expectedSize) => {
  const context = mockSourceImage(width, height);

  await expoPhotoEncoder.encodeJpeg('file:///cache/source.heic', 2048);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  const context = mockSourceImage(800, 600);

  await expoPhotoEncoder.encodeJpeg('file:///cache/source.jpg', 2048);

  expect(context.resize).not.toHaveBeenCalled();
});

test('re-encodes a small image too, so that its EXIF data is dropped', async () => {
  mockSourceImage(800, 600);

  expect(await expoPhotoEncoder.encodeJpeg('file:///cache/source.jpg', 2048)).toBe(
    'file:///cache/output.jpeg',
  );
});
