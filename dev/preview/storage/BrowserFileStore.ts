import type { FileStore, TemporaryFile } from '@furrow/mobile/adapters/fileStore/fileStore';
import { clear, createStore, delMany, entries, set } from 'idb-keyval';

type Chunk = string | Blob;
type ChunkKey = [path: string, chunkIndex: number];

/**
 * Keeps each file as a list of chunks, in memory and in IndexedDB, so that an append writes only
 * its own text. Like an operating system's page cache, it persists a write after accepting it.
 */
export class BrowserFileStore implements FileStore {
  /** Runs before each write. Throwing fails that write. */
  beforeWrite: (path: string) => void = () => undefined;
  freeSpaceBytes = 64_000_000_000;
  private readonly database = createStore('furrow-files', 'chunks');
  private readonly chunksByPath = new Map<string, Chunk[]>();
  private readonly objectUrlsByPath = new Map<string, string>();
  private readonly temporaryUrls: string[] = [];
  private lastWrite = Promise.resolve();

  async loadFiles(): Promise<void> {
    // IndexedDB returns the entries in key order, which is each file's chunk order.
    for (const [[path], chunk] of await entries<ChunkKey, Chunk>(this.database)) {
      this.cacheChunk(path, chunk);
    }
  }

  async eraseFiles(): Promise<void> {
    for (const path of this.chunksByPath.keys()) this.evictFile(path);
    await clear(this.database);
  }

  /** Resolves once every accepted write would survive a page reload. */
  flushWrites(): Promise<void> {
    return this.lastWrite;
  }

  async appendText(path: string, text: string): Promise<void> {
    this.beforeWrite(path);
    this.appendChunk(path, text);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.beforeWrite(path);
    this.appendChunk(path, new Blob([bytes.slice()]));
  }

  async readText(path: string): Promise<string | null> {
    const chunks = this.chunksByPath.get(path);
    return chunks ? new Blob(chunks).text() : null;
  }

  async readBytes(path: string): Promise<Uint8Array | null> {
    const chunks = this.chunksByPath.get(path);
    return chunks ? new Uint8Array(await new Blob(chunks).arrayBuffer()) : null;
  }

  async getSizeBytes(path: string): Promise<number> {
    return new Blob(this.chunksByPath.get(path)).size;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.chunksByPath.has(path);
  }

  async getFreeSpaceBytes(): Promise<number> {
    return this.freeSpaceBytes;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    this.beforeWrite(path);
    const blob = await (await fetch(sourceUri)).blob();
    await this.deleteFile(path);
    this.appendChunk(path, blob);
    await this.flushWrites();
  }

  async deleteFile(path: string): Promise<void> {
    const chunkKeys = this.chunksByPath.get(path)?.map((_, index): ChunkKey => [path, index]);
    if (!chunkKeys) return;
    this.evictFile(path);
    await delMany(chunkKeys, this.database);
  }

  async listFileNames(directoryPath: string): Promise<string[]> {
    return [...this.chunksByPath.keys()]
      .filter((path) => path.startsWith(`${directoryPath}/`))
      .map((path) => path.slice(directoryPath.length + 1));
  }

  getUri(path: string): string {
    const chunks = this.chunksByPath.get(path);
    // An empty document, which fails to load as an image just as a missing file does.
    if (!chunks) return 'data:,';
    const objectUrl = this.objectUrlsByPath.get(path) ?? URL.createObjectURL(new Blob(chunks));
    this.objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  }

  async createTemporaryFile(fileName: string): Promise<TemporaryFile> {
    const parts: Blob[] = [];
    return {
      appendChunks: async (chunks) => {
        this.beforeWrite(fileName);
        parts.push(new Blob(chunks.map((chunk) => chunk.slice())));
      },
      getUri: () => {
        const objectUrl = URL.createObjectURL(new Blob(parts));
        this.temporaryUrls.push(objectUrl);
        return objectUrl;
      },
    };
  }

  async deleteTemporaryFiles(): Promise<void> {
    for (const objectUrl of this.temporaryUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  }

  private appendChunk(path: string, chunk: Chunk): void {
    const chunkKey: ChunkKey = [path, this.cacheChunk(path, chunk)];
    this.lastWrite = set(chunkKey, chunk, this.database);
  }

  /** Returns the index of `chunk` in its file. */
  private cacheChunk(path: string, chunk: Chunk): number {
    const chunks = this.chunksByPath.get(path) ?? [];
    this.chunksByPath.set(path, chunks);
    return chunks.push(chunk) - 1;
  }

  private evictFile(path: string): void {
    const objectUrl = this.objectUrlsByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    this.objectUrlsByPath.delete(path);
    this.chunksByPath.delete(path);
  }
}
