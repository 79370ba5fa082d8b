import { getPhotoKey } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from './mediaPaths';

const MAX_PHOTO_SIDE_PX = 2048;

export interface PhotoService {
  /** Stores a resized copy without EXIF data outside the cache, and resolves to its photo key. */
  importPhoto(sourceUri: string): Promise<string>;
  getPhotoUri(photoKey: string): string;
  /** Never rejects: an unreferenced file must not fail the save that released it. */
  deletePhotos(photoKeys: readonly string[]): Promise<void>;
}

export function createPhotoService({ adapters, errorLog, userId }: AccountContext): PhotoService {
  const { device, fileStore, photoEncoder } = adapters;

  return {
    async importPhoto(sourceUri) {
      const photoKey = getPhotoKey(device.createUuid());
      const encodedUri = await photoEncoder.encodeJpeg(sourceUri, MAX_PHOTO_SIDE_PX);
      await fileStore.importFile(encodedUri, getMediaPath(userId, photoKey));
      return photoKey;
    },

    getPhotoUri: (photoKey) => fileStore.getUri(getMediaPath(userId, photoKey)),

    async deletePhotos(photoKeys) {
      const deletions = photoKeys.map((key) => fileStore.deleteFile(getMediaPath(userId, key)));
      await Promise.all(deletions).catch((error) => errorLog.logError('deletePhotos', error));
    },
  };
}
