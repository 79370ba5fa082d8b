import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { imagesByUri } from '../../../../test-utils/fakeImageManipulatorModule';
import { ExpoCameraView } from '../ExpoCameraView';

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
  imagesByUri.set('file:///cache/1.jpg', { width: 3024, height: 4032 });

  expect(imagesByUri.get(await takePhoto(2))).toMatchObject({
    originX: 756,
    originY: 1008,
    width: 1512,
    height: 2016,
  });
});
