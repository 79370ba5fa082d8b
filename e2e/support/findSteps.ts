import type { FindInput } from '@furrow/mobile/services/finds/findService';
import { buildFindInput } from '@furrow/mobile/test-utils/buildFindInput';
import { expect, type FrameLocator, type Page } from '@playwright/test';

import type { PreviewDriver } from './previewDriver';

export async function pressButton(phone: FrameLocator, name: string | RegExp): Promise<void> {
  await phone.getByRole('button', { name, exact: true }).click();
}

/** Opens the camera from the find form, and leaves it open. */
export async function takePhotos(phone: FrameLocator, photoCount: number): Promise<void> {
  await pressButton(phone, 'Camera');
  for (let takenCount = 1; takenCount <= photoCount; takenCount += 1) {
    await pressButton(phone, 'Take photo');
    await expect(phone.getByRole('heading', { name: `${takenCount} of 6` })).toBeVisible();
  }
}

export async function getFinds(preview: PreviewDriver) {
  const account = await preview.getAccount();
  return account.evaluate(({ stores }) => stores.find.getState().getAll());
}

export async function pickPhoto(page: Page, phone: FrameLocator, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(phone, 'Gallery');
  await (await fileChooser).setFiles({ name: 'coin.jpg', mimeType: 'image/jpeg', buffer });
}

export async function createFind(preview: PreviewDriver, overrides: Partial<FindInput> = {}) {
  const input: FindInput = { ...buildFindInput(), category: 'coin', source: 'phone', ...overrides };
  const account = await preview.getAccount();
  return account.evaluate(({ findService }, findInput) => findService.createFind(findInput), input);
}

/** Stores a find and opens its detail screen. */
export async function openNewFind(preview: PreviewDriver, overrides: Partial<FindInput> = {}) {
  const find = await createFind(preview, overrides);
  await preview.openRoute(`/find/${find.id}`);
}
