import { test } from '../support/fixtures';
import { subscribeToPro } from '../support/paywallSteps';

test('paywall outcomes', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/paywall' });
  await phone.getByRole('radio', { name: 'Yearly' }).waitFor();
  await captureScreen('paywall');

  await subscribeToPro(preview, phone, 'Cancel');
  await captureScreen('paywall-cancelled');
  await subscribeToPro(preview, phone, 'Decline the card');
  await captureScreen('paywall-failed');
  await subscribeToPro(preview, phone, 'Ask to buy');
  await captureScreen('paywall-pending');

  await phone.getByRole('button', { name: 'Restore purchase' }).click();
  await phone.getByText('Nothing to restore').waitFor();
  await phone.getByRole('button', { name: 'Terms of use' }).scrollIntoViewIfNeeded();
  await captureScreen('paywall-nothing-to-restore');
});

test('paywall states', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/paywall', isAirplaneMode: true });
  await phone.getByText('Couldn’t load prices').waitFor();
  await captureScreen('paywall-unreachable');

  await preview.setIsAirplaneMode(false);
  await page.route('**/billing/purchases', (route) => route.abort());
  await subscribeToPro(preview, phone);
  await phone.getByText('Confirming your purchase').waitFor();
  await captureScreen('paywall-unconfirmed');

  await page.unrouteAll();
  await phone.getByRole('button', { name: 'Try again' }).click();
  await phone.getByText('Renews on').waitFor();
  await captureScreen('paywall-active');

  await preview.setIsAirplaneMode(true);
  await preview.setIsInForeground(true);
  await phone.getByText('Couldn’t check your plan').waitFor();
  await captureScreen('paywall-active-offline');

  await preview.setIsAirplaneMode(false);
  await phone.getByText('Couldn’t check your plan').waitFor({ state: 'hidden' });
  await preview.setProState('lapsed');
  await phone.getByText('Pro ended on').waitFor();
  await captureScreen('paywall-lapsed');

  const account = await preview.getAccount();
  await account.evaluate(({ billingService }) =>
    billingService.store.setState({ plans: 'loading' }),
  );
  await captureScreen('paywall-loading');
});

test('paywall refusals', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/paywall' });
  await phone.getByRole('radio', { name: 'Yearly' }).waitFor();
  await preview.setIsAirplaneMode(true);
  await phone.getByRole('button', { name: 'Subscribe for' }).click();
  await phone.getByText('Couldn’t subscribe').waitFor();
  await captureScreen('paywall-unavailable');

  await phone.getByRole('button', { name: 'Restore purchase' }).click();
  await phone.getByText('Couldn’t restore right now').waitFor();
  await captureScreen('paywall-restore-failed');

  await preview.setIsAirplaneMode(false);
  await page.route('**/billing/purchases', (route) =>
    route.fulfill({ status: 409, json: { error: { code: 'purchase_in_use', message: '' } } }),
  );
  await subscribeToPro(preview, phone);
  await phone.getByText('Pro is on another account').waitFor();
  await captureScreen('paywall-other-account');
});
