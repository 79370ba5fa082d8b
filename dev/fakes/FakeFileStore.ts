import type { FileStore, TemporaryFile } from '@furrow/mobile/adapters/fileStore/fileStore';

/** An in-memory document directory and cache directory. File contents are strings. */
export class FakeFileStore implements FileStore {
  readonly contentsByPath = new Map<string, string>();
  readonly cacheContentsByUri = new Map<string, string>();
  readonly temporaryChunksByUri = new Map<string, Uint8Array[]>();
  freeSpaceBytes = 64_000_000_000;
  documentDirectoryUri = 'file:///documents';
  /** Runs before `contents` is written or the file is deleted (null). Throwing fails that write. */
  beforeWrite: (path: string, contents: string | null) => void = () => undefined;

  async appendText(path: string, text: string): Promise<void> {
    this.beforeWrite(path, text);
    this.contentsByPath.set(path, (this.contentsByPath.get(path) ?? '') + text);
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.appendText(path, Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }

  async readText(path: string): Promise<string | null> {
    return this.contentsByPath.get(path) ?? null;
  }

  /** One byte per character. */
  async readBytes(path: string): Promise<Uint8Array | null> {
    const contents = this.contentsByPath.get(path);
    if (contents === undefined) return null;
    return Uint8Array.from(contents, (character) => character.charCodeAt(0));
  }

  async getSizeBytes(path: string): Promise<number> {
    return this.contentsByPath.get(path)?.length ?? 0;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.contentsByPath.has(path);
  }

  async getFreeSpaceBytes(): Promise<number> {
    return this.freeSpaceBytes;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    const contents = this.cacheContentsByUri.get(sourceUri);
    if (contents === undefined) throw new Error(`Cannot import ${sourceUri}: no such file`);
    this.beforeWrite(path, contents);
    this.contentsByPath.set(path, contents);
    this.cacheContentsByUri.delete(sourceUri);
  }

  async deleteFile(path: string): Promise<void> {
    this.beforeWrite(path, null);
    this.contentsByPath.delete(path);
  }

  async listFileNames(directoryPath: string): Promise<string[]> {
    const prefix = `${directoryPath}/`;
    return [...this.contentsByPath.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  getUri(path: string): string {
    return `${this.documentDirectoryUri}/${path}`;
  }

  async createTemporaryFile(fileName: string): Promise<TemporaryFile> {
    const uri = `file:///cache/${fileName}`;
    const storedChunks: Uint8Array[] = [];
    this.temporaryChunksByUri.set(uri, storedChunks);
    return {
      appendChunks: async (chunks) => {
        this.beforeWrite(fileName, '');
        storedChunks.push(...chunks);
      },
      getUri: () => uri,
    };
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryChunksByUri.clear();
  }
}
