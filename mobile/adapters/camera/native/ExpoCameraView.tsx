import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '../camera';

async function cropCenter(sourceUri: string, zoomFactor: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  const width = Math.floor(sourceImage.width / zoomFactor);
  const height = Math.floor(sourceImage.height / zoomFactor);
  const originX = Math.floor((sourceImage.width - width) / 2);
  const originY = Math.floor((sourceImage.height - height) / 2);
  context.crop({ originX, originY, width, height });
  const outputImage = await context.renderAsync();
  const { uri } = await outputImage.saveAsync();
  for (const sharedObject of [outputImage, sourceImage, context]) sharedObject.release();
  return uri;
}

/**
 * Zooms by scaling the preview and cropping the photo. expo-camera's `zoom` is a fraction of a
 * maximum that differs between phones and is not exposed, so it cannot give a known factor.
 */
export function ExpoCameraView({
  ref,
  isTorchOn,
  zoomFactor,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('Cannot take a photo: the camera is not mounted');
      const { uri } = await cameraRef.current.takePictureAsync();
      return zoomFactor > 1 ? cropCenter(uri, zoomFactor) : uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={[StyleSheet.absoluteFill, { transform: [{ scale: zoomFactor }] }]}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
