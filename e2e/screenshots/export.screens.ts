import type { FrameLocator } from '@playwright/test';

import { test } from '../support/fixtures';
import type { PreviewDriver } from '../support/previewDriver';

/** Blocks the read of the first file. After `resume`, that file is not on the phone. */
async function startBlockedExport(preview: PreviewDriver, phone: FrameLocator) {
  const account = await preview.getAccount();
  const blockedRead = account.evaluateHandle(({ adapters: { fileStore } }) => {
    const { readBytes } = fileStore;
    return new Promise<{ resume(): void }>((resolveHandle) => {
      fileStore.readBytes = () => {
        fileStore.readBytes = readBytes;
        return new Promise((resolve) => resolveHandle({ resume: () => resolve(null) }));
      };
    });
  });
  await phone.getByRole('button', { name: 'Create export' }).click();
  return blockedRead;
}

test('export', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/more' });
  const account = await preview.getAccount();
  await account.evaluate(({ syncService }) => syncService.syncRecordsAndMedia());
  await captureScreen('more-pro');
  await phone.getByRole('button', { name: 'Export everything' }).click();
  await captureScreen('export');

  await preview.setIsStorageFull(true);
  await phone.getByRole('button', { name: 'Create export' }).click();
  await phone.getByText('Couldn’t finish the export').waitFor();
  await captureScreen('export-failed');
  await preview.setIsStorageFull(false);

  const canceledRead = await startBlockedExport(preview, phone);
  await captureScreen('export-running');

  await phone.getByRole('button', { name: 'Cancel' }).click();
  await canceledRead.evaluate(({ resume }) => resume());
  await phone.getByText('Export canceled').waitFor();
  await captureScreen('export-canceled');

  await preview.setIsAirplaneMode(true);
  const read = await startBlockedExport(preview, phone);
  await read.evaluate(({ resume }) => resume());
  await phone.getByText('Your export is ready').waitFor({ timeout: 0 });
  await captureScreen('export-ready');
});

test('export without records', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/export' });
  await captureScreen('export-locked');

  await preview.setProState('active');
  await phone.getByText('Nothing to export yet').waitFor();
  await captureScreen('export-empty');
});

test('export of more photos than one zip holds', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/more' });
  const account = await preview.getAccount();
  await account.evaluate(({ exportService }) => {
    const images = { mediaKeys: Array<string>(1500).fill(''), photoCount: 1500 };
    exportService.listImageBatches = () => [
      { ...images, id: '2026-1', year: '2026', partNumber: 1 },
      { ...images, id: '2026-2', year: '2026', partNumber: 2 },
      { ...images, id: '2025', year: '2025', partNumber: null },
      { ...images, id: '2024', year: '2024', partNumber: null },
    ];
  });
  await phone.getByRole('button', { name: 'Export everything' }).click();
  await phone.getByRole('radio', { name: '2025' }).click();
  await captureScreen('export-by-year');
});
