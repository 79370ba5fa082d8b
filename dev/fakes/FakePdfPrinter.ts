import type { PdfPrinter } from '@furrow/mobile/adapters/pdf/pdfPrinter';

import type { FakeFileStore } from './FakeFileStore';

/** Its PDF is the HTML itself. */
export class FakePdfPrinter implements PdfPrinter {
  constructor(private readonly fileStore: FakeFileStore) {}

  async inlineJpeg(temporaryUri: string): Promise<string> {
    const contents = this.fileStore.cacheContentsByUri.get(temporaryUri);
    this.fileStore.cacheContentsByUri.delete(temporaryUri);
    return `data:image/jpeg,${contents}`;
  }

  async printPdf(html: string): Promise<Uint8Array> {
    return new TextEncoder().encode(html);
  }
}
