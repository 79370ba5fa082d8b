import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { ExpoCameraView } from '../ExpoCameraView';

test("resolves takePhoto to the picture's URI", async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///cache/1.jpg' });
  const ref = createRef();
  render(<ExpoCameraView ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current.takePhoto()).toBe('file:///cache/1.jpg');
});
