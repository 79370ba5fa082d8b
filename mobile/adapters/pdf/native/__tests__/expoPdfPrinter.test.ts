import { File, Paths } from 'expo-file-system';

import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoPdfPrinter } from '../expoPdfPrinter';

/** The defaults of `PrintOptions.swift` and `PrintPDFRenderTask.kt`, on a phone with large text. */
const DEFAULT_OPTIONS = { width: 612, height: 792, margins: {}, textZoom: 200 };
const outputFile = new File(Paths.cache, 'Print', 'c0ffee.pdf');

// The file holds the options that it was printed with.
installFakeModule('ExpoPrint', {
  async printToFileAsync(options) {
    outputFile.create({ intermediates: true });
    outputFile.write(JSON.stringify({ ...DEFAULT_OPTIONS, ...options }));
    return { uri: outputFile.uri, numberOfPages: 1, base64: null };
  },
});

test('prints on A4 with margins, whatever the text size of the phone', async () => {
  const bytes = await expoPdfPrinter.printPdf('<p>Report</p>');

  expect(JSON.parse(String.fromCharCode(...bytes))).toEqual({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

test('deletes the library’s copy of the PDF', async () => {
  await expoPdfPrinter.printPdf('');

  expect(outputFile.exists).toBe(false);
});

test('returns a JPEG as a data URI and deletes its file', async () => {
  const file = new File(Paths.cache, 'a.jpg');
  file.write(Uint8Array.of(0xff, 0xd8, 0xff));

  expect(await expoPdfPrinter.inlineJpeg(file.uri)).toBe('data:image/jpeg;base64,/9j/');
  expect(file.exists).toBe(false);
});
