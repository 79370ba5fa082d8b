import { expect, test } from './support/fixtures';
import { chooseFile, FIELD_KML, FINDS_CSV } from './support/importSteps';

test('import: a spreadsheet reaches History without signal', async ({ page, preview, phone }) => {
  await preview.startAs('new', { route: '/more', isAirplaneMode: true });
  await phone.getByRole('button', { name: 'Import' }).click();
  await chooseFile(
    page,
    phone,
    'finds.csv',
    Buffer.from('Item;Date\nSølvmønt;14.03.2023', 'latin1'),
  );

  await phone.getByRole('button', { name: 'Import 1 find' }).click();
  await phone.getByRole('button', { name: 'Go to History' }).click();
  await phone.getByText('Finds', { exact: true }).click();

  await expect(phone.getByRole('button', { name: /Sølvmønt/ })).toBeVisible();
});

test('import: Undo removes an earlier import', async ({ page, preview, phone }) => {
  await preview.startAs('new', { route: '/import' });
  await chooseFile(page, phone, 'finds.csv', FINDS_CSV);
  await phone.getByRole('button', { name: 'Import 42 finds' }).click();
  await phone.getByRole('heading', { name: 'Imported' }).waitFor();
  await preview.relaunchApp('/import');

  await phone.getByRole('button', { name: 'Undo the import of finds.csv' }).click();
  await phone.getByRole('button', { name: 'Undo import' }).click();

  await expect(phone.getByText('Import undone').first()).toBeVisible();
  const account = await preview.getAccount();
  expect(await account.evaluate(({ stores }) => stores.find.getState().getAll())).toEqual([]);
});

test('import: the answers in the preview decide how a sheet is read', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('new', { route: '/import' });
  await chooseFile(page, phone, 'finds.csv', 'Item,Date,Down\nGroat,03/04/2019,4');

  await phone.getByRole('radio', { name: /4 Mar 2019/ }).click();
  await phone.getByRole('button', { name: /Down/ }).click();
  await phone.getByRole('radio', { name: 'Depth' }).click();
  await phone.getByRole('radio', { name: 'inches' }).click();
  await phone.getByRole('button', { name: 'Done' }).click();
  await phone.getByRole('button', { name: 'Import 1 find' }).click();
  await phone.getByRole('heading', { name: 'Imported' }).waitFor();

  const account = await preview.getAccount();
  expect(await account.evaluate(({ stores }) => stores.find.getState().getAll())).toMatchObject([
    { createdAt: expect.stringContaining('2019-03-04'), depthCm: 10.16 },
  ]);
});

test('import: a trail without times waits for its date', async ({ page, preview, phone }) => {
  await preview.startAs('new', { route: '/import' });
  await chooseFile(page, phone, 'field.kml', FIELD_KML);
  await expect(phone.getByRole('button', { name: 'Choose a date for each trail' })).toBeDisabled();

  await phone.getByRole('button', { name: /Autumn rally/ }).click();

  await expect(phone.getByRole('button', { name: 'Import everything' })).toBeEnabled();
});
