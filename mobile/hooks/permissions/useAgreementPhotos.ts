import { RECORD_LIMITS } from '@furrow/core';
import { useEffect, useRef, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PermissionFormValues } from '../../validation/permissionSchemas';
import type { DraftPhotos } from '../finds/useDraftPhotos';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount, useAdapters } from '../useServices';

interface AgreementPhotos extends DraftPhotos {
  addPhotos: (uris: string[]) => Promise<void>;
}

/** On unmount, it deletes the files that the form has held and that no saved permission names. */
export function useAgreementPhotos(control: Control<PermissionFormValues>): AgreementPhotos {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const { photoService, stores } = useAccount();
  const { value: photoKeys, onChange } = useController({ control, name: 'photoKeys' }).field;
  // An import can end several renders after it began.
  const latestKeysRef = useRef(photoKeys);
  const [formKeys] = useState(() => new Set<string>());
  const [pendingPhotoCount, setPendingPhotoCount] = useState(0);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const freeCount = RECORD_LIMITS.formPhotoCount - photoKeys.length - pendingPhotoCount;

  // `useStoredFormChanges` can restore the photos that an earlier launch imported.
  useEffect(() => {
    latestKeysRef.current = photoKeys;
    for (const key of photoKeys) formKeys.add(key);
  }, [formKeys, photoKeys]);

  useEffect(
    () => () => {
      const permissions = stores.permission.getState().getAll();
      const savedKeys = permissions.flatMap((permission) => permission.photoKeys);
      void photoService.deletePhotos([...formKeys].filter((key) => !savedKeys.includes(key)));
    },
    [formKeys, photoService, stores],
  );

  function setPhotoKeys(nextKeys: string[]): void {
    latestKeysRef.current = nextKeys;
    onChange(nextKeys);
  }

  async function addPhotos(uris: string[]): Promise<void> {
    const addedKeys: string[] = [];
    setPendingPhotoCount((count) => count + uris.length);
    try {
      for (const uri of uris) addedKeys.push(await photoService.importPhoto(uri));
    } finally {
      setPhotoKeys([...latestKeysRef.current, ...addedKeys]);
      setPendingPhotoCount((count) => count - uris.length);
    }
  }

  const [openGallery] = useAsyncAction(
    'pickPhotos',
    async () => addPhotos((await photoPicker.pickPhotos(freeCount)).map(({ uri }) => uri)),
    t('finds.form.photos.failed'),
  );

  return {
    photoKeys,
    pendingPhotoCount,
    canAddPhoto: freeCount > 0,
    isCameraOpen,
    addPhotos,
    openGallery,
    openCamera() {
      Keyboard.dismiss();
      setIsCameraOpen(true);
    },
    closeCamera: () => setIsCameraOpen(false),
    removePhoto: (photoKey) => setPhotoKeys(photoKeys.filter((key) => key !== photoKey)),
  };
}
