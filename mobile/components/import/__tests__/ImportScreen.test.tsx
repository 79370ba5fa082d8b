import { screen } from '@testing-library/react-native';

import { buildPickedFile } from '../../../../dev/fakes/FakeFilePicker';
import { createTestApp, throwStorageError } from '../../../test-utils/createTestApp';
import { pressButton, pressControl } from '../../../test-utils/pressButton';
import { advanceTimers, renderApp } from '../../../test-utils/renderApp';

/** Lets the timeouts between an import's chunks run. */
async function pressAndFinish(name, role) {
  await pressControl(name, role);
  await advanceTimers(1000);
}

async function renderPreview(contents) {
  const app = await createTestApp();
  const file = {
    ...buildPickedFile('finds', contents),
    releaseFile: jest.fn(async () => undefined),
  };
  app.adapters.filePicker.selectedFile = file;
  await renderApp(app, '/import');
  await pressAndFinish('Choose a file');
  return { ...app, file };
}

test('tells the user to save a workbook as CSV', async () => {
  await renderPreview(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0));

  expect(screen.getByText(/save it as CSV/)).toBeOnTheScreen();
});

test('lists a skipped row with its reason', async () => {
  await renderPreview('Item,Depth\nGroat,4\nTotal,4');

  await pressButton(/1 item is skipped/);

  expect(screen.getByText('Row 3 · Total, 4')).toBeOnTheScreen();
  expect(screen.getByText('It looks like a total, not a find.')).toBeOnTheScreen();
});

test('warns of repeats on a phone that has not synced yet', async () => {
  await renderPreview('Item\nGroat');

  expect(screen.getByText(/comes in twice/)).toBeOnTheScreen();
});

test('returns to the preview when the phone is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { adapters } = await renderPreview('Item\nGroat');
  adapters.keyValueStore.beforeWrite = throwStorageError;

  await pressAndFinish('Import 1 find');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 find' })).toBeEnabled();
});

test('releases the copy of the file when the preview is closed', async () => {
  const { file } = await renderPreview('Item\nGroat');

  await pressButton('Close');

  expect(file.releaseFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['UTF-8', Buffer.from('Item,Værdi\nGroat,4')],
  ['UTF-16', Buffer.from('\uFEFFItem,Værdi\nGroat,4', 'utf16le')],
  ['Windows-1252', Buffer.from('Item,Værdi\nGroat,4', 'latin1')],
])('decodes %s beside the TextDecoder of Expo', async (_, bytes) => {
  await renderPreview(Uint8Array.from(bytes));

  expect(screen.getByRole('button', { name: /Værdi/ })).toBeOnTheScreen();
});
