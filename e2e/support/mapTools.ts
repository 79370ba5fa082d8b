import type { BoundingBox } from '@furrow/core';
import type { FrameLocator } from '@playwright/test';

import { expect } from './fixtures';
import type { PreviewDriver } from './previewDriver';

const FARM_BOUNDS: BoundingBox = [-1.399, 51.967, -1.388, 51.976];

export async function toggleLayer(phone: FrameLocator, name: 'Heatmap' | 'Grid'): Promise<void> {
  await phone.getByRole('button', { name: 'Map layers' }).click();
  await phone.getByRole('switch', { name }).click();
}

export async function closeLayersSheet(phone: FrameLocator): Promise<void> {
  await phone.getByRole('button', { name: 'Close' }).click();
  await phone.getByRole('heading', { name: 'Map layers' }).waitFor({ state: 'detached' });
}

/** Zooms the topmost map out, one level at a time. */
export async function zoomOutTo(phone: FrameLocator, targetZoom: number): Promise<void> {
  const map = phone.getByTestId('map').last();
  await expect(map).toHaveAttribute('data-idle', 'true');
  const initialZoom = Number(await map.getAttribute('data-zoom'));
  for (let zoom = initialZoom - 1; zoom >= targetZoom; zoom -= 1) {
    await map.locator('canvas').press('-');
    await expect(map).toHaveAttribute('data-zoom', String(zoom));
  }
}

/** Starts one download per name, through the service. */
export async function createOfflineAreas(preview: PreviewDriver, names: string[]): Promise<void> {
  const account = await preview.getAccount();
  const region = { bbox: FARM_BOUNDS, baseStyle: 'satellite', minZoom: 10, maxZoom: 18 } as const;
  for (const name of names) {
    await account.evaluate(
      ({ offlineAreaService }, input) => offlineAreaService.createArea(input.name, input.region),
      { name, region },
    );
  }
}
