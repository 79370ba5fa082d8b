import { File, Paths } from 'expo-file-system';

import { expoFileStore } from '../expoFileStore';

// jest-expo backs expo-file-system with the package's own in-memory native module.

test('appends to a file in a directory that does not exist yet', async () => {
  await expoFileStore.appendText('a/media/track.csv', 'first\n');
  await expoFileStore.appendText('a/media/track.csv', 'second\n');

  expect(await expoFileStore.readText('a/media/track.csv')).toBe('first\nsecond\n');
});

test('reads a missing file as null', async () => {
  expect(await expoFileStore.readText('b/media/track.csv')).toBeNull();
});

test('lists a missing directory as empty', async () => {
  expect(await expoFileStore.listFileNames('c/media')).toEqual([]);
});

test('moves a cache file into the document directory', async () => {
  const cacheFile = new File(Paths.cache, 'encoded.jpg');
  cacheFile.write('pixels');

  await expoFileStore.importFile(cacheFile.uri, 'd/media/photo.jpg');

  expect(await expoFileStore.listFileNames('d/media')).toEqual(['photo.jpg']);
});

test('ignores the deletion of a missing file', async () => {
  await expect(expoFileStore.deleteFile('e/media/photo.jpg')).resolves.toBeUndefined();
});

test('appends chunks to a temporary file in order', async () => {
  const file = await expoFileStore.createTemporaryFile('first.zip');

  await file.appendChunks([Uint8Array.of(1), Uint8Array.of(2)]);
  await file.appendChunks([Uint8Array.of(255)]);

  expect([...(await new File(file.getUri()).bytes())]).toEqual([1, 2, 255]);
});

test('deletes the temporary files', async () => {
  const file = await expoFileStore.createTemporaryFile('second.zip');

  await expoFileStore.deleteTemporaryFiles();

  expect(new File(file.getUri()).exists).toBe(false);
});
