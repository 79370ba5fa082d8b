import { expect, getButton, test, WATCH_FIX } from './support/watch';

test.describe('completion', () => {
  test.beforeEach(async ({ preview, phone }) => {
    await preview.startAs('sample', { route: '/history' });
    await getButton(phone, '3 watch finds to complete').click();
  });

  test('watch: completion saves, skips and discards quick finds in turn', async ({ phone }) => {
    await phone.getByRole('radio', { name: 'Coin' }).click();
    await getButton(phone, 'Save and next').click();
    await phone.getByRole('heading', { name: '2 of 3' }).waitFor();
    await getButton(phone, 'Skip').click();
    await phone.getByRole('heading', { name: '3 of 3' }).waitFor();
    await getButton(phone, /^Discard No\./).click();
    await getButton(phone, /^Discard$/).click();
    await phone.getByRole('heading', { name: '1 find completed' }).waitFor();
    await getButton(phone, 'Done').click();

    await expect(getButton(phone, '1 watch find to complete')).toBeVisible();
  });

  test('watch: skipping a find asks before typed details are lost', async ({ phone }) => {
    await phone.getByRole('textbox', { name: 'Title' }).fill('Groat');

    await getButton(phone, 'Skip').click();

    await expect(phone.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });
});

test('watch: a flag without a hunt is attached to one', async ({ preview, phone, watch }) => {
  await preview.startAs('sample', { route: '/watch/unplaced' });
  await watch.logItem('flag', WATCH_FIX);

  await getButton(phone, 'Choose a hunt').click();
  await getButton(phone, 'Long Meadow').first().click();

  await expect(phone.getByRole('heading', { name: 'Nothing to place' })).toBeVisible();
});

test('watch: a find without a hunt or a position is placed by hand', async ({
  preview,
  phone,
  watch,
}) => {
  await preview.startAs('sample', { route: '/watch/unplaced', watchGps: 'noSignal' });
  await watch.logItem('find');

  await getButton(phone, 'Choose a hunt').click();
  await getButton(phone, 'Long Meadow').first().click();
  await getButton(phone, 'Place pin at map center').click();
  await getButton(phone, 'Use this spot').click();

  await expect(getButton(phone, '4 watch finds to complete')).toBeVisible();
});

test('watch: a find is completed without a hunt', async ({ preview, phone, watch }) => {
  await preview.startAs('new', { route: '/watch/unplaced' });
  await watch.logItem('find', WATCH_FIX);

  await getButton(phone, 'Choose a hunt').click();
  await getButton(phone, 'Add details without a hunt').click();
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await getButton(phone, /^Save/).click();

  await expect(phone.getByRole('heading', { name: 'Nothing to place' })).toBeVisible();
});
