import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { expect, test } from './support/fixtures';

test('exports every photo of the sample season without signal', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('sample', { route: '/export', isAirplaneMode: true });
  const account = await preview.getAccount();
  const photoCount = await account.evaluate(
    ({ stores }) =>
      stores.find
        .getState()
        .getAll()
        .flatMap((find) => find.photoKeys).length,
  );

  await phone.getByRole('button', { name: 'Create export' }).click();
  await phone.getByText('Your export is ready').waitFor({ timeout: 0 });
  const downloadEvent = page.waitForEvent('download');
  await phone.getByRole('button', { name: 'Save or share' }).click();

  const bytes = await readFile(await (await downloadEvent).path());
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  expect(zip.file(/^photos\//)).toHaveLength(photoCount);
});
