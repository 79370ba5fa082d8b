import type { PhotoPicker } from '@furrow/mobile/adapters/photos/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  selectedUris: string[] = [];
  pendingUris: string[] = [];

  async pickPhotos(maxCount: number): Promise<string[]> {
    return this.selectedUris.slice(0, maxCount);
  }

  /** Returns the pending selection once, as Android does. */
  async getPendingPhotos(): Promise<string[]> {
    return this.pendingUris.splice(0);
  }
}
