import { fireEvent, screen } from '@testing-library/react-native';

import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../test-utils/createTestApp';
import { pressButton } from '../../../test-utils/pressButton';
import { renderApp } from '../../../test-utils/renderApp';
import { setProState } from '../../../test-utils/setProState';

async function renderExport() {
  const app = await createTestApp();
  app.adapters.device.yieldToUi = async () => undefined;
  await setProState(app, 'active');
  await insertHunt(app);
  await renderApp(app, '/export');
  return app.adapters;
}

test('shares nothing when the export is ready', async () => {
  const { shareSheet } = await renderExport();

  await pressButton('Create export');

  expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
  expect(shareSheet.sharedFiles).toEqual([]);
});

test('hands the zip to the share sheet on request', async () => {
  const { shareSheet } = await renderExport();
  await pressButton('Create export');

  await pressButton('Save or share');

  expect(shareSheet.sharedFiles).toMatchObject([
    { fileName: 'furrow-2027-01-02.zip', mimeType: 'application/zip' },
  ]);
});

test('says that a trail is not on this phone', async () => {
  await renderExport();

  await pressButton('Create export');

  expect(screen.getByText('1 trail isn’t on this phone')).toBeOnTheScreen();
});

test('cancels a running export', async () => {
  await renderExport();
  fireEvent.press(screen.getByRole('button', { name: 'Create export' }));

  await pressButton('Cancel');

  expect(screen.getByText('Export canceled')).toBeOnTheScreen();
});

test('warns before the first sync has finished', async () => {
  await renderExport();

  expect(screen.getByText(/hasn’t finished its first sync/)).toBeOnTheScreen();
});

test('warns that an empty account has not finished its first sync', async () => {
  const app = await createTestApp();
  await setProState(app, 'active');

  await renderApp(app, '/export');

  expect(screen.getByText(/hasn’t finished its first sync/)).toBeOnTheScreen();
});
