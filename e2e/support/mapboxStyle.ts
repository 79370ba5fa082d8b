import { createMapboxPortalMap } from '@furrow/server/overlays/portal/portalMap';
import type { Page } from '@playwright/test';

import { createSolidPng } from './portalSteps';

/** Gives the portal's editor the production style, with plain tiles from the page's own origin. */
export async function routeMapboxStyle(page: Page): Promise<void> {
  const styleJson = JSON.stringify(createMapboxPortalMap('pk.test').buildStyle());
  const tilePng = await createSolidPng(512, 512, '#55693f');
  await page.route('**/map-style', (route) =>
    route.fulfill({
      contentType: 'application/json',
      body: styleJson.replaceAll('https://api.mapbox.com', '/fake-tiles'),
    }),
  );
  await page.route('**/fake-tiles/**', (route) =>
    route.fulfill({ contentType: 'image/png', body: tilePng }),
  );
}
