import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../../test-utils/createTestApp';
import { pressButton } from '../../../../test-utils/pressButton';
import { renderApp } from '../../../../test-utils/renderApp';

async function renderDeletedAccount(restorableUntil) {
  const app = await createTestApp();
  await app.services.onboardingService.completeOnboarding();
  await app.services.sessionService.expireSession(restorableUntil);
  await renderApp(app, '/sign-in');
  return app;
}

test.each([
  ['2027-02-01T09:00:00.000Z', /You can restore it until .* on 1 Feb 2027/],
  ['2027-01-01T09:00:00.000Z', /The time to restore it has passed/],
])('reports a deletion with the deadline %s', async (restorableUntil, expectedMessage) => {
  await renderDeletedAccount(restorableUntil);

  expect(screen.getByRole('heading', { name: 'Account deleted' })).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('erases the phone’s copy after confirmation', async () => {
  const { adapters, account } = await renderDeletedAccount('2027-02-01T09:00:00.000Z');
  await account.mapSettingsService.updateSettings({ isGridVisible: true });

  await pressButton('Erase the copy');
  await pressButton('Erase it');

  expect((await adapters.keyValueStore.getAllKeys()).join()).not.toContain(account.userId);
});
