import { test } from '../support/fixtures';

test('more', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await captureScreen('more');

  await phone.getByRole('button', { name: 'Units' }).click();
  await captureScreen('more-units');

  const account = await preview.getAccount();
  await account.evaluate(({ adapters, userId }) =>
    adapters.keyValueStore.setItem(`users/${userId}/records/find/truncated`, '{'),
  );
  await preview.relaunchApp('/more');
  await phone.getByText('couldn’t be opened').waitFor();
  await captureScreen('more-unreadable-records');
});
