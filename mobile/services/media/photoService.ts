import { getPhotoKey } from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from './mediaPaths';

const MAX_PHOTO_SIDE_PX = 2048;

export interface PhotoService {
  /** The keys passed to `reportDownload` since launch. */
  downloadStore: StoreApi<Record<string, true>>;
  /** Call once the file of `photoKey` has arrived, so that its placeholders load it. */
  reportDownload(photoKey: string): void;
  /** Stores a resized copy without EXIF data outside the cache, and resolves to its photo key. */
  importPhoto(sourceUri: string): Promise<string>;
  getPhotoUri(photoKey: string): string;
  /** Never rejects: an unreferenced file must not fail the save that released it. */
  deletePhotos(photoKeys: readonly string[]): Promise<void>;
}

export function createPhotoService({ adapters, errorLog, userId }: AccountContext): PhotoService {
  const { device, fileStore, photoEncoder } = adapters;
  const downloadStore = createStore<Record<string, true>>(() => ({}));

  return {
    downloadStore,
    reportDownload: (photoKey) => downloadStore.setState({ [photoKey]: true }),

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
