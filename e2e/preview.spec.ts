import { expect, test } from './support/fixtures';
import { getHunts } from './support/huntRecords';
import { DESKTOP_VIEWPORT } from './support/watch';

const PHOTO_URI = `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="4096" height="64"/>`;

test.use({ viewport: DESKTOP_VIEWPORT });

test('gives the app a window of 390 by 844 points', async ({ preview, phone }) => {
  await preview.startAs('firstLaunch');

  expect(await phone.locator('body').evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
});

test('keeps the clock and the walker across a reload', async ({ preview, panel }) => {
  await preview.startAs('firstLaunch');
  await preview.walkMeters(60);

  await preview.reloadPage();

  await expect(panel.getByText('60 m walked')).toBeVisible();
  await expect(panel.getByText('09:43:00')).toBeVisible();
});

test('keeps a resized photo across a reload', async ({ preview }) => {
  await preview.startAs('new', { route: '/more' });
  const account = await preview.getAccount();
  const photoKey = await account.evaluate(
    ({ photoService }, uri) => photoService.importPhoto(uri),
    PHOTO_URI,
  );

  await preview.reloadPage();

  const reopenedAccount = await preview.getAccount();
  const widthPx = await reopenedAccount.evaluate(async ({ photoService }, key) => {
    const image = new Image();
    image.src = photoService.getPhotoUri(key);
    await image.decode();
    return image.width;
  }, photoKey);
  expect(widthPx).toBe(2048);
});

test('loads the season when the sample user is selected', async ({ preview, panel }) => {
  await preview.startAs('new', { route: '/more' });

  await panel.getByRole('radio', { name: 'Sample user' }).check();

  expect(await getHunts(preview)).toHaveLength(20);
});

test('returns to onboarding after a reset', async ({ preview, panel, phone }) => {
  await preview.startAs('new', { route: '/more' });

  await panel.getByRole('button', { name: 'Reset to first launch' }).click();
  await panel.getByRole('button', { name: 'Erase and reset' }).click();

  await expect(phone.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('fails writes while the storage is full', async ({ preview }) => {
  await preview.startAs('new', { route: '/more' });
  const account = await preview.getAccount();

  await preview.setIsStorageFull(true);

  await expect(
    account.evaluate(({ findNumberCounter }) => findNumberCounter.reserveFindNumber()),
  ).rejects.toThrow('no space left on device');
});

test('opens a route in the running app', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/more' });

  await preview.openRoute('/no-such-screen');

  await expect(phone.getByText('Nothing at this spot')).toBeVisible();
});

test('says why a GPX file cannot be replayed', async ({ preview, panel }) => {
  await preview.startAs('firstLaunch');

  await panel
    .getByLabel('GPX file')
    .setInputFiles({ name: 'empty.gpx', mimeType: 'text/xml', buffer: Buffer.from('<gpx/>') });

  await expect(panel.getByRole('alert')).toContainText(
    'empty.gpx. The file has no track points or waypoints',
  );
});
