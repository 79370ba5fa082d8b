import type { FileTransfer } from '@furrow/mobile/adapters/api/fileTransfer';
import type { FileStore } from '@furrow/mobile/adapters/fileStore/fileStore';

import type { FakeFileStore } from './FakeFileStore';

interface BlobFiles {
  readBlob(filePath: string): Promise<Blob>;
  /** Resolves to a URI that `FileStore.importFile` accepts. */
  writeTemporaryFile(blob: Blob): Promise<string>;
  deleteTemporaryFile(uri: string): void;
}

async function computeBlobSha256(blob: Blob): Promise<ArrayBuffer> {
  return crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
}

function createFetchFileTransfer({
  readBlob,
  writeTemporaryFile,
  deleteTemporaryFile,
}: BlobFiles): FileTransfer {
  return {
    async putFile({ url, headers, signal, onUploadProgress }, filePath) {
      const body = await readBlob(filePath);
      // `fetch` reports no progress, like a socket whose send buffer holds the whole file.
      onUploadProgress(body.size);
      const response = await fetch(url, { method: 'PUT', headers, signal, body });
      return { status: response.status, body: await response.text() };
    },

    async getFile({ url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      const blob = await response.blob();
      if (!response.ok) throw new Error(`${url} answered ${response.status}`);
      const uri = await writeTemporaryFile(blob);
      return {
        uri,
        sha256: await computeBlobSha256(blob),
        deleteFile: () => deleteTemporaryFile(uri),
      };
    },

    computeSha256: async (filePath) => computeBlobSha256(await readBlob(filePath)),
  };
}

/** Each character of a fake file is one byte on the wire. */
export function createFakeFileTransfer(fileStore: FakeFileStore): FileTransfer {
  return createFetchFileTransfer({
    async readBlob(filePath) {
      const contents = await fileStore.readText(filePath);
      if (contents === null) throw new Error(`Cannot read ${filePath}: no such file`);
      return new Blob([Uint8Array.from(contents, (character) => character.charCodeAt(0))]);
    },

    async writeTemporaryFile(blob) {
      const uri = `file:///cache/download-${crypto.randomUUID()}`;
      const bytes = new Uint8Array(await blob.arrayBuffer());
      const characters = Array.from(bytes, (byte) => String.fromCharCode(byte));
      fileStore.cacheContentsByUri.set(uri, characters.join(''));
      return uri;
    },

    deleteTemporaryFile: (uri) => fileStore.cacheContentsByUri.delete(uri),
  });
}

/** For a file store whose URIs are object URLs. */
export function createBrowserFileTransfer(fileStore: FileStore): FileTransfer {
  return createFetchFileTransfer({
    readBlob: async (filePath) => (await fetch(fileStore.getUri(filePath))).blob(),
    writeTemporaryFile: async (blob) => URL.createObjectURL(blob),
    deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  });
}
