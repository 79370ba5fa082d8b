import { readFile } from 'node:fs/promises';

import { getMediaPath } from '@furrow/mobile/services/media/mediaPaths';
import sharp from 'sharp';

import { createFind, openNewFind, pressButton } from './support/findSteps';
import { expect, test } from './support/fixtures';
import { getPdfPreview, sharePdf } from './support/pdfSteps';
import type { PreviewDriver } from './support/previewDriver';

/** Writes the file directly, because the find form would remove its EXIF data. */
async function storeGeotaggedPhoto(preview: PreviewDriver): Promise<string> {
  const jpeg = await sharp({ create: { width: 1200, height: 900, channels: 3, background: 'tan' } })
    .withExif({
      IFD0: { ImageDescription: 'SP 41829 30566' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 58/1 19/1' },
    })
    .jpeg()
    .toBuffer();
  const photoKey = `photo-${crypto.randomUUID()}.jpg`;
  const account = await preview.getAccount();
  const path = getMediaPath(await account.evaluate(({ userId }) => userId), photoKey);
  await account.evaluate(
    ({ adapters }, file) => adapters.fileStore.appendBytes(file.path, Uint8Array.from(file.bytes)),
    { path, bytes: [...jpeg] },
  );
  return photoKey;
}

test.beforeEach(({ preview }) => preview.startAs('new', { route: '/permissions' }));

test('pdf: a verbal permission is shared as an unsigned note', async ({ page, phone }) => {
  await pressButton(phone, 'I already have permission');
  await phone.getByRole('textbox', { name: 'Site name' }).fill('Home Close');
  await phone.getByRole('textbox', { name: 'Landowner' }).fill('<b>Hill</b> Farm');
  await pressButton(phone, 'Save permission');
  await pressButton(phone, /^Home Close, Verbal/);
  await pressButton(phone, 'Share a copy as a PDF');

  const download = await sharePdf(page, phone);

  await expect(getPdfPreview(phone).getByText('<b>Hill</b> Farm')).toBeVisible();
  expect(download.suggestedFilename()).toBe('Note of a verbal agreement - Home Close.pdf');
});

test('pdf: the landowner’s report holds no position, in its photos either', async ({
  page,
  preview,
  phone,
}) => {
  const account = await preview.getAccount();
  const site = await account.evaluate(({ siteService }) =>
    siteService.findOrCreateSite('Home Close'),
  );
  const photoKeys = [await storeGeotaggedPhoto(preview)];
  await createFind(preview, { siteId: site.id, photoKeys, title: 'Penny at SP 41829 30566' });
  await preview.openRoute(`/site/${site.id}`);
  await pressButton(phone, 'Site options');
  await pressButton(phone, 'Landowner’s report');

  const pdf = await readFile(await (await sharePdf(page, phone)).path(), 'latin1');

  await expect(getPdfPreview(phone).locator('body')).not.toContainText(/41829|51\.97/);
  expect(pdf).toMatch(/\/Subtype \/Image\s+\/Width \d+\s+\/Height 375/);
  expect(pdf).not.toMatch(/Exif|SP 41829/);
});

test('pdf: a find’s record has its grid reference', async ({ page, preview, phone }) => {
  await preview.setProState('active');
  await openNewFind(preview);
  await pressButton(phone, 'Share find record');

  const download = await sharePdf(page, phone);

  await expect(getPdfPreview(phone).getByText('SP 41829 30566')).toBeVisible();
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('pdf: a find’s record needs Pro', async ({ preview, phone }) => {
  await openNewFind(preview);

  await pressButton(phone, 'Share find record');

  await expect(phone.getByText('What’s in Pro')).toBeVisible();
});
