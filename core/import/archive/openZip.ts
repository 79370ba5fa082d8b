import { Inflate, strFromU8 } from 'fflate';

import type { ByteSource } from '../byteSource';
import { assertWithinLimit, ImportError } from '../importError';
import type { ReportProgress } from '../progress';

// fflate reads the directory only of a zip that is wholly in memory. The offsets in this file are
// those of sections 4.3.7, 4.3.12 and 4.3.16 of PKWARE's APPNOTE.
const END_SIGNATURE = 0x06054b50;
const END_SIZE_BYTES = 22;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_SIZE_BYTES = 46;
const LOCAL_HEADER_SIZE_BYTES = 30;
const INFLATE_CHUNK_BYTES = 8192;

interface ZipEntry {
  isStored: boolean;
  compressedSizeBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

export interface ZipArchive {
  /** The unzipped size of each entry, in the order of the archive. */
  sizesByPath: ReadonlyMap<string, number>;
  readEntry(path: string, reportProgress: ReportProgress): Promise<Uint8Array>;
}

function createInvalidZipError(cause: unknown): ImportError {
  return new ImportError('invalidArchive', `Invalid zip: ${String(cause)}`);
}

async function readView(file: ByteSource, offset: number, lengthBytes: number): Promise<DataView> {
  assertWithinLimit('textSizeBytes', lengthBytes);
  if (offset + lengthBytes > file.sizeBytes) {
    throw createInvalidZipError(`${lengthBytes} bytes at offset ${offset} exceed the file`);
  }
  const bytes = await file.readBytes(offset, lengthBytes);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function toBytes({ buffer, byteOffset, byteLength }: DataView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

async function readDirectory(file: ByteSource): Promise<DataView> {
  const tailSizeBytes = Math.min(file.sizeBytes, END_SIZE_BYTES + MAX_COMMENT_SIZE_BYTES);
  const tail = await readView(file, file.sizeBytes - tailSizeBytes, tailSizeBytes);
  for (let offset = tailSizeBytes - END_SIZE_BYTES; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_SIGNATURE) continue;
    return readView(file, tail.getUint32(offset + 16, true), tail.getUint32(offset + 12, true));
  }
  throw createInvalidZipError('the central directory is missing');
}

function parseDirectory(directory: DataView): Map<string, ZipEntry> {
  const entriesByPath = new Map<string, ZipEntry>();
  let offset = 0;
  const readUint16 = (fieldOffset: number): number =>
    directory.getUint16(offset + fieldOffset, true);
  const readUint32 = (fieldOffset: number): number =>
    directory.getUint32(offset + fieldOffset, true);

  while (offset + ENTRY_SIZE_BYTES <= directory.byteLength && readUint32(0) === ENTRY_SIGNATURE) {
    const pathEnd = offset + ENTRY_SIZE_BYTES + readUint16(28);
    const path = strFromU8(toBytes(directory).subarray(offset + ENTRY_SIZE_BYTES, pathEnd), true);
    entriesByPath.set(path, {
      isStored: readUint16(10) === 0,
      compressedSizeBytes: readUint32(20),
      sizeBytes: readUint32(24),
      headerOffset: readUint32(42),
    });
    offset = pathEnd + readUint16(30) + readUint16(32);
  }
  return entriesByPath;
}

async function inflateEntry(
  compressed: Uint8Array,
  sizeBytes: number,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  let filledBytes = 0;
  // `set` throws as soon as the entry exceeds its declared `sizeBytes`.
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, filledBytes);
    filledBytes += chunk.length;
  });
  for (let offset = 0; offset < compressed.length; offset += INFLATE_CHUNK_BYTES) {
    await reportProgress(offset / compressed.length);
    const end = offset + INFLATE_CHUNK_BYTES;
    try {
      inflater.push(compressed.subarray(offset, end), end >= compressed.length);
    } catch (error) {
      throw createInvalidZipError(error);
    }
  }
  return bytes.subarray(0, filledBytes);
}

export async function openZip(file: ByteSource): Promise<ZipArchive> {
  assertWithinLimit('archiveSizeBytes', file.sizeBytes);
  const entriesByPath = parseDirectory(await readDirectory(file));
  const sizesByPath = new Map([...entriesByPath].map(([path, entry]) => [path, entry.sizeBytes]));
  const totalSizeBytes = [...sizesByPath.values()].reduce((sum, size) => sum + size, 0);
  assertWithinLimit('archiveSizeBytes', totalSizeBytes);

  return {
    sizesByPath,
    async readEntry(path, reportProgress) {
      const entry = entriesByPath.get(path);
      if (!entry) throw createInvalidZipError(`${path} is missing`);
      assertWithinLimit('textSizeBytes', entry.sizeBytes);
      const header = await readView(file, entry.headerOffset, LOCAL_HEADER_SIZE_BYTES);
      const extraSizeBytes = header.getUint16(26, true) + header.getUint16(28, true);
      const dataOffset = entry.headerOffset + LOCAL_HEADER_SIZE_BYTES + extraSizeBytes;
      const data = toBytes(await readView(file, dataOffset, entry.compressedSizeBytes));
      return entry.isStored ? data : inflateEntry(data, entry.sizeBytes, reportProgress);
    },
  };
}
