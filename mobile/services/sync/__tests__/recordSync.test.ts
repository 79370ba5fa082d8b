import { expect, test } from 'vitest';

import { buildFindRecord } from '../../../../dev/server/buildSyncRecords';
import { throwStorageError } from '../../../test-utils/createTestApp';
import { getFinds } from '../../../test-utils/findDrafts';
import {
  captureRequests,
  disconnectPhone,
  dropConnections,
  getStatus,
  logFind,
  reconnectPhone,
  restartPhone,
  setUpSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';
import { getUnsyncedCount } from '../syncState';

const { signInPhone } = await setUpSyncServer();

async function createOfflinePhonesWithFind() {
  const first = await signInPhone();
  const find = await logFind(first);
  const second = await signInPhone(first.email);
  await disconnectPhone(first);
  await disconnectPhone(second);
  second.adapters.clock.advanceBy(60_000);
  return { earlierPhone: first, laterPhone: second, find };
}

test('pushes a find as soon as it is logged', async () => {
  const phone = await signInPhone();

  const find = await logFind(phone);

  expect(getStatus(phone)).toBe('synced');
  expect(getFinds(await signInPhone(phone.email))).toEqual([find]);
});

test('keeps a find logged offline as unsynced across a restart', async () => {
  const phone = await signInPhone();
  await disconnectPhone(phone);
  await logFind(phone);

  const restartedPhone = await restartPhone(phone);

  expect(getStatus(restartedPhone)).toBe('offline');
  expect(getUnsyncedCount(restartedPhone.account.syncService.store.getState())).toBe(1);
});

test('pushes an edit that was made during a push', async () => {
  const phone = await signInPhone();
  const id = crypto.randomUUID();
  phone.adapters.apiClient.afterResponse = () => {
    phone.adapters.apiClient.afterResponse = () => undefined;
    return phone.account.findService.updateFind(id, { title: 'Groat' });
  };

  await logFind(phone, { id });

  expect(getFinds(await signInPhone(phone.email))).toMatchObject([{ title: 'Groat' }]);
});

test('repeats a push whose response was lost', async () => {
  const phone = await signInPhone();
  phone.adapters.apiClient.afterResponse = dropConnections('/sync/push');
  await logFind(phone);

  const restartedPhone = await restartPhone(phone);

  expect(getStatus(restartedPhone)).toBe('synced');
});

test('adopts the later edit when its own is superseded', async () => {
  const { earlierPhone, laterPhone, find } = await createOfflinePhonesWithFind();
  await earlierPhone.account.findService.updateFind(find.id, { title: 'Earlier' });
  await laterPhone.account.findService.updateFind(find.id, { title: 'Later' });

  await reconnectPhone(laterPhone);
  await reconnectPhone(earlierPhone);

  expect(getFinds(earlierPhone)).toMatchObject([{ title: 'Later' }]);
});

test.each(['deletion', 'edit'])(
  'lets a deletion beat a later edit when the %s syncs first',
  async (firstChange) => {
    const { earlierPhone, laterPhone, find } = await createOfflinePhonesWithFind();
    await earlierPhone.account.findService.deleteFind(find.id);
    await laterPhone.account.findService.updateFind(find.id, { title: 'Groat' });
    const phones =
      firstChange === 'deletion' ? [earlierPhone, laterPhone] : [laterPhone, earlierPhone];

    for (const phone of phones) await reconnectPhone(phone);
    await syncPhones(...phones);

    expect(phones.map(getFinds)).toEqual([[], []]);
  },
);

test('syncs the other records when one is refused', async () => {
  const phone = await signInPhone();
  await logFind(phone, { notes: 'NUL \0' });

  const validFind = await logFind(phone);

  expect(getFinds(await signInPhone(phone.email))).toEqual([validFind]);
});

test('keeps a refused record with the reason', async () => {
  const phone = await signInPhone();

  const { id } = await logFind(phone, { notes: 'NUL \0' });

  expect(getStatus(phone)).toBe('failed');
  expect(phone.account.storage.getPendingRecords()).toMatchObject([
    { record: { id }, rejection: { code: 'invalid_text', field: 'payload.notes' } },
  ]);
});

test('syncs a refused record once it is corrected', async () => {
  const phone = await signInPhone();
  const { id } = await logFind(phone, { notes: 'NUL \0' });

  await phone.account.findService.updateFind(id, { notes: '' });
  await waitUntilIdle(phone);

  expect(getStatus(phone)).toBe('synced');
});

test('does not reissue the number of a find that another phone deleted', async () => {
  const phone = await signInPhone();
  const { id } = await logFind(phone, { findNumber: 214 });
  await phone.account.findService.deleteFind(id);
  await waitUntilIdle(phone);

  const { account } = await signInPhone(phone.email);

  expect(await account.findNumberCounter.reserveFindNumber()).toBe(215);
});

test('pulls a page again when storing its records failed', async () => {
  const first = await signInPhone();
  const second = await signInPhone(first.email);
  const find = await logFind(first);
  second.adapters.keyValueStore.beforeWrite = (key) =>
    key.includes('/records/') && throwStorageError();
  await syncPhones(second);
  second.adapters.keyValueStore.beforeWrite = () => undefined;

  const restartedPhone = await restartPhone(second);

  expect(getFinds(restartedPhone)).toEqual([find]);
});

test('syncs more records than one push or pull holds', async () => {
  const phone = await signInPhone();

  await phone.account.storage.writeRecords(() =>
    Array.from({ length: 1100 }, () => ({ record: buildFindRecord(), isDirty: true })),
  );
  await waitUntilIdle(phone);

  expect(getFinds(await signInPhone(phone.email))).toHaveLength(1100);
});

test('sends only the edited record', async () => {
  const phone = await signInPhone();
  await logFind(phone);
  const { id } = await logFind(phone);
  const requests = captureRequests(phone);

  await phone.account.findService.updateFind(id, { title: 'Groat' });
  await waitUntilIdle(phone);

  expect(requests).toMatchObject([
    { path: '/sync/push', body: { records: [{ id }] } },
    { path: '/sync/pull', query: { since: expect.stringMatching(/^2\./) } },
  ]);
});
