import path from 'node:path';

import type { FrameLocator, Page } from '@playwright/test';

import { createFind, openNewFind, pressButton, takePhotos } from '../support/findSteps';
import { test } from '../support/fixtures';
import { getPdfPreview, sharePdf } from '../support/pdfSteps';
import { drawTwoFields } from '../support/permissionSteps';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots/pdf');
const LONG_NAME =
  '北の畑 Верхнее поле <b>Østre</b> UpperAndLowerGlebeEstateFarmingAndWoodlandPartnership';
const LONG_TEXT = [
  '穴はすべて埋め戻し、ゴミは持ち帰ります。'.repeat(6),
  'سأغلق كل البوابات وأبتعد عن الماشية.',
  'Keep clear of crops & livestock. '.repeat(20),
].join('\n');

test.slow();

async function savePdf(page: Page, phone: FrameLocator, name: string): Promise<void> {
  await (await sharePdf(page, phone)).saveAs(path.join(OUTPUT_DIRECTORY, `${name}.pdf`));
}

test('PDFs of the sample user', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/permissions' });
  await pressButton(phone, /^Long Meadow/);
  await pressButton(phone, 'Share a copy as a PDF');
  await savePdf(page, phone, 'permission-signed');
  await captureScreen('pdf-permission');
  const account = await preview.getAccount();
  const site = await account.evaluate(({ siteService }) =>
    siteService.findOrCreateSite('Long Meadow'),
  );
  await pressButton(phone, 'Back');
  await preview.openRoute(`/pdf/records?siteId=${site.id}`);
  await savePdf(page, phone, 'records');
  await captureScreen('pdf-records');
  await pressButton(phone, 'Back');
  await preview.openRoute(`/pdf/report?siteId=${site.id}`);
  await savePdf(page, phone, 'report');
  await captureScreen('pdf-report');
  await phone.getByRole('radio', { name: 'Choose dates' }).click();
  await pressButton(phone, /^From/);
  await captureScreen('pdf-report-dates');
});

test('paper agreement and its PDF', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/permissions' });
  await pressButton(phone, 'I already have permission');
  await phone.getByText('On paper').click();
  await takePhotos(phone, 1);
  await pressButton(phone, 'Done');
  await phone.getByRole('textbox', { name: 'Site name' }).fill(LONG_NAME);
  await pressButton(phone, 'Draw the boundary');
  await drawTwoFields(page, phone);
  await captureScreen('permission-boundary-fields');
  await pressButton(phone, 'Use this boundary');
  await captureScreen('permission-agreement-form');
  await phone.getByRole('textbox', { name: 'Landowner' }).fill('مزرعة التل');
  await phone.getByRole('textbox', { name: 'Conditions' }).fill(LONG_TEXT);
  await pressButton(phone, 'Save permission');
  await phone.getByText('Permission saved').click();
  await captureScreen('permission-agreement-card');
  await pressButton(phone, /, On paper, /);
  await captureScreen('permission-agreement');
  await pressButton(phone, 'Share a copy as a PDF');
  await savePdf(page, phone, 'permission-paper');
});

test('PDFs with long text and a missing photo', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await preview.setProState('active');
  const account = await preview.getAccount();
  const site = await account.evaluate(
    ({ siteService }, name) => siteService.findOrCreateSite(name),
    LONG_NAME,
  );
  await preview.openRoute(`/pdf/report?siteId=${site.id}`);
  await captureScreen('pdf-report-empty');
  const group = { siteId: site.id, groupId: crypto.randomUUID() };
  await createFind(preview, {
    ...group,
    findNumber: 2,
    photoKeys: [`photo-${crypto.randomUUID()}.jpg`],
  });
  await savePdf(page, phone, 'report-long-text');
  await pressButton(phone, 'Back');
  await openNewFind(preview, { ...group, title: LONG_NAME, notes: LONG_TEXT });
  await pressButton(phone, 'Share find record');
  await phone.getByRole('radio', { name: 'All 2 found together' }).click();
  await getPdfPreview(phone).getByRole('heading', { name: 'No. 2' }).waitFor();
  await savePdf(page, phone, 'records-long-text');
  await captureScreen('pdf-records-missing-photo');
});
