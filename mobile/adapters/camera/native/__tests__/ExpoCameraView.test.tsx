import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';

import { ExpoCameraView } from '../ExpoCameraView';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

function takePhoto(zoomFactor) {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///cache/1.jpg' });
  const ref = createRef();
  render(
    <ExpoCameraView
      ref={ref}
      isTorchOn={false}
      zoomFactor={zoomFactor}
      onReady={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return ref.current.takePhoto();
}

test("resolves takePhoto to the picture's URI", async () => {
  expect(await takePhoto(1)).toBe('file:///cache/1.jpg');
});

test('keeps the middle half of each side at 2×', async () => {
  const image = {
    width: 3024,
    height: 4032,
    saveAsync: async () => ({ uri: 'file:///cache/cropped.jpg' }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, crop: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  expect(await takePhoto(2)).toBe('file:///cache/cropped.jpg');
  expect(context.crop).toHaveBeenCalledWith({
    originX: 756,
    originY: 1008,
    width: 1512,
    height: 2016,
  });
});
