import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { createFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../../../../dev/fakes/FakeClock';
import { createFormat1Adapters } from '../../../../../dev/fixtures/createFormat1Adapters';
import fixture from '../../../../../dev/fixtures/format1/phone.json';
import { startFormat1Server } from '../../../../../dev/fixtures/startFormat1Server';
import { createUserClient } from '../../../../../server/test-utils/testClient';
import { createTestApp } from '../../../../test-utils/createTestApp';
import { getStatus, readMedia, syncPhones } from '../../../../test-utils/syncedApps';
import { createServices } from '../../../createServices';

const EMAIL = 'first@example.com';

async function connectUpdatedPhone(server) {
  const adapters = await createFormat1Adapters();
  adapters.apiClient.serverUrl = server.url;
  const phone = await createTestApp(adapters);
  await syncPhones(phone);
  return phone;
}

async function connectNewPhone(server) {
  const adapters = createFakeAdapters(server.dependencies.clock.getNowMs());
  adapters.apiClient.serverUrl = server.url;
  const session = await server.createSession(EMAIL);
  const phone = {
    adapters,
    account: await createServices(adapters).sessionService.startSession(session),
  };
  await syncPhones(phone);
  return phone;
}

function getPayloads({ account }) {
  return Object.fromEntries(
    account.storage.getStoredRecords().map(({ record }) => [record.id, record.payload]),
  );
}

function findRecord({ account }, entity, isMatch) {
  return account.stores[entity].getState().getAll().find(isMatch);
}

describe('a migrated server', async () => {
  const server = await startFormat1Server();
  afterAll(() => server.stop());
  const serverRecords = await (await createUserClient(server, EMAIL)).getStoredRecords();

  test('delivers its generated sites by pull', () => {
    const sites = serverRecords.filter(({ entity }) => entity === 'site');

    expect(sites.map(({ payload }) => payload.name).sort()).toEqual(['Große Åker', 'Long Meadow']);
  });

  test('agrees with an offline phone on the sites and on every record without unsynced edits', async () => {
    const { storage } = (await createTestApp(await createFormat1Adapters())).account;

    const pairs = serverRecords
      .map((remote) => ({ remote, ...storage.getStoredRecord(remote.entity, remote.id) }))
      .filter(({ remote, isDirty }) => remote.entity === 'site' || !isDirty)
      // The hunt of this find was named offline, so only the phone can derive its `siteId`.
      .filter(({ remote }) => remote.payload?.title !== 'Button');

    expect(pairs).toHaveLength(14);
    expect(pairs.map(({ record }) => [record.updatedAt, record.payload])).toEqual(
      pairs.map(({ remote }) => [remote.updatedAt, remote.payload]),
    );
  });
});

describe('the first sync of a migrated phone', async () => {
  const server = await startFormat1Server();
  afterAll(() => server.stop());
  const updatedPhone = await connectUpdatedPhone(server);
  const newPhone = await connectNewPhone(server);

  test('ends with nothing left to send', () => {
    expect(getStatus(updatedPhone)).toBe('synced');
  });

  test('changes none of its records', async () => {
    const offlinePhone = await createTestApp(await createFormat1Adapters());

    expect(getPayloads(updatedPhone)).toEqual(getPayloads(offlinePhone));
  });

  test('passes every record on to a new phone', () => {
    expect(getPayloads(newPhone)).toEqual(getPayloads(updatedPhone));
  });

  test('uploads the photo that replaced another offline', async () => {
    const { photoKeys } = findRecord(newPhone, 'find', ({ title }) => title === 'Edward I penny');

    expect(await Promise.all(photoKeys.map((key) => readMedia(newPhone, key)))).toEqual([
      expect.stringContaining('obverse'),
      expect.stringContaining('cleaned'),
    ]);
  });
});

test('a phone that migrates late overwrites no field of format 2', async () => {
  // The new phone edits the penny before the late phone's offline edit of it, at 15:31.
  const clock = new FakeClock(Date.parse('2027-01-02T15:15:00.000Z'));
  const server = await startFormat1Server(clock);
  onTestFinished(() => server.stop());
  const newPhone = await connectNewPhone(server);
  const find = findRecord(newPhone, 'find', ({ title }) => title === 'Penny');
  await newPhone.account.repository.updateRecord('site', find.siteId, { name: 'Top Field' });
  await newPhone.account.repository.updateRecord('find', find.id, {
    material: 'silver',
    siteId: null,
  });
  await syncPhones(newPhone);
  clock.advanceBy(fixture.nowMs - clock.getNowMs());

  const latePhone = await connectUpdatedPhone(server);

  expect(getPayloads(latePhone)).toMatchObject({
    [find.siteId]: { name: 'Top Field' },
    [find.id]: { title: 'Edward I penny', material: 'silver', siteId: null },
  });
});
