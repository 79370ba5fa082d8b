import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

/** Files on a volume that all instances share. Callers validate each `mediaKey`. */
export interface MediaStore {
  getUserDirectory(userId: string): string;
  /**
   * Resolves to the SHA-256 of the stored bytes, in hex. Atomic: readers see the previous file or
   * the complete new one, also when `chunks` throws or `validateFile` rejects.
   */
  writeFile(
    userId: string,
    mediaKey: string,
    chunks: AsyncIterable<Buffer>,
    validateFile?: (temporaryPath: string) => Promise<void>,
  ): Promise<string>;
  /** Resolves to null when the file does not exist. */
  computeSha256(userId: string, mediaKey: string): Promise<string | null>;
  /** Resolves to null when the file does not exist. */
  getFileSize(userId: string, mediaKey: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  listMediaKeys(userId: string): Promise<string[]>;
  deleteFile(userId: string, mediaKey: string): Promise<void>;
  deleteUserDirectory(userId: string): Promise<void>;
  deleteTemporaryFiles(modifiedBeforeMs: number): Promise<void>;
}

async function computeFileSha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export async function openMediaStore(mediaDirectory: string): Promise<MediaStore> {
  // On the same volume as the final files, because `rename` is atomic only within one.
  const temporaryDirectory = resolve(mediaDirectory, 'temporary');
  await mkdir(temporaryDirectory, { recursive: true });

  function getUserDirectory(userId: string): string {
    return resolve(mediaDirectory, 'users', userId);
  }

  return {
    getUserDirectory,

    async writeFile(userId, mediaKey, chunks, validateFile) {
      const temporaryPath = join(temporaryDirectory, randomUUID());
      try {
        await writeFile(temporaryPath, chunks, { flush: true });
        await validateFile?.(temporaryPath);
        const sha256 = await computeFileSha256(temporaryPath);
        await mkdir(getUserDirectory(userId), { recursive: true });
        await rename(temporaryPath, join(getUserDirectory(userId), mediaKey));
        return sha256;
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
    },

    computeSha256: (userId, mediaKey) =>
      computeFileSha256(join(getUserDirectory(userId), mediaKey)).catch(ignoreMissingFile),

    getFileSize: (userId, mediaKey) =>
      stat(join(getUserDirectory(userId), mediaKey)).then(({ size }) => size, ignoreMissingFile),

    async getFreeBytes() {
      const { bavail, bsize } = await statfs(temporaryDirectory);
      return bavail * bsize;
    },

    listMediaKeys: async (userId) =>
      (await readdir(getUserDirectory(userId)).catch(ignoreMissingFile)) ?? [],

    deleteFile: (userId, mediaKey) => rm(join(getUserDirectory(userId), mediaKey), { force: true }),

    deleteUserDirectory: (userId) => rm(getUserDirectory(userId), { recursive: true, force: true }),

    async deleteTemporaryFiles(modifiedBeforeMs) {
      for (const name of await readdir(temporaryDirectory)) {
        const path = join(temporaryDirectory, name);
        // An active upload can be renamed between `readdir` and `stat`.
        const stats = await stat(path).catch(() => null);
        if (stats && stats.mtimeMs < modifiedBeforeMs) await rm(path, { force: true });
      }
    },
  };
}
