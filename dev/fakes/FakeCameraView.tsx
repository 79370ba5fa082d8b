import type { CameraViewProps } from '@furrow/mobile/adapters/camera/camera';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * A camera for Jest that is ready once mounted. The view with test id `camera` carries
 * `isTorchOn` and takes an `error` event.
 */
export function FakeCameraView({
  ref,
  onReady,
  ...inspectableProps
}: CameraViewProps): ReactElement {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }), []);

  return <View testID="camera" {...inspectableProps} />;
}
