import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../photoPicker';
import { readExif } from '../readExif';

function readAssets({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return assets?.map(({ uri, exif }) => ({ uri, ...readExif(exif ?? {}) })) ?? [];
}

/** The system picker runs outside the app, so it needs no photo library permission. */
export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      exif: true,
    });
    return readAssets(result);
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? readAssets(result) : [];
  },
};
