import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'outgoing');
}

/** On a full disk, `File.write` with `append` raises an Objective-C exception. A handle throws. */
function appendChunks(file: File, chunks: readonly Uint8Array[]): void {
  const handle = file.open(FileMode.Append);
  try {
    for (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

export const expoFileStore: FileStore = {
  appendText: (path, text) => expoFileStore.appendBytes(path, new TextEncoder().encode(text)),

  async appendBytes(path, bytes) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    appendChunks(file, [bytes]);
  },

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async readBytes(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  async getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },

  hasFile: async (path) => getFile(path).exists,

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,

  async importFile(sourceUri, path) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(file, { overwrite: true });
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  getUri: (path) => getFile(path).uri,

  async createTemporaryFile(fileName) {
    const file = new File(getTemporaryDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    return {
      appendChunks: async (chunks) => appendChunks(file, chunks),
      getUri: () => file.uri,
    };
  },

  async deleteTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },
};
