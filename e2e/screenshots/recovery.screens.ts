import { pullResponseSchema } from '@furrow/core';

import { openNewFind, pressButton } from '../support/findSteps';
import { test } from '../support/fixtures';

test('an answer that the server lost', async ({ page, preview, phone, captureScreen }) => {
  await page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    const json = pullResponseSchema.parse(await response.json());
    for (const { payload } of json.records) {
      if (payload?.answer) Object.assign(payload, { agreementType: 'copy', shareToken: null });
    }
    await route.fulfill({ response, json });
  });
  await preview.startAs('sample', { route: '/permissions' });
  await captureScreen('permissions-own-copy');
  await pressButton(phone, /^Long Meadow/);
  await captureScreen('permission-own-copy');
  await pressButton(phone, 'Share a copy as a PDF');
  await captureScreen('pdf-permission-own-copy');
});

test('a photo that was never backed up', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new');
  await openNewFind(preview, { photoKeys: [`photo-${crypto.randomUUID()}.jpg`] });
  await phone.getByText('It isn’t in your backup.').waitFor();
  await captureScreen('sync-photo-not-backed-up');
  await pressButton(phone, 'Remove this photo');
  await captureScreen('sync-photo-remove');
});
