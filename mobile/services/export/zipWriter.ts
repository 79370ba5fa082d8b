import type { YieldToUi } from '@furrow/core';
import { strToU8, Zip, ZipDeflate, ZipPassThrough, type DeflateOptions } from 'fflate';

import type { TemporaryFile } from '../../adapters/fileStore/fileStore';

/** fflate does not write Zip64, and would produce a corrupt archive past these. */
export const ZIP_LIMITS = { sizeBytes: 4_000_000_000, entryCount: 65_534 };

/** With fflate's default of MS-DOS, Info-ZIP decodes names in a legacy code page. */
const UNIX_OS_ID = 3;
/** A regular file with mode 644, in the upper 16 bits. */
const UNIX_FILE_ATTRIBUTES = 0o100644 << 16;
/** The characters that are formatted and compressed between two yields. */
const TEXT_CHUNK_LENGTH = 24_000;
/**
 * fflate compresses an entry's first 96 KB in one call, which blocks too long at the default
 * `level`. The default `mem` allocates 2 MB for each entry, and this one 128 KB.
 */
const DEFLATE_OPTIONS: DeflateOptions = { level: 1, mem: 4 };

export class ZipLimitError extends Error {}

export interface ZipWriter {
  /** Stores `bytes` without compression, because images do not compress further. */
  writeImage(path: string, bytes: Uint8Array): Promise<void>;
  /** Joins and compresses `lines` a chunk at a time, so a generator's text is never held whole. */
  writeLines(path: string, lines: Iterable<string>, lineBreak?: string): Promise<void>;
  /** Writes the central directory, and resolves to the archive's size in bytes. */
  finishArchive(): Promise<number>;
}

/** Awaits `yieldToUi` after each write to `file`. */
export function createZipWriter(
  file: TemporaryFile,
  modifiedAt: string,
  yieldToUi: YieldToUi,
): ZipWriter {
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
    await yieldToUi();
  }

  function addEntry(entry: ZipDeflate | ZipPassThrough): void {
    entry.mtime = modifiedAt;
    entry.os = UNIX_OS_ID;
    entry.attrs = UNIX_FILE_ATTRIBUTES;
    entryCount += 1;
    zip.add(entry);
  }

  return {
    writeImage(path, bytes) {
      const entry = new ZipPassThrough(path);
      addEntry(entry);
      entry.push(bytes, true);
      return flushChunks();
    },

    async writeLines(path, lines, lineBreak = '\n') {
      const entry = new ZipDeflate(path, DEFLATE_OPTIONS);
      addEntry(entry);
      let text = '';
      let separator = '';
      for (const line of lines) {
        if (text.length >= TEXT_CHUNK_LENGTH) {
          entry.push(strToU8(text));
          text = '';
          await flushChunks();
        }
        text += separator + line;
        separator = lineBreak;
      }
      entry.push(strToU8(text), true);
      await flushChunks();
    },

    async finishArchive() {
      zip.end();
      await flushChunks();
      return sizeBytes;
    },
  };
}
