import { expect, test } from './support/fixtures';
import { goToFlag, openFlag } from './support/flagSteps';
import { pressFlag, startHunt } from './support/liveHunt';

test.beforeEach(async ({ preview, phone }) => {
  await preview.startAs('new');
  await startHunt(phone);
  await preview.walkMeters(10);
});

test('flag: Go to leads to a flag, and a find closes it', async ({ preview, phone }) => {
  const account = await preview.getAccount();
  await pressFlag(phone);

  await goToFlag(phone, 1);
  await phone.getByText('At Flag 1').waitFor();
  await phone.getByRole('button', { name: 'Log as find' }).click();
  await phone.getByRole('radio', { name: 'Coin' }).click();
  await phone.getByRole('button', { name: 'Save find' }).click();

  await expect
    .poll(() => account.evaluate(({ stores }) => stores.flag.getState().getAll()))
    .toMatchObject([{ outcome: 'find' }]);
});

test('flag: Go to shows the distance and direction', async ({ preview, phone }) => {
  await pressFlag(phone);
  await preview.walkMeters(15);

  await goToFlag(phone, 1);

  await expect(
    phone.getByRole('group', { name: /^1\d\sm at [5-7] o’clock, to Flag 1$/ }),
  ).toBeVisible();
});

test('flag: stays open for the next visit, which continues its numbers', async ({
  preview,
  phone,
}) => {
  await pressFlag(phone);
  await phone.getByText('Spot flagged · Flag 1').waitFor();
  const account = await preview.getAccount();
  await account.evaluate(({ recordingService }) => recordingService.endHunt());
  await preview.relaunchApp();
  await startHunt(phone);
  await preview.walkMeters(15);

  await pressFlag(phone);

  await expect(phone.getByRole('button', { name: /^Flag marker [12]$/ })).toHaveCount(2);
});

test('flag: moves to the position of its pin', async ({ preview, phone }) => {
  const account = await preview.getAccount();
  await pressFlag(phone);
  await openFlag(phone, 1);

  await phone.getByRole('button', { name: 'Move flag' }).click();
  await phone
    .getByRole('dialog')
    .getByTestId('map')
    .click({ position: { x: 80, y: 260 } });
  await phone.getByRole('button', { name: 'Use this spot' }).click();

  await expect(phone.getByText('Flag 1 moved')).toBeVisible();
  expect(await account.evaluate(({ stores }) => stores.flag.getState().getAll())).toMatchObject([
    { accuracyM: null },
  ]);
});

test('trash takes one tap', async ({ preview, phone }) => {
  const account = await preview.getAccount();
  const taps = await phone.locator('body').evaluateHandle((body) => {
    const counter = { tapCount: 0 };
    body.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await phone.getByRole('button', { name: 'Trash', exact: true }).click();

  await expect(phone.getByText('Trash logged · 1 so far')).toBeVisible();
  expect(await account.evaluate(({ stores }) => stores.find.getState().getAll())).toMatchObject([
    { category: 'trash', findNumber: null },
  ]);
  expect(await taps.jsonValue()).toEqual({ tapCount: 1 });
});
