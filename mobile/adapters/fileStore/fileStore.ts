/** A file for another app. It is in the cache directory, so no backup includes it. */
export interface TemporaryFile {
  appendChunks(chunks: readonly Uint8Array[]): Promise<void>;
  getUri(): string;
}

/**
 * Files in the app's document directory. Every `path` is relative to it, because iOS moves that
 * directory during updates. Writes create missing parent directories.
 */
export interface FileStore {
  appendText(path: string, text: string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist, and rejects when it cannot be read. */
  readText(path: string): Promise<string | null>;
  /** As `readText`. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Resolves to 0 when the file does not exist. */
  getSizeBytes(path: string): Promise<number>;
  hasFile(path: string): Promise<boolean>;
  getFreeSpaceBytes(): Promise<number>;
  /** Moves a temporary file, such as a resized photo, into the document directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Resolves to an empty list when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** The file's URI for this launch only. Never store it. */
  getUri(path: string): string;
  createTemporaryFile(fileName: string): Promise<TemporaryFile>;
  deleteTemporaryFiles(): Promise<void>;
}
