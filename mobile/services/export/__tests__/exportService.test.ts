import { expect, test, vi } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import {
  createTestApp,
  restartTestApp,
  throwStorageError,
} from '../../../test-utils/createTestApp';
import { createFindWithPhoto, exportAndOpen } from '../../../test-utils/exportedArchive';

async function createAppWithPhoto() {
  const app = await createTestApp();
  await createFindWithPhoto(app, 'pixels');
  const exportData = (options) =>
    app.account.exportService.exportData({ includesImages: true, ...options });
  return { ...app, exportData, temporaryFiles: app.adapters.fileStore.temporaryChunksByUri };
}

test('exports a photo after an update has moved the document directory', async () => {
  const app = await createAppWithPhoto();
  app.adapters.fileStore.documentDirectoryUri = 'file:///moved';

  const { readBinary } = await exportAndOpen(await restartTestApp(app));

  expect(await readBinary('photos/find-1-1.jpg')).toBe('pixels');
});

test('reports and lists a photo that is not on this phone', async () => {
  const app = await createTestApp();
  const photoKeys = [`photo-${crypto.randomUUID()}.jpg`];
  await app.account.findService.createFind(buildFindInput({ findNumber: 9, photoKeys }));

  const { archive, readText } = await exportAndOpen(app);

  expect(archive.missingCounts).toEqual({ image: 1, track: 0 });
  expect(await readText('README.txt')).toContain('photos/find-9-1.jpg');
});

test('reports a track that is not on this phone', async () => {
  const app = await createTestApp();
  await insertHunt(app);

  expect((await exportAndOpen(app)).archive.missingCounts).toEqual({ image: 0, track: 1 });
});

test('omits the photos on request, and does not report them as missing', async () => {
  const app = await createAppWithPhoto();

  const { archive, listPaths } = await exportAndOpen(app, { includesImages: false });

  expect(listPaths('photos/')).toEqual([]);
  expect(archive.missingCounts.image).toBe(0);
});

test('reports progress for each file', async () => {
  const app = await createAppWithPhoto();
  await createFindWithPhoto(app, 'more pixels');
  const fractions = [];

  await app.exportData({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([0, 0.5, 1]);
});

test('leaves no file when it is cancelled', async () => {
  const { exportData, temporaryFiles } = await createAppWithPhoto();
  const controller = new AbortController();

  const result = await exportData({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toEqual({ status: 'cancelled' });
  expect(temporaryFiles.size).toBe(0);
});

test('leaves no file when storage is full', async () => {
  const { adapters, exportData, temporaryFiles } = await createAppWithPhoto();
  adapters.fileStore.beforeWrite = throwStorageError;

  expect(await exportData()).toEqual({ status: 'failed' });
  expect(temporaryFiles.size).toBe(0);
});

test('refuses more than 4 GB of photos before it writes', async () => {
  const { adapters, exportData } = await createAppWithPhoto();
  vi.spyOn(adapters.fileStore, 'getSizeBytes').mockResolvedValue(4_000_000_001);
  adapters.fileStore.beforeWrite = throwStorageError;

  expect(await exportData()).toEqual({ status: 'tooLarge' });
});

test('deletes the archive at sign-out', async () => {
  const { services, exportData, temporaryFiles } = await createAppWithPhoto();
  await exportData();

  await services.sessionService.endSession();

  await expect.poll(() => temporaryFiles.size).toBe(0);
});
