import { File, Paths } from 'expo-file-system';

import { installFakeModule } from '../../../../test-utils/installFakeModule';
import { expoFilePicker } from '../expoFilePicker';

// jest-expo backs expo-file-system with the package's own in-memory native module.
const nativeModule = installFakeModule('ExpoDocumentPicker', { getDocumentAsync: jest.fn() });

/** As DocumentPickerModule.kt: the copy has a generated name, and a provider can omit the size. */
function selectDocument(name, text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'c0ffee.csv');
  nativeModule.getDocumentAsync.mockImplementation(async ({ type, copyToCacheDirectory }) => {
    if (!type.includes('*/*')) return { canceled: true, assets: null };
    copy.create({ intermediates: true, overwrite: true });
    copy.write(text);
    const uri = copyToCacheDirectory ? copy.uri : 'content://documents/msf%3A12';
    return {
      canceled: false,
      assets: [{ uri, name, size: null, mimeType: 'application/octet-stream' }],
    };
  });
  return copy;
}

test('reports the name of the document and the size of its copy', async () => {
  selectDocument('My finds.csv', 'Item\nGroat');

  expect(await expoFilePicker.pickFile()).toMatchObject({ name: 'My finds.csv', sizeBytes: 10 });
});

test('reads a range, up to the end of the file', async () => {
  selectDocument('finds.csv', 'Item\nGroat');
  const file = await expoFilePicker.pickFile();

  expect(String.fromCharCode(...(await file.readBytes(5, 100)))).toBe('Groat');
});

test('deletes the copy on release', async () => {
  const copy = selectDocument('finds.csv', 'Item\nGroat');
  const file = await expoFilePicker.pickFile();

  await file.releaseFile();

  expect(copy.exists).toBe(false);
});

test('resolves to null when the user cancels', async () => {
  nativeModule.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFilePicker.pickFile()).toBeNull();
});
