import { expect, test } from './support/fixtures';
import { subscribeToPro } from './support/paywallSteps';

test('a locked feature opens the Paywall', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/more' });

  await phone.getByRole('button', { name: 'Export everything' }).click();

  await expect(phone.getByRole('button', { name: 'Subscribe for £29.99 a year' })).toBeVisible();
});

test('buying Pro unlocks the screen that asked for it', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/export' });
  await phone.getByRole('button', { name: 'See Furrow Pro' }).click();

  await subscribeToPro(preview, phone);
  await phone.getByRole('button', { name: 'Done' }).click();

  await expect(phone.getByText('Nothing to export yet')).toBeVisible();
});

test('Pro stays on after a restart without signal', async ({ preview, phone }) => {
  await preview.startAs('new', { route: '/paywall' });
  await subscribeToPro(preview, phone);
  await phone.getByText('Renews on').waitFor();

  await preview.setIsAirplaneMode(true);
  await preview.relaunchApp('/more');

  await expect(phone.getByRole('button', { name: /Furrow Pro.*Active/ })).toBeVisible();
});

test('a lapse locks an open Pro screen', async ({ preview, phone }) => {
  await preview.startAs('sample', { route: '/export' });
  await phone.getByRole('button', { name: 'Create export' }).waitFor();

  await preview.setProState('lapsed');

  await expect(phone.getByText('Your Pro has ended')).toBeVisible();
});
