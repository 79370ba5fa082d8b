import { RECORD_LIMITS } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftPhotos } from '../../../hooks/finds/useDraftPhotos';
import type { DraftEditor } from '../../../services/finds/draftEditor';
import { FieldFrame } from '../../form/FieldFrame';
import { CameraModal } from '../../media/CameraModal';
import { PhotoViewerModal } from '../PhotoViewerModal';
import { AddPhotoTile, PendingPhotoTile, PhotoTile } from './PhotoTiles';

export function PhotosField({ editor }: { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation();
  const { photoKeys, pendingPhotoCount, canAddPhoto, ...photos } = useDraftPhotos(editor);
  const [viewer, setViewer] = useState({ isVisible: false, initialIndex: 0 });
  const photoCount = photoKeys.length;

  return (
    <View>
      <FieldFrame
        label={t('finds.form.labels.photos')}
        detail={t('finds.form.photos.count', {
          photoCount,
          maxCount: RECORD_LIMITS.formPhotoCount,
        })}
      >
        <View className="-m-1 flex-row flex-wrap">
          {photoKeys.map((photoKey, index) => (
            <PhotoTile
              key={photoKey}
              photoKey={photoKey}
              label={t('finds.photo.label', { position: index + 1, photoCount })}
              removeLabel={t('finds.form.photos.remove', { position: index + 1 })}
              onPress={() => setViewer({ isVisible: true, initialIndex: index })}
              onRemove={() => photos.removePhoto(photoKey)}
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
      </FieldFrame>
      <CameraModal
        isVisible={photos.isCameraOpen}
        photoKeys={photoKeys}
        canTakePhoto={canAddPhoto}
        onCapture={(uri) => editor.addPhotos([uri])}
        onClose={photos.closeCamera}
      />
      <PhotoViewerModal
        {...viewer}
        photoKeys={photoKeys}
        onClose={() => setViewer({ ...viewer, isVisible: false })}
      />
    </View>
  );
}
