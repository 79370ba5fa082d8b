import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from '../filePicker';

export const expoFilePicker: FilePicker = {
  async pickFile() {
    // Providers report unreliable MIME types for GPX and CSV, and a cloud file has no random access.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      // `asset.size` is missing when an Android provider does not report it.
      sizeBytes: file.size,
      async readBytes(offsetBytes, lengthBytes) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offsetBytes;
          return handle.readBytes(lengthBytes);
        } finally {
          handle.close();
        }
      },
      async releaseFile() {
        if (file.exists) file.delete();
      },
    };
  },
};
