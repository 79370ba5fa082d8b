import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import {
  createTestApp,
  restartTestApp,
  throwStorageError,
} from '../../../test-utils/createTestApp';

async function createAppWithFind() {
  const app = await createTestApp();
  const find = await app.account.findService.createFind(buildFindInput());
  return { ...app, find };
}

test('loads a record after a restart', async () => {
  const app = await createAppWithFind();

  const { account } = await restartTestApp(app);

  expect(account.stores.find.getState().getAll()).toEqual([app.find]);
});

test('leaves the store unchanged when a write fails', async () => {
  const { adapters, account, find } = await createAppWithFind();
  adapters.keyValueStore.beforeWrite = throwStorageError;

  const update = account.repository.updateRecord('find', find.id, { title: 'Groat' });

  await expect(update).rejects.toThrow('No space left on device');
  expect(account.repository.getRecord('find', find.id).title).toBe('Hammered penny');
});

test('applies both of two concurrent edits', async () => {
  const { account, find } = await createAppWithFind();

  await Promise.all([
    account.repository.updateRecord('find', find.id, { title: 'Groat' }),
    account.repository.updateRecord('find', find.id, { depthCm: 18 }),
  ]);

  expect(account.repository.getRecord('find', find.id)).toMatchObject({
    title: 'Groat',
    depthCm: 18,
  });
});

test('increases updatedAt when the clock has gone back', async () => {
  const { adapters, account, find } = await createAppWithFind();
  adapters.clock.advanceBy(-3_600_000);

  const editedFind = await account.repository.updateRecord('find', find.id, { title: 'Groat' });

  expect(editedFind.updatedAt).toBe('2027-01-02T09:00:00.001Z');
});

test('keeps no content in a tombstone', async () => {
  const { account, find } = await createAppWithFind();

  await account.repository.deleteRecord('find', find.id);

  expect(account.storage.getStoredRecord('find', find.id).record.payload).toBeNull();
});

test('refuses to insert over a tombstone', async () => {
  const { account, find } = await createAppWithFind();
  await account.repository.deleteRecord('find', find.id);

  await expect(account.repository.insertRecord('find', find.id, find)).rejects.toThrow(
    'the id is in use',
  );
});

test('refuses an edit that would make the record unreadable', async () => {
  const { account, find } = await createAppWithFind();

  await expect(account.repository.updateRecord('find', find.id, { lat: NaN })).rejects.toThrow(
    'lat',
  );
});

test('loads the other records when one is unreadable', async () => {
  const app = await createAppWithFind();
  await app.adapters.keyValueStore.setItem(`users/${app.account.userId}/records/find/1`, '{"rec');

  const { account } = await restartTestApp(app);

  expect(account.stores.find.getState().getAll()).toEqual([app.find]);
  expect(account.storage.getUnreadableIds()).toEqual(['1']);
});

test('refuses storage that a later release wrote', async () => {
  const app = await createTestApp();
  await app.adapters.keyValueStore.setItem('formatVersion', '3');

  await expect(restartTestApp(app)).rejects.toThrow('formatVersion is 3, expected at most 2');
});
