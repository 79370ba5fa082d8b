import { pressButton } from './support/findSteps';
import { expect, test } from './support/fixtures';
import { getHunts, recordFinishedHunt } from './support/huntRecords';
import { endHunt, readFigure, startHunt } from './support/liveHunt';
import { dragHandle, recordForgottenHunt } from './support/trimSteps';

test('trim: a forgotten hunt tells the landowner of a seven-minute visit', async ({
  preview,
  phone,
}) => {
  await preview.startAs('new', { route: '/more' });
  await preview.openRoute(`/hunt/${await recordForgottenHunt(preview)}/summary`);
  await phone.getByRole('button', { name: /You left the field at 09:48/ }).click();
  await phone.getByText('The last 2h 09m will be erased. Your finds stay.').waitFor();

  await pressButton(phone, 'Trim hunt');
  await pressButton(phone, 'Trim');

  await pressButton(phone, 'Share with landowner');
  await phone.getByRole('textbox', { name: 'Email or mobile' }).fill('hill-farm@example.com');
  await pressButton(phone, 'Preview message');
  await expect(phone.getByRole('dialog').getByText(/\b7 min\b/)).toBeVisible();
});

test('trim: dragging the start handle erases the first part', async ({ page, preview, phone }) => {
  await preview.startAs('new', { route: '/more' });
  await preview.openRoute(`/hunt/${await recordFinishedHunt(preview, [{ walkM: 300 }])}`);
  await pressButton(phone, 'Hunt options');
  await pressButton(phone, 'Trim hunt');

  await dragHandle(page, phone.getByRole('slider', { name: 'Start time' }), 170);
  await pressButton(phone, 'Trim hunt');
  await pressButton(phone, 'Trim');

  await expect(phone.getByText(/09:46 – 09:51/)).toBeVisible();
});

test('trim: a find logged at home stays, without its pin', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/more' });
  await preview.openRoute(`/hunt/${await recordForgottenHunt(preview, [3, 60])}`);
  await pressButton(phone, 'Hunt options');
  await pressButton(phone, 'Trim hunt');
  await phone.getByRole('heading', { name: 'You left the field at 09:48' }).waitFor();

  await pressButton(phone, 'Trim hunt');
  await pressButton(phone, 'Trim and erase pin');

  await expect(phone.getByRole('button', { name: /^Coin \d/ })).toHaveText([
    /09:44/,
    /10:41 · No position/,
  ]);
});

test('resumes a hunt from its summary', async ({ preview, phone }) => {
  await preview.startAs('new');
  await startHunt(phone);
  await preview.walkMeters(25);
  await endHunt(phone);

  await pressButton(phone, 'Resume hunt');
  await phone.getByRole('button', { name: 'Pause hunt' }).waitFor();
  await preview.walkMeters(25);
  await endHunt(phone);

  await phone.getByText('Hunt complete').waitFor();
  expect(Math.abs((await readFigure(phone, 'Distance', 'm')) - 50)).toBeLessThanOrEqual(10);
});

test('resumes a hunt from its menu', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/history' });
  await recordFinishedHunt(preview, [{ walkM: 25 }]);
  await phone.getByRole('button', { name: /^Long Meadow/ }).click();
  await pressButton(phone, 'Hunt options');

  await pressButton(phone, 'Resume hunt');

  await expect(phone.getByRole('group', { name: 'Time: 0:00:50' })).toBeVisible();
});

test('discards an empty hunt from its summary', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/history' });
  await preview.openRoute(`/hunt/${await recordFinishedHunt(preview, [])}/summary`);

  await pressButton(phone, 'Discard hunt');
  await pressButton(phone, 'Discard');

  await expect(phone.getByText('Hunt discarded')).toBeVisible();
  expect(await getHunts(preview)).toEqual([]);
});
