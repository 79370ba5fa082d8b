import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../photoPicker';

function getAssetUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

/** The system picker runs outside the app, so it needs no photo library permission. */
export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return getAssetUris(result);
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getAssetUris(result) : [];
  },
};
