import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { getFreePhotoCount, type DraftEditor } from '../../services/finds/draftEditor';
import { useAsyncAction } from '../useAsyncAction';
import { useToast } from '../useToast';

export interface DraftPhotos {
  photoKeys: readonly string[];
  pendingPhotoCount: number;
  canAddPhoto: boolean;
  isCameraOpen: boolean;
  openCamera: () => void;
  closeCamera: () => void;
  openGallery: () => void;
  removePhoto: (photoKey: string) => void;
}

export function useDraftPhotos(editor: DraftEditor): DraftPhotos {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const state = useStore(editor.store);
  const { photoKeys } = state.draft.content;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [openGallery] = useAsyncAction(
    'pickPhotos',
    editor.pickPhotos,
    t('finds.form.photos.failed'),
  );

  return {
    photoKeys,
    pendingPhotoCount: state.pendingPhotoCount,
    canAddPhoto: getFreePhotoCount(state) > 0,
    isCameraOpen,
    openGallery,
    openCamera() {
      Keyboard.dismiss();
      void editor.setOpenPhotoSource('camera');
      setIsCameraOpen(true);
    },
    closeCamera() {
      void editor.setOpenPhotoSource(null);
      setIsCameraOpen(false);
    },
    removePhoto(photoKey) {
      const index = photoKeys.indexOf(photoKey);
      void editor.removePhoto(photoKey);
      showToast({
        kind: 'info',
        message: t('finds.form.photos.removed'),
        action: { label: t('common.undo'), onPress: () => editor.restorePhoto(photoKey, index) },
      });
    },
  };
}
