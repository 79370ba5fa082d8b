import type { CameraViewProps } from '@furrow/mobile/adapters/camera/camera';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';

import { drawFindPhoto, PHOTO_SIDE_PX } from '../../sampleData/photos/drawFindPhoto';
import { canvasPhotoEncoder, encodeCenter } from './browserPhotos';

const SUBJECTS = [
  'pennyReverse',
  'pennyObverse',
  'buckle',
  'romanBronze',
  'thimble',
  'button',
] as const;

let takenPhotoCount = 0;

/** Rasterizes the drawing once, because the browser would run its filters on every repaint. */
function renderScene(sceneIndex: number): Promise<string> {
  const subject = SUBJECTS[sceneIndex % SUBJECTS.length] ?? SUBJECTS[0];
  const svg = drawFindPhoto(subject, 'soil');
  return canvasPhotoEncoder.encodeJpeg(
    `data:image/svg+xml,${encodeURIComponent(svg)}`,
    PHOTO_SIDE_PX,
  );
}

/** A viewfinder that shows a drawn find on soil, and a different one after each photo. */
export function DrawnCameraView({
  ref,
  isTorchOn,
  zoomFactor,
  onReady,
}: CameraViewProps): ReactElement {
  const [sceneIndex, setSceneIndex] = useState(takenPhotoCount);
  const [sceneUri, setSceneUri] = useState<string>();

  useEffect(() => {
    void renderScene(sceneIndex).then(setSceneUri);
  }, [sceneIndex]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!sceneUri) throw new Error('Cannot take a photo before onReady');
      takenPhotoCount += 1;
      setSceneIndex(takenPhotoCount);
      return encodeCenter(sceneUri, PHOTO_SIDE_PX, zoomFactor);
    },
  }));

  return (
    <div className="relative flex-1 self-stretch bg-background">
      {sceneUri && (
        <img
          src={sceneUri}
          alt=""
          style={{ scale: zoomFactor }}
          onLoad={onReady}
          className={`absolute size-full object-cover ${isTorchOn ? 'brightness-150' : ''}`}
        />
      )}
    </div>
  );
}
