import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { expoPdfPrinter } from '../expoPdfPrinter';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function mockFile() {
  const file = {
    base64: async () => '/9j/',
    bytes: async () => Uint8Array.of(37),
    delete: jest.fn(),
  };
  File.mockImplementation(() => file);
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/output.pdf' });
  return file;
}

test('prints on A4', async () => {
  mockFile();

  await expoPdfPrinter.printPdf('<p>Report</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', width: 595, height: 842 }),
  );
});

test('returns the PDF and deletes the library’s copy', async () => {
  const file = mockFile();

  expect(await expoPdfPrinter.printPdf('')).toEqual(Uint8Array.of(37));
  expect(file.delete).toHaveBeenCalled();
});

test('returns a JPEG as a data URI and deletes its file', async () => {
  const file = mockFile();

  expect(await expoPdfPrinter.inlineJpeg('file:///cache/a.jpg')).toBe(
    'data:image/jpeg;base64,/9j/',
  );
  expect(file.delete).toHaveBeenCalled();
});
