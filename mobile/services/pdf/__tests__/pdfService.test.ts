import { expect, test } from 'vitest';

import { createTestApp } from '../../../test-utils/createTestApp';
import { getMediaPath } from '../../media/mediaPaths';
import { createPdfService } from '../pdfService';

const waitForever = () => new Promise(() => undefined);

async function createAppWithPhoto() {
  const app = await createTestApp();
  return { ...app, photoKey: await app.account.photoService.importPhoto('file:///coin.jpg') };
}

test('downloads a photo, and inlines a new encoding instead of its file', async () => {
  const { account, adapters } = await createTestApp();
  const fetchMedia = (key) =>
    adapters.fileStore.appendText(getMediaPath(account.userId, key), 'GPSLatitude');

  const { dataUrisByKey } = await createPdfService(account, { fetchMedia }).loadPhotos(
    ['remote.jpg'],
    500,
  );

  expect(dataUrisByKey.get('remote.jpg')).toMatch(/^data:image\/jpeg,\S+ encoded at 500 px$/);
});

test('continues without a photo that has not arrived in 30 s', async () => {
  const { account, adapters, photoKey } = await createAppWithPhoto();
  const service = createPdfService(account, { fetchMedia: waitForever });

  const result = service.loadPhotos(['remote.jpg', photoKey], 500);
  adapters.clock.advanceBy(30_000);

  expect((await result).missingCount).toBe(1);
});

test('counts the photos that exceed the memory limit', async () => {
  const { account, photoKey } = await createAppWithPhoto();

  const photos = await account.pdfService.loadPhotos([photoKey, 'second.jpg'], 8000);

  expect(photos).toMatchObject({ missingCount: 0, excessCount: 1 });
});

test('fails when printing has not ended in 60 s', async () => {
  const { account, adapters } = await createTestApp();
  adapters.pdfPrinter.printPdf = waitForever;

  const result = account.pdfService.sharePdf('', 'Report');
  adapters.clock.advanceBy(60_000);

  await expect(result).rejects.toThrow('Timed out');
});

test('shares nothing after the preview was closed', async () => {
  const { account, adapters } = await createTestApp();

  await account.pdfService.sharePdf('', 'Report', AbortSignal.abort());

  expect(adapters.shareSheet.sharedFiles).toEqual([]);
});

test.each([
  ['Report - ../Top/Bottom: 50%?', 'Report - Top Bottom 50.pdf'],
  ['畑'.repeat(120), `${'畑'.repeat(60)}.pdf`],
])('makes a file name of the title %s', async (title, fileName) => {
  const { account, adapters } = await createTestApp();

  await account.pdfService.sharePdf('', title);

  expect(adapters.shareSheet.sharedFiles).toMatchObject([
    { fileName, mimeType: 'application/pdf' },
  ]);
});
