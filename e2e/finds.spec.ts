import sharp from 'sharp';

import {
  createFind,
  getFinds,
  openNewFind,
  pickPhoto,
  pressButton,
  takePhotos,
} from './support/findSteps';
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

test('places the pin by hand without a fix', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/log-find', gpsSignal: 'off' });
  await phone.getByRole('radio', { name: 'Relic' }).click();
  await pressButton(phone, /^Place pin/);

  await phone.getByRole('dialog', { name: 'Place pin' }).click();
  await pressButton(phone, 'Use this spot');
  await pressButton(phone, 'Save find');

  await expect
    .poll(() => getFinds(preview))
    .toMatchObject([{ lat: expect.any(Number), accuracyM: null }]);
});

test('repeats a find with its title, metal and age in three taps', async ({ preview, phone }) => {
  const details = { title: 'Roman bronze', material: 'copper_alloy', estAge: 'Roman' } as const;
  await preview.startAs('new');
  await createFind(preview, details);

  await pressButton(phone, 'Log find');
  await pressButton(phone, 'Roman bronze');
  await pressButton(phone, 'Save find');

  await expect.poll(() => getFinds(preview)).toMatchObject([details, details]);
});

test('saves a find and opens another from the same hole', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/log-find' });
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await phone.getByLabel('Title').fill('Nummus');

  await pressButton(phone, 'Another from this hole');

  await expect(phone.getByRole('heading', { name: 'No. 2' })).toBeVisible();
  await expect(phone.getByLabel('Title')).toHaveValue('Nummus');
});

test('offers to start a hunt after a find is saved outside one', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/history' });
  await pressButton(phone, 'Log find');
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await pressButton(phone, 'Save find');

  await pressButton(phone, 'Detecting? Start a hunt');

  await expect(phone.getByRole('dialog').getByRole('button', { name: /^Start/ })).toBeVisible();
});

test('opens the viewer for a tap on the middle of a photo at 360 wide', async ({
  page,
  preview,
  phone,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await preview.startAs('new', { route: '/log-find' });
  await takePhotos(phone, 1);
  await pressButton(phone, 'Done');

  await pressButton(phone, 'Photo 1 of 1');

  await expect(phone.getByRole('dialog', { name: 'Photos' })).toBeVisible();
});

test('takes the date of a gallery photo on request', async ({ page, preview, phone }) => {
  const buffer = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'gold' } })
    .withExif({ IFD2: { DateTimeOriginal: '2025:10:04 14:05:00' } })
    .jpeg()
    .toBuffer();
  await preview.startAs('new', { route: '/log-find' });
  await pickPhoto(page, phone, buffer);

  await pressButton(phone, 'Use that time');

  await expect(phone.getByRole('button', { name: 'Sat 4 Oct 2025 · 14:05' })).toBeVisible();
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

  await pickPhoto(page, phone, buffer);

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

  await expect(phone.getByText('19.1 cm')).toBeVisible();
});
