import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test-utils/createTestApp';
import { pressButton } from '../../../test-utils/pressButton';
import { renderApp } from '../../../test-utils/renderApp';
import { setProState } from '../../../test-utils/setProState';

test('names the price and the period of the selected plan on the button', async () => {
  await renderApp(await createTestApp(), '/paywall');

  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));

  expect(screen.getByRole('button', { name: 'Subscribe for £3.99 a month' })).toBeEnabled();
});

test('loads the prices on a retry after the store was unreachable', async () => {
  const app = await createTestApp();
  app.adapters.connectivity.hasNetwork = false;
  await renderApp(app, '/paywall');
  app.adapters.connectivity.hasNetwork = true;

  await pressButton('Try again');

  expect(screen.getByText('£29.99')).toBeOnTheScreen();
});

test('starts no purchase while the server is unreachable', async () => {
  await renderApp(await createTestApp(), '/paywall');

  await pressButton(/Subscribe for/);

  expect(screen.getByText('Couldn’t subscribe')).toBeOnTheScreen();
});

test('says that there is nothing to restore', async () => {
  await renderApp(await createTestApp(), '/paywall');

  await pressButton('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('tells a lapsed user when Pro ended', async () => {
  const app = await createTestApp();
  await setProState(app, 'lapsed');

  await renderApp(app, '/paywall');

  expect(screen.getByText(/Pro ended on 30 Dec 2026/)).toBeOnTheScreen();
});

test('opens the store’s settings for a subscriber', async () => {
  const app = await createTestApp();
  app.adapters.billing.openSubscriptionSettings = jest.fn(async () => undefined);
  await setProState(app, 'active');
  await renderApp(app, '/paywall');

  await pressButton('Manage subscription');

  expect(app.adapters.billing.openSubscriptionSettings).toHaveBeenCalledTimes(1);
});
