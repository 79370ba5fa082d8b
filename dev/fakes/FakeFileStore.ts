import type { FileStore } from '@furrow/mobile/adapters/fileStore/fileStore';

/** An in-memory document directory and cache directory. File contents are strings. */
export class FakeFileStore implements FileStore {
  readonly contentsByPath = new Map<string, string>();
  readonly cacheContentsByUri = new Map<string, string>();
  documentDirectoryUri = 'file:///documents';
  /** Runs before `contents` is written or the file is deleted (null). Throwing fails that write. */
  beforeWrite: (path: string, contents: string | null) => void = () => undefined;

  async appendText(path: string, text: string): Promise<void> {
    this.beforeWrite(path, text);
    this.contentsByPath.set(path, (this.contentsByPath.get(path) ?? '') + text);
  }

  async readText(path: string): Promise<string | null> {
    return this.contentsByPath.get(path) ?? null;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.contentsByPath.has(path);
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
}
