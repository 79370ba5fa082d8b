import { screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp } from '../../../test-utils/createTestApp';
import { pressButton } from '../../../test-utils/pressButton';
import { renderApp } from '../../../test-utils/renderApp';
import { createRecordingApp } from '../../../test-utils/walking';

test.each([
  [/Sign out/, /They stay only on this phone/],
  [/Delete account/, /They will be lost/],
])('%s warns about unsynced work', async (buttonName, expectedWarning) => {
  const testApp = await createTestApp();
  await testApp.account.findService.createFind(buildFindInput());
  await renderApp(testApp, '/account');

  await pressButton(buttonName);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('gives no warning when nothing is unsynced', async () => {
  await renderApp(await createTestApp(), '/account');

  await pressButton(/Sign out/);

  expect(screen.getByRole('heading', { name: 'Sign out?' })).toBeOnTheScreen();
  expect(screen.queryByText(/aren’t backed up/)).toBeNull();
});

test('warns that signing out ends the hunt', async () => {
  await renderApp(await createRecordingApp(), '/account');

  await pressButton(/Sign out/);

  expect(screen.getByText(/Your hunt will be ended/)).toBeOnTheScreen();
});

test('tells a Pro user that deleting does not cancel the subscription', async () => {
  const testApp = await createTestApp();
  const { sessionService } = testApp.services;
  await sessionService.updateUser({ ...sessionService.store.getState().user, isPro: true });
  await renderApp(testApp, '/account');

  await pressButton(/Delete account/);

  expect(screen.getByText(/doesn’t cancel Furrow Pro/)).toBeOnTheScreen();
});

test('says when the backup before a deletion cannot finish', async () => {
  const testApp = await createTestApp();
  await testApp.account.findService.createFind(buildFindInput());
  await renderApp(testApp, '/account');
  await pressButton(/Delete account/);

  await pressButton('Back up first');

  expect(screen.getByText(/Couldn’t finish backing up/)).toBeOnTheScreen();
});
