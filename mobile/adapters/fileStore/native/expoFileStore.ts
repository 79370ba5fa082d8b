import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const expoFileStore: FileStore = {
  // On a full disk, `File.write` with `append` raises an Objective-C exception. A handle throws.
  async appendText(path, text) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  hasFile: async (path) => getFile(path).exists,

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
};
