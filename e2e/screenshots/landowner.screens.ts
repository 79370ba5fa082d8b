import { permissionRequestResponseSchema, type Payload } from '@furrow/core';
import { buildSamplePermissions } from '@furrow/dev/sampleData/samplePermissions';
import { SERVER_ADDRESS_PATH } from '@furrow/dev/server/devApi';
import type { Page } from '@playwright/test';

import { buildFields } from '../../core/permissions/__tests__/permissionFixtures';
import { test } from '../support/fixtures';

const LONG_NAME =
  'The Trustees of the Upper and Lower Glebe Estate Farming and Woodland Partnership';

/** Requests a sample permission as a new user, and opens its link. */
async function openRequest(page: Page, overrides: Partial<Payload<'permission'>> = {}) {
  const { request } = page;
  const { url } = await (await request.get(SERVER_ADDRESS_PATH)).json();
  const { sessionToken } = await (await request.post(`${url}/dev/sessions`)).json();
  const headers = { Authorization: `Bearer ${sessionToken}` };
  const [, sample] = buildSamplePermissions(Date.now());
  const draft = { ...sample, payload: { ...sample?.payload, status: 'draft', ...overrides } };
  await request.post(`${url}/sync/push`, { headers, data: { formatVersion: 2, records: [draft] } });
  const response = await request.post(`${url}/permissions/${draft.id}/request`, { headers });
  const { shareUrl } = permissionRequestResponseSchema.parse(await response.json());
  await page.goto(shareUrl);
  return shareUrl;
}

async function submitAnswer(page: Page, name: 'Approve' | 'Decline') {
  await page.getByRole('radio', { name }).check();
  await page.getByRole('textbox', { name: 'Sign with your full name' }).fill('Glebe Estate Office');
  await page.getByRole('button', { name: 'Sign and send' }).click();
  await page.getByRole('status').waitFor();
}

/** Extends the viewport to the whole document for each capture. */
const documentTest = test.extend({
  captureScreen: ({ page, captureScreen }, provide) =>
    provide(async (name) => {
      await page.waitForLoadState();
      const { width, height, documentHeight } = await page.evaluate(async () => {
        await document.fonts.ready;
        return {
          width: innerWidth,
          height: innerHeight,
          documentHeight: document.documentElement.scrollHeight,
        };
      });
      await page.setViewportSize({ width, height: documentHeight });
      await captureScreen(`landowner-${name}`);
      await page.setViewportSize({ width, height });
    }),
});

documentTest('landowner page', async ({ page, captureScreen }) => {
  const shareUrl = await openRequest(page);
  await captureScreen('request');

  await page.getByRole('button', { name: 'Sign and send' }).click();
  await page.getByText('Type your name to sign.').waitFor();
  await captureScreen('form-errors');

  await submitAnswer(page, 'Approve');
  await captureScreen('granted');

  await page.goto(shareUrl);
  await captureScreen('answered');

  await page.goto(shareUrl.slice(0, -1));
  await captureScreen('unavailable');

  await openRequest(page, {
    ownerName: LONG_NAME,
    siteName: LONG_NAME.replaceAll(' ', ''),
    conditions: '',
  });
  await submitAnswer(page, 'Decline');
  await captureScreen('declined-long-names');
});

documentTest('landowner page on paper', { tag: '@desktop' }, async ({ page, captureScreen }) => {
  await openRequest(page);
  await submitAnswer(page, 'Approve');
  await page.setViewportSize({ width: 720, height: 1020 });
  await page.emulateMedia({ media: 'print' });
  await captureScreen('printed');
});

documentTest('landowner page with several fields', async ({ page, captureScreen }) => {
  await openRequest(page, { boundary: buildFields([0, 130]), validTo: null });
  await captureScreen('several-fields');
});
