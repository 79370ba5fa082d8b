import { describe, expect, test } from 'vitest';

import { buildFindRecord } from '../../../../dev/server/buildSyncRecords';
import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { getFinds } from '../../../test-utils/findDrafts';
import {
  captureRequests,
  restartPhone,
  setUpSyncServer,
  syncPhones,
  waitUntilIdle,
} from '../../../test-utils/syncedApps';

const { signInPhone } = await setUpSyncServer();

/** A phone that has pulled `records` from a server of a later release. */
async function createPhoneWithRecords(records) {
  const phone = await signInPhone();
  const { apiClient } = phone.adapters;
  const sendRequest = apiClient.sendRequest.bind(apiClient);
  apiClient.sendRequest = async (request) => ({ ...(await sendRequest(request)), records });
  await syncPhones(phone);
  return restartPhone(phone);
}

/** Launches an app on a value that an earlier release stored under `key`. */
async function launchWithValue(key, value) {
  const app = await createTestApp();
  await app.adapters.keyValueStore.setItem(
    `users/${app.account.userId}/${key}`,
    JSON.stringify(value),
  );
  return restartTestApp(app);
}

describe('data of a later release', () => {
  test('is skipped and counted when its entity is unknown', async () => {
    const find = buildFindRecord();

    const phone = await createPhoneWithRecords([{ ...buildFindRecord(), entity: 'rally' }, find]);

    expect(getFinds(phone)).toMatchObject([{ id: find.id }]);
    expect(phone.account.syncService.store.getState().newerRecordCount).toBe(1);
  });

  test('displays a fallback for an unknown enum value', async () => {
    const phone = await createPhoneWithRecords([buildFindRecord({ category: 'meteorite' })]);

    expect(getFinds(phone)).toMatchObject([{ category: 'other' }]);
  });

  test.each([
    [{ title: 'Groat' }, { title: 'Groat', category: 'meteorite', mint: 'York' }],
    [{ category: 'coin' }, { category: 'coin', mint: 'York' }],
  ])('is pushed after the edit %j as %j', async (changes, expectedPayload) => {
    const find = buildFindRecord({ category: 'meteorite', mint: 'York' });
    const phone = await createPhoneWithRecords([find]);
    const requests = captureRequests(phone);

    await phone.account.findService.updateFind(find.id, changes);
    await waitUntilIdle(phone);

    expect(requests[0].body.records).toMatchObject([{ payload: expectedPayload }]);
  });
});

describe('an updated app', () => {
  const find = buildFindRecord({ category: 'other', material: undefined });

  test('reads the record that it had skipped', async () => {
    const app = await launchWithValue(`unknownRecords/find/${find.id}`, find);

    expect(getFinds(app)).toMatchObject([{ id: find.id }]);
  });

  test('reads the field and the value that it had kept', async () => {
    const unknownFields = { material: 'silver', category: 'token' };

    const app = await launchWithValue(`records/find/${find.id}`, {
      record: find,
      unknownFields,
      isDirty: false,
    });

    expect(getFinds(app)).toMatchObject([unknownFields]);
  });

  test('reads a find that was stored without a new field', async () => {
    const app = await launchWithValue(`records/find/${find.id}`, { record: find, isDirty: true });

    expect(getFinds(app)).toMatchObject([{ material: null }]);
  });
});
