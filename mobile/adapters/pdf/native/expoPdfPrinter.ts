import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PDF_PAGE, type PdfPrinter } from '../pdfPrinter';

export const expoPdfPrinter: PdfPrinter = {
  async inlineJpeg(temporaryUri) {
    const file = new File(temporaryUri);
    return `data:image/jpeg;base64,${await file.base64().finally(() => file.delete())}`;
  },

  async printPdf(html) {
    const { width, height, margin } = PDF_PAGE;
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads `margins`. Android reads the stylesheet's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android otherwise applies the system's font scale.
      textZoom: 100,
    });
    const file = new File(uri);
    return file.bytes().finally(() => file.delete());
  },
};
