import type { PhotoPicker, PickedPhoto } from '@furrow/mobile/adapters/photos/photoPicker';

function buildUndatedPhoto(uri: string): PickedPhoto {
  return { uri, takenAtMs: null, position: null };
}

export class FakePhotoPicker implements PhotoPicker {
  selectedUris: string[] = [];
  pendingUris: string[] = [];

  async pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
    return this.selectedUris.slice(0, maxCount).map(buildUndatedPhoto);
  }

  /** Returns the pending selection once, as Android does. */
  async getPendingPhotos(): Promise<PickedPhoto[]> {
    return this.pendingUris.splice(0).map(buildUndatedPhoto);
  }
}
