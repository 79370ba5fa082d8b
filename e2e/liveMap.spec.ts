import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function dragMap(page: Page): Promise<void> {
  await page.mouse.move(100, 420);
  await page.mouse.down();
  await page.mouse.move(280, 420, { steps: 4 });
  await page.mouse.up();
}

test('acceptance 4: the map re-centers at zoom 16 after 10 s, and the arrow zooms to 18', async ({
  page,
  preview,
  phone,
}) => {
  await preview.startAs('new');
  const map = phone.getByTestId('map');
  await expect(map).toHaveAttribute('data-zoom', '18');
  const getLon = async (): Promise<number> => Number(await map.getAttribute('data-lon'));
  const userLon = await getLon();
  for (const zoom of ['17', '16']) {
    await map.locator('canvas').press('-');
    await expect(map).toHaveAttribute('data-zoom', zoom);
  }
  await preview.advanceClock(10_000);

  await dragMap(page);
  await expect(map).toHaveAttribute('data-idle', 'true');
  await preview.advanceClock(9000);
  expect(await getLon()).toBeLessThan(userLon - 0.001);

  await preview.advanceClock(1000);
  await expect.poll(getLon).toBeCloseTo(userLon, 5);
  await expect(map).toHaveAttribute('data-zoom', '16');

  await phone.getByRole('button', { name: 'Re-center map' }).click();
  await expect(map).toHaveAttribute('data-zoom', '18');
});

test('keeps the base map across a relaunch', async ({ preview, phone }) => {
  await preview.startAs('new');
  await phone.getByRole('button', { name: 'Map layers' }).click();
  await phone.getByRole('radio', { name: 'Outdoors' }).click();
  await phone.getByRole('radio', { name: 'Outdoors', checked: true }).waitFor();

  await preview.relaunchApp();

  await expect(phone.getByTestId('map')).toHaveAttribute('data-base-style', 'outdoors');
});

test('asks for location before the first hunt', async ({ preview, phone }) => {
  await preview.startAs('new', { locationAccess: 'undetermined' });

  await phone.getByRole('button', { name: 'Start hunt' }).click();
  await preview.answerPrompt('Allow while using app');

  await expect(phone.getByRole('heading', { name: 'New hunt' })).toBeVisible();
});

for (const [locationAccess, expectedTitle] of [
  ['denied', 'Location isn’t allowed'],
  ['approximate', 'Precise location is off'],
  ['switchedOff', 'Location is switched off'],
] as const) {
  test(`explains why no hunt can start while location is ${locationAccess}`, async ({
    preview,
    phone,
  }) => {
    await preview.startAs('new', { locationAccess });

    await expect(phone.getByText(expectedTitle)).toBeVisible();
    await expect(phone.getByRole('button', { name: 'Start hunt' })).toBeDisabled();
  });
}
