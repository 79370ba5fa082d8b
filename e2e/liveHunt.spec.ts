import { expect, test } from './support/fixtures';
import { getHunts } from './support/huntRecords';
import { endHunt, pressFlag, readFigure, startHunt } from './support/liveHunt';

test.beforeEach(async ({ preview, phone }) => {
  // A watch with GPS would keep recording while the phone cannot.
  await preview.startAs('new', { watchGps: 'noSignal' });
  await startHunt(phone);
});

test('acceptance 2: the summary of a 50 m walk shows about 50 m and an area', async ({
  preview,
  phone,
}) => {
  await preview.walkMeters(50);

  await endHunt(phone);

  await expect(phone.getByText('Hunt complete')).toBeVisible();
  expect(Math.abs((await readFigure(phone, 'Distance', 'm')) - 50)).toBeLessThanOrEqual(10);
  expect(await readFigure(phone, 'Covered', 'm²')).toBeGreaterThan(0);
});

test('counts neither time nor distance during a pause', async ({ preview, phone }) => {
  await preview.walkMeters(25);
  await phone.getByRole('button', { name: 'Pause hunt' }).click();
  await phone.getByText('Hunt paused').waitFor();
  await preview.walkMeters(100);

  await phone.getByRole('button', { name: 'Resume hunt' }).click();
  await phone.getByRole('button', { name: 'Pause hunt' }).waitFor();
  await preview.walkMeters(25);

  await expect(phone.getByRole('group', { name: 'Time: 0:01:40' })).toBeVisible();
  expect(await readFigure(phone, 'Distance', 'm')).toBeCloseTo(50, -1);
});

test('opens the sheet of a flag from its marker', async ({ phone }) => {
  await pressFlag(phone);
  await phone.getByRole('button', { name: 'Flag marker' }).waitFor();

  await phone.getByTestId('map').click();

  await expect(phone.getByRole('heading', { name: 'Flag' })).toBeVisible();
});

test('removes a flag on Undo', async ({ phone }) => {
  const marker = phone.getByRole('button', { name: 'Flag marker' });
  await pressFlag(phone);
  await marker.waitFor();

  await phone.getByRole('button', { name: 'Undo' }).click();

  await expect(marker).toBeHidden();
});

test('warns when fixes stop', async ({ preview, phone }) => {
  await preview.walkMeters(10);

  await preview.setGpsSignal('off');
  await preview.advanceClock(30_000);

  await expect(phone.getByRole('alert')).toContainText('Your trail isn’t recording');
});

test('warns when the track cannot be written', async ({ preview, phone }) => {
  await preview.setIsStorageFull(true);

  await preview.walkMeters(10);

  await expect(phone.getByRole('alert')).toContainText('Your trail isn’t being saved');
});

test('warns when location is switched off during a hunt', async ({ preview, phone }) => {
  await preview.setLocationAccess('switchedOff');

  await expect(phone.getByText('Location is switched off')).toBeVisible();
});

test.describe('after the app was killed', () => {
  test.beforeEach(async ({ preview, phone }) => {
    await preview.walkMeters(30);
    await preview.killApp();
    await preview.walkMeters(200);
    await preview.relaunchApp();
    await phone.getByText('Your hunt was interrupted').waitFor();
  });

  test('resumes the hunt without counting the gap', async ({ preview, phone }) => {
    await phone.getByRole('button', { name: 'Resume hunt' }).click();
    await phone.getByRole('button', { name: 'Pause hunt' }).waitFor();
    await preview.walkMeters(20);

    expect(await readFigure(phone, 'Distance', 'm')).toBeCloseTo(50, -1);
  });

  test('finishes the hunt at its last fix', async ({ preview, phone }) => {
    await endHunt(phone);

    const [hunt] = await getHunts(preview);
    expect(hunt?.endedAt).toContain('T09:41:58');
  });
});
