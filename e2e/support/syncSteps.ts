import type { FrameLocator, Locator, Page } from '@playwright/test';

import { pressButton, takePhotos } from './findSteps';
import type { PreviewDriver } from './previewDriver';

const PULL_DISTANCE_PX = 90;

export function getSyncButton(phone: FrameLocator, status: string): Locator {
  return phone.getByRole('button', { name: `Sync status: ${status}` });
}

export async function logCoinWithPhoto(phone: FrameLocator): Promise<void> {
  await pressButton(phone, 'Log find');
  await takePhotos(phone, 1);
  await pressButton(phone, 'Done');
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await pressButton(phone, 'Save find');
  await phone.getByRole('radio', { name: 'Coin' }).waitFor({ state: 'detached' });
}

/** Drags `locator` down with the mouse, and keeps the button pressed. */
export async function dragDown(page: Page, locator: Locator): Promise<void> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('Cannot drag: locator is not visible');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + PULL_DISTANCE_PX, { steps: 12 });
}

/** Delays the requests that match `urlPattern` until the returned function is called. */
export async function holdRequests(page: Page, urlPattern: string): Promise<() => void> {
  let releaseRequests = (): void => undefined;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => released.then(() => route.continue()));
  return releaseRequests;
}

/** Erases the phone, signs the `new` test user in again, and opens History. */
export async function replacePhone(preview: PreviewDriver, phone: FrameLocator): Promise<void> {
  await preview.erasePhone();
  await preview.switchUser('new');
  await phone.getByRole('tab', { name: 'History' }).click();
}
