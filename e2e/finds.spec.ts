import sharp from 'sharp';

import { getFinds, openNewFind, pressButton, takePhotos } from './support/findSteps';
import { expect, test } from './support/fixtures';

const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '51/1 58/1 19/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '1/1 23/1 33/1',
};

test('logs a find in three taps', async ({ preview, phone }) => {
  await preview.startAs('new');

  await pressButton(phone, 'Log find');
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await pressButton(phone, 'Save find');

  await expect(phone.getByText('No. 1 saved')).toBeVisible();
  expect(await getFinds(preview)).toMatchObject([{ category: 'coin', findNumber: 1 }]);
});

test('reopens the details and photo of a find on Undo', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/log-find' });
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await phone.getByLabel('Title').fill('Groat');
  await takePhotos(phone, 1);
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Save find');

  await pressButton(phone, 'Undo');

  await expect(phone.getByText('This find isn’t saved yet')).toBeVisible();
  await expect(phone.getByLabel('Title')).toHaveValue('Groat');
  await expect(phone.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toBeVisible();
});

test('returns to a find after the app is killed in the camera', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/log-find' });
  await phone.getByLabel('Title').fill('Groat');
  await takePhotos(phone, 1);

  await preview.relaunchApp('/');

  await expect(phone.getByLabel('Title')).toHaveValue('Groat');
  await expect(phone.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toBeVisible();
});

test('asks for the pin when a find is saved without a fix', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/log-find', gpsSignal: 'off' });
  await phone.getByRole('radio', { name: 'Relic' }).click();
  await pressButton(phone, 'Save find');

  await phone.getByRole('dialog', { name: 'Place pin' }).click();
  await pressButton(phone, 'Use this spot');
  await pressButton(phone, 'Save find');

  await expect.poll(() => getFinds(preview)).toMatchObject([{ accuracyM: null }]);
});

test('stores a gallery photo resized and without its GPS tags', async ({
  page,
  preview,
  phone,
}) => {
  const buffer = await sharp({
    create: { width: 3000, height: 1500, channels: 3, background: 'gold' },
  })
    .withExif({ IFD3: GPS_TAGS })
    .jpeg()
    .toBuffer();
  expect((await sharp(buffer).metadata()).exif).toBeDefined();
  await preview.startAs('new', { route: '/log-find' });

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(phone, 'Gallery');
  await (await fileChooser).setFiles({ name: 'coin.jpg', mimeType: 'image/jpeg', buffer });

  const storedBytes = await phone
    .getByRole('button', { name: 'Photo 1 of 1' })
    .locator('img')
    .evaluate(async ({ src }: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
    ]);
  const { format, width, exif } = await sharp(Buffer.from(storedBytes)).metadata();
  expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 2048, exif: undefined });
});

test('shows an edit on the find’s detail screen', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/more' });
  await openNewFind(preview);
  await pressButton(phone, 'Edit find');

  await phone.getByLabel('Depth (cm)').fill('7,5 in');
  await pressButton(phone, 'Save changes');

  await expect(phone.getByText('19 cm')).toBeVisible();
});
