import { MAX_OVERLAY_UPLOAD_BYTES } from '@furrow/core';

import { expect, test } from './support/fixtures';
import {
  chooseFile,
  createPortalUser,
  createSolidPng,
  signInToPortal,
} from './support/portalSteps';

const REFUSED_FILES = [
  {
    description: 'a file that is not an image',
    createBytes: async () => Buffer.from('Field notes'),
    expectedMessage: 'This file isn’t a JPEG, PNG, WebP or TIFF image',
  },
  {
    description: 'a file over the size limit',
    createBytes: async () => Buffer.alloc(MAX_OVERLAY_UPLOAD_BYTES + 1),
    expectedMessage: 'This file is over 40 MB',
  },
  {
    description: 'an image over the pixel limit',
    createBytes: () => createSolidPng(10_001, 10_000, 'black'),
    expectedMessage: 'This image is over 100 megapixels',
  },
];

for (const { description, createBytes, expectedMessage } of REFUSED_FILES) {
  test(`refuses ${description}`, async ({ page }) => {
    await signInToPortal(page, await createPortalUser(page));
    await page.getByRole('link', { name: 'New overlay' }).click();

    await chooseFile(page, 'map.png', await createBytes());

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('a free account is told where to get Pro', async ({ page }) => {
  const user = await createPortalUser(page);
  await user.setProState('free');

  await signInToPortal(page, user);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Overlays come with Furrow Pro');
});

test('a used link says so', async ({ page }) => {
  const user = await createPortalUser(page);
  await signInToPortal(page, user);

  await page.goto(await user.getMailedLink());
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('This link has already been used')).toBeVisible();
});

test('stays signed out after a reload', async ({ page }) => {
  await signInToPortal(page, await createPortalUser(page));

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await page.reload();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Walk the old map');
});

test('deletes an overlay after a confirmation', async ({ page }) => {
  const user = await createPortalUser(page);
  await user.addSampleOverlay();
  await signInToPortal(page, user);

  await page.getByRole('button', { name: 'Delete Tithe map 1841' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete overlay' }).click();

  await page.getByText('No overlays yet').waitFor();
  expect(await user.listOverlays()).toEqual([]);
});
