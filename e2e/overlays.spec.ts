import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import {
  chooseFile,
  createSolidPng,
  dragBy,
  getPhoneUser,
  signInToPortal,
} from './support/portalSteps';

const OVERLAY_SOURCE = /overlay-/;
/** The sample farm is far darker than this, and the sample old map is brighter. */
const MIN_PAPER_RED = 140;

/** The red, green and blue of a pixel of the map that no trail or control covers. */
async function readMapColor(page: Page): Promise<number[]> {
  const png = await page.screenshot({ clip: { x: 40, y: 600, width: 1, height: 1 } });
  return [...(await sharp(png).removeAlpha().raw().toBuffer())];
}

test('acceptance 11: an overlay added in the portal is drawn after a pull to refresh on the Map', async ({
  context,
  page,
  preview,
  phone,
}) => {
  // Without push messages, only the pull can bring the overlay.
  await page.routeWebSocket(/\/push$/, () => undefined);
  await preview.startAs('sample');
  const portal = await context.newPage();
  await signInToPortal(portal, await getPhoneUser(page));
  await portal.getByRole('link', { name: 'New overlay' }).click();
  await chooseFile(portal, 'Magenta.png', await createSolidPng(400, 300, '#FF00FF'));
  await dragBy(portal.getByRole('button', { name: 'Top left corner' }), -20, -10);
  await portal.getByRole('slider', { name: 'Opacity' }).fill('1');
  await portal.getByRole('button', { name: 'Save overlay' }).click();
  await portal.getByRole('link', { name: 'Edit Magenta' }).waitFor();
  await portal.close();
  await expect(phone.getByTestId('map')).not.toHaveAttribute('data-sources', OVERLAY_SOURCE);

  await dragBy(phone.getByRole('heading').first(), 0, 160);

  await expect
    .poll(() => readMapColor(page))
    .toEqual([255, 0, 255].map((value) => expect.closeTo(value, -1)));
});

test.describe('an overlay that has arrived by a push message', () => {
  test.beforeEach(async ({ page, preview, phone }) => {
    await preview.startAs('new');
    await (await getPhoneUser(page)).addSampleOverlay();
    await expect(phone.getByTestId('map')).toHaveAttribute('data-sources', OVERLAY_SOURCE);
  });

  test('is drawn after a relaunch in airplane mode', async ({ page, preview }) => {
    await preview.setIsAirplaneMode(true);

    await preview.reloadPage();

    await expect.poll(async () => (await readMapColor(page))[0]).toBeGreaterThan(MIN_PAPER_RED);
  });

  test('can be hidden in the layers sheet', async ({ phone }) => {
    await phone.getByRole('button', { name: 'Map layers' }).click();

    await phone.getByRole('switch', { name: 'Tithe map 1841' }).click();

    await expect(phone.getByTestId('map')).not.toHaveAttribute('data-sources', OVERLAY_SOURCE);
  });

  test('is hidden while Pro has lapsed', async ({ preview, phone }) => {
    await preview.setProState('lapsed');
    await expect(phone.getByTestId('map')).not.toHaveAttribute('data-sources', OVERLAY_SOURCE);

    await preview.setProState('active');
    await expect(phone.getByTestId('map')).toHaveAttribute('data-sources', OVERLAY_SOURCE);
  });
});

test('More leads to the portal', async ({ context, preview, phone }) => {
  await preview.startAs('new', { route: '/more' });
  await phone.getByRole('button', { name: 'Web portal' }).click();
  const openedPage = context.waitForEvent('page');

  await phone.getByRole('button', { name: 'Open the portal' }).click();

  await expect((await openedPage).getByText('Everything in Furrow Pro')).toBeVisible();
});
