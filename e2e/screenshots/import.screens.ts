import { test } from '../support/fixtures';
import { chooseFile, FIELD_KML, FINDS_CSV } from '../support/importSteps';
import { holdRequests } from '../support/syncSteps';

test('import of a spreadsheet', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/import' });
  await captureScreen('import');

  await chooseFile(page, phone, 'finds 2016–2025.csv', FINDS_CSV);
  await phone.getByRole('heading', { name: '42 finds' }).waitFor();
  await captureScreen('import-preview');
  await phone.getByRole('button', { name: /is skipped/ }).click();
  await captureScreen('import-skipped');
  await phone.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await phone.getByRole('button', { name: /Depth/ }).click();
  await captureScreen('import-column');
  await phone.getByRole('button', { name: 'Done' }).click();

  await phone.getByRole('button', { name: 'Import 42 finds' }).click();
  await phone.getByRole('heading', { name: 'Imported' }).waitFor();
  await captureScreen('import-done');
  await chooseFile(page, phone, 'finds 2016–2025.csv', FINDS_CSV);
  await phone.getByText('Nothing new').waitFor();
  await captureScreen('import-repeated');

  await chooseFile(page, phone, 'empty.gpx', '<gpx><trk><name>Rally</name></trk></gpx>');
  await phone.getByText('Nothing to import').waitFor();
  await captureScreen('import-unusable');

  await chooseFile(page, phone, 'Top Field.kml', FIELD_KML);
  await phone.getByText('Joins up with').scrollIntoViewIfNeeded();
  await captureScreen('import-links');
  await phone.getByRole('button', { name: 'Close' }).click();
  await captureScreen('import-history');
  await phone.getByRole('button', { name: /Undo the import/ }).click();
  await captureScreen('import-undo');
});

test('import with questions', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/import' });
  await chooseFile(page, phone, 'finds.xls', Buffer.from('d0cf11e0', 'hex'));
  await phone.getByText('Can’t import this file').waitFor();
  await captureScreen('import-refused');

  await chooseFile(page, phone, 'Top Field.kml', FIELD_KML);
  await phone.getByRole('heading', { name: '1 hunt' }).waitFor();
  await captureScreen('import-kml');
  await phone.getByRole('button', { name: 'Close' }).click();
  await chooseFile(page, phone, 'finds.csv', 'Item,Date,Depth\nGroat,03/04/2019,deep');
  await phone.getByRole('heading', { name: '1 find' }).waitFor();
  await captureScreen('import-date-order');

  await phone.getByRole('radio', { name: /3 Apr 2019/ }).click();
  const account = await preview.getAccount();
  await account.evaluate(({ importService }) => {
    importService.saveImport = (_, options) => new Promise(() => options?.onProgress?.(0.62));
  });
  await phone.getByRole('button', { name: 'Import 1 find' }).click();
  await captureScreen('import-saving');
});

test('import before the first pull', async ({ page, preview, phone, captureScreen }) => {
  await holdRequests(page, '**/sync/pull*');
  await preview.startAs('new', { route: '/import' });
  await chooseFile(page, phone, 'finds 2016–2025.csv', FINDS_CSV);
  await phone.getByText('This phone hasn’t synced yet').scrollIntoViewIfNeeded();
  await captureScreen('import-not-synced');

  await phone.getByRole('button', { name: 'Close' }).click();
  const account = await preview.getAccount();
  await account.evaluate(({ importService }) => {
    importService.readFile = (_, options) => new Promise(() => options?.onProgress?.(0.62));
  });
  await chooseFile(page, phone, 'All finds from Manor Farm 2016–2025.csv', FINDS_CSV);
  await phone.getByText('31%').waitFor();
  await captureScreen('import-reading');
});
