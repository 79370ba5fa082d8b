import type { PdfPrinter } from '@furrow/mobile/adapters/pdf/pdfPrinter';

/** A page cannot print to a file, so the dev server does. */
export function createPreviewPdfPrinter(devServerUrl: string): PdfPrinter {
  return {
    // `canvasPhotoEncoder` already returns a data URI.
    inlineJpeg: async (dataUri) => dataUri,

    async printPdf(html) {
      const response = await fetch(`${devServerUrl}/dev/pdf`, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`Cannot print the PDF: status is ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
