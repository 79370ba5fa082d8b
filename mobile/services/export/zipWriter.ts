import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { TemporaryFile } from '../../adapters/fileStore/fileStore';

/** fflate does not write Zip64, and would produce a corrupt archive past these. */
export const ZIP_LIMITS = { sizeBytes: 4_000_000_000, entryCount: 65_534 };

/** With fflate's default of MS-DOS, Info-ZIP decodes names in a legacy code page. */
const UNIX_OS_ID = 3;
/** A regular file with mode 644, in the upper 16 bits. */
const UNIX_FILE_ATTRIBUTES = 0o100644 << 16;

export class ZipLimitError extends Error {}

export interface ZipWriter {
  /** Text is compressed. Bytes are stored as they are, because images do not compress further. */
  writeEntry(path: string, contents: string | Uint8Array): Promise<void>;
  /** Writes the central directory, and resolves to the archive's size in bytes. */
  finishArchive(): Promise<number>;
}

/** Holds the contents of one entry at a time. */
export function createZipWriter(file: TemporaryFile, modifiedAt: string): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let sizeBytes = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    sizeBytes += chunk.length;
  });

  async function flushChunks(): Promise<void> {
    if (sizeBytes > ZIP_LIMITS.sizeBytes || entryCount > ZIP_LIMITS.entryCount) {
      throw new ZipLimitError(`${sizeBytes} bytes in ${entryCount} entries exceed ZIP_LIMITS`);
    }
    await file.appendChunks(pendingChunks.splice(0));
  }

  return {
    writeEntry(path, contents) {
      const isText = typeof contents === 'string';
      const entry = isText ? new ZipDeflate(path) : new ZipPassThrough(path);
      entry.mtime = modifiedAt;
      entry.os = UNIX_OS_ID;
      entry.attrs = UNIX_FILE_ATTRIBUTES;
      entryCount += 1;
      zip.add(entry);
      entry.push(isText ? strToU8(contents) : contents, true);
      return flushChunks();
    },

    async finishArchive() {
      zip.end();
      await flushChunks();
      return sizeBytes;
    },
  };
}
