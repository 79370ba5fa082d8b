/** A file with random access, so that an archive of photos is never in memory as a whole. */
export interface ByteSource {
  sizeBytes: number;
  /** Resolves to fewer than `lengthBytes` at the end of the file. */
  readBytes(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
}
