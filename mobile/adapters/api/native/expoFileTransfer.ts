import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FileTransfer } from '../fileTransfer';

/** An iOS background session would wait for a connection instead of failing. */
const SESSION_TYPE = 'foreground';

async function computeFileSha256(file: File): Promise<ArrayBuffer> {
  return digest(CryptoDigestAlgorithm.SHA256, await file.bytes());
}

export const expoFileTransfer: FileTransfer = {
  putFile: ({ url, headers, signal, onUploadProgress }, filePath) =>
    new File(Paths.document, filePath).upload(url, {
      httpMethod: 'PUT',
      sessionType: SESSION_TYPE,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onUploadProgress(bytesSent),
    }),

  async getFile({ url, headers, signal, onDownloadProgress }) {
    const file = new File(Paths.cache, `download-${randomUUID()}`);
    try {
      // On Android, a task's read timeout is 60 s, and that of `File.downloadFileAsync` is 10 s.
      await File.createDownloadTask(url, file, {
        sessionType: SESSION_TYPE,
        headers,
        signal,
        onProgress: onDownloadProgress,
      }).downloadAsync();
      const sha256 = await computeFileSha256(file);
      return { uri: file.uri, sha256, deleteFile: () => file.delete() };
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
  },

  computeSha256: (filePath) => computeFileSha256(new File(Paths.document, filePath)),
};
