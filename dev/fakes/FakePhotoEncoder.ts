import type { PhotoEncoder } from '@furrow/mobile/adapters/photos/photoEncoder';

import type { FakeFileStore } from './FakeFileStore';

/** Writes a cache file whose contents name the source and the size that was requested. */
export class FakePhotoEncoder implements PhotoEncoder {
  constructor(private readonly fileStore: FakeFileStore) {}

  async encodeJpeg(sourceUri: string, maxSidePx: number): Promise<string> {
    const encodedUri = `file:///cache/${crypto.randomUUID()}.jpg`;
    this.fileStore.cacheContentsByUri.set(encodedUri, `${sourceUri} encoded at ${maxSidePx} px`);
    return encodedUri;
  }
}
