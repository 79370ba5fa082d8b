import { getOverlayBoundingBox, portalSitesSchema, type BoundingBox } from '@furrow/core';
import { SAMPLE_OLD_MAP_BOUNDS } from '@furrow/dev/sampleData/sampleOldMap';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { routeMapboxStyle } from './support/mapboxStyle';
import { openSampleEditor } from './support/portalSteps';

function getCenter([west, south, east, north]: BoundingBox) {
  return { lon: (west + east) / 2, lat: (south + north) / 2 };
}

/** Opens the sample overlay, and resolves to its user and the site of the Mill Ground permission. */
async function openEditorWithSite(page: Page) {
  const sitesResponse = page.waitForResponse('**/api/sites', { timeout: 0 });
  const user = await openSampleEditor(page, { hasSampleData: true });
  const { sites } = portalSitesSchema.parse(await (await sitesResponse).json());
  const site = sites.find(({ kind, name }) => kind === 'permission' && name === 'Mill Ground');
  if (!site) throw new Error('Expected a permission site named Mill Ground');
  return { user, site };
}

async function selectSite(page: Page, siteId: string) {
  await page.getByRole('combobox', { name: 'Go to a site' }).selectOption(siteId);
}

async function saveOverlay(page: Page) {
  await page.getByRole('button', { name: 'Save overlay' }).click();
  await page.getByRole('heading', { name: 'Your overlays' }).waitFor();
}

test('Go to a site leaves the image where it is', async ({ page }) => {
  const { user, site } = await openEditorWithSite(page);

  await selectSite(page, site.id);
  await saveOverlay(page);

  expect(await user.listOverlays()).toMatchObject([{ bounds: SAMPLE_OLD_MAP_BOUNDS }]);
});

test('Bring image here centers the image on the selected site', async ({ page }) => {
  const { user, site } = await openEditorWithSite(page);
  await selectSite(page, site.id);

  await page.getByRole('button', { name: 'Bring image here' }).click();
  await saveOverlay(page);

  const { lon, lat } = getCenter(site.bbox);
  const overlays = await user.listOverlays();
  expect(overlays.map(({ bounds }) => getCenter(getOverlayBoundingBox(bounds)))).toEqual([
    { lon: expect.closeTo(lon, 4), lat: expect.closeTo(lat, 4) },
  ]);
});

test('a site can be selected again after the map has moved', async ({ page }) => {
  const { site } = await openEditorWithSite(page);
  await selectSite(page, site.id);
  await expect(page.getByRole('combobox')).toHaveValue(site.id);

  await page.getByRole('button', { name: 'Zoom out' }).click();

  await expect(page.getByRole('combobox')).toHaveValue('');
});

test('shows the Mapbox logo over Mapbox tiles', async ({ page }) => {
  await routeMapboxStyle(page);

  await openSampleEditor(page);

  await expect(page.getByRole('img', { name: 'Mapbox logo' })).toHaveJSProperty('naturalWidth', 88);
});

test('shows no Mapbox logo over another base map', async ({ page }) => {
  await openSampleEditor(page);

  await expect(page.getByRole('img', { name: 'Mapbox logo' })).toHaveCount(0);
});
