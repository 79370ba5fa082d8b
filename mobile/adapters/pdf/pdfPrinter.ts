/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 42 } as const;

export interface PdfPrinter {
  /** Deletes a temporary JPEG, and resolves to its data URI. iOS prints no image from a file. */
  inlineJpeg(temporaryUri: string): Promise<string>;
  /** Resolves to the PDF's bytes. It never settles if the system ends the web view that prints. */
  printPdf(html: string): Promise<Uint8Array>;
}
