import { openNewFind, pressButton } from '../support/findSteps';
import { test } from '../support/fixtures';

test('an answer that the server lost', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/permissions' });
  const account = await preview.getAccount();
  // The server has no answer under a new id, so the push makes it a copy.
  await account.evaluate(async ({ repository, stores }) => {
    for (const { id, ...permission } of stores.permission.getState().getAll()) {
      if (!permission.answer) continue;
      await repository.deleteRecord('permission', id);
      await repository.insertRecord('permission', crypto.randomUUID(), permission);
    }
  });
  await phone.getByRole('button', { name: /^Long Meadow, Own copy/ }).waitFor();
  await preview.relaunchApp('/permissions');
  await captureScreen('permissions-own-copy');
  await pressButton(phone, /^Long Meadow/);
  await captureScreen('permission-own-copy');
  await pressButton(phone, 'Share a copy as a PDF');
  await captureScreen('pdf-permission-own-copy');
});

test('a photo that was never backed up', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new');
  await openNewFind(preview, { photoKeys: [`photo-${crypto.randomUUID()}.jpg`] });
  await phone.getByText('It isn’t in your backup.').waitFor();
  await captureScreen('sync-photo-not-backed-up');
  await pressButton(phone, 'Remove this photo');
  await captureScreen('sync-photo-remove');
});

test('a screen that throws during render', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/history' });
  const account = await preview.getAccount();
  await account.evaluate(({ storageStatus }) => {
    storageStatus.getUnreadableIds = () => {
      throw new Error('Simulated failure of getUnreadableIds');
    };
  });
  await phone.getByRole('tab', { name: 'More' }).click();
  await phone.getByText('Something went wrong').waitFor();
  await captureScreen('crash');
});
