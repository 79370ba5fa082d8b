import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FileTransfer } from '../fileTransfer';

/** `downloadFileAsync` reports a status only in its error's message. Android adds the colon. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

/** File contents stay in native code, off the thread that records a hunt. */
export const expoFileTransfer: FileTransfer = {
  // An iOS background session would wait for a connection instead of failing.
  putFile: ({ url, headers, signal }, filePath) =>
    new File(Paths.document, filePath).upload(url, {
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers,
      signal,
    }),

  async getFile({ url, headers, signal }) {
    const temporaryFile = new File(Paths.cache, `download-${randomUUID()}`);
    try {
      await File.downloadFileAsync(url, temporaryFile, { headers, signal });
      return { status: 200, body: temporaryFile.uri };
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      const status = STATUS_PATTERN.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status), body: '' };
    }
  },
};
