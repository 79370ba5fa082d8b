import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftPhotos, type DraftPhotos } from '../../../hooks/finds/useDraftPhotos';
import type { DraftEditor } from '../../../services/finds/draftEditor';
import { CameraModal } from '../../media/CameraModal';
import { PhotoViewerModal } from '../PhotoViewerModal';
import { AddPhotoTile, PendingPhotoTile, PhotoTile } from './PhotoTiles';

export function PhotosField({ editor }: { editor: DraftEditor }): ReactElement {
  return <PhotoGrid photos={useDraftPhotos(editor)} onCapture={(uri) => editor.addPhotos([uri])} />;
}

interface PhotoGridProps {
  photos: DraftPhotos;
  onCapture: (uri: string) => Promise<void>;
}

export function PhotoGrid({ photos, onCapture }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const { photoKeys, pendingPhotoCount, canAddPhoto } = photos;
  const [viewer, setViewer] = useState({ isVisible: false, initialIndex: 0 });
  const photoCount = photoKeys.length;
  const closeViewer = (): void => setViewer({ isVisible: false, initialIndex: 0 });

  function removePhoto(photoKey: string): void {
    closeViewer();
    photos.removePhoto(photoKey);
  }

  return (
    <View>
      <View
        role="group"
        aria-label={t('finds.form.labels.photos')}
        className="-m-1 flex-row flex-wrap"
      >
        {photoKeys.map((photoKey, index) => (
          <PhotoTile
            key={photoKey}
            photoKey={photoKey}
            label={t('finds.photo.label', { position: index + 1, photoCount })}
            onPress={() => setViewer({ isVisible: true, initialIndex: index })}
          />
        ))}
        {Array.from({ length: pendingPhotoCount }, (_, index) => (
          <PendingPhotoTile key={index} />
        ))}
        {canAddPhoto && (
          <>
            <AddPhotoTile
              icon="camera-outline"
              label={t('finds.form.photos.camera')}
              onPress={photos.openCamera}
            />
            <AddPhotoTile
              icon="images-outline"
              label={t('finds.form.photos.gallery')}
              onPress={photos.openGallery}
            />
          </>
        )}
      </View>
      <CameraModal
        isVisible={photos.isCameraOpen}
        photoKeys={photoKeys}
        canTakePhoto={canAddPhoto}
        onCapture={onCapture}
        onClose={photos.closeCamera}
      />
      <PhotoViewerModal
        {...viewer}
        photoKeys={photoKeys}
        onRemove={removePhoto}
        onClose={closeViewer}
      />
    </View>
  );
}
