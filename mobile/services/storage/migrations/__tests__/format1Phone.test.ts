import { describe, expect, test } from 'vitest';

import { buildFakeSession } from '../../../../../dev/fakes/buildFakeSession';
import { createFormat1Adapters } from '../../../../../dev/fixtures/createFormat1Adapters';
import fixture from '../../../../../dev/fixtures/format1/phone.json';
import { createTestApp } from '../../../../test-utils/createTestApp';
import { openRecordStorage } from '../../recordStorage';
import { ACCOUNT_STATES, DEVICE_STATES } from '../../storageKeys';
import { createMigratedStore } from '../createMigratedStore';

const SECOND_USER_ID = '0465f2e6-9ac6-4615-8681-e10916abd126';

const { account, adapters } = await createTestApp(await createFormat1Adapters());

function getRecords(entity) {
  return account.stores[entity].getState().getAll();
}

function getFind(title) {
  return getRecords('find').find((find) => find.title === title);
}

function getSiteName({ siteId }) {
  return account.stores.site.getState().getById(siteId).name;
}

describe('records', () => {
  test('keep their fields, times, sync state and pending transfers', async () => {
    const store = createMigratedStore(await createFormat1Adapters(), account.errorLog);
    const storage = await openRecordStorage(store, account.userId);
    const oldRecords = Object.entries(fixture.values)
      .filter(([key]) => key.startsWith(`users/${account.userId}/records/`))
      .map(([, json]) => JSON.parse(json));

    const newRecords = oldRecords.map(({ record }) =>
      storage.getStoredRecord(record.entity, record.id),
    );

    expect(newRecords).toHaveLength(18);
    expect(newRecords).toMatchObject(oldRecords);
  });

  test('are grouped into sites by name', () => {
    expect(getRecords('hunt').map(getSiteName).sort()).toEqual([
      'Große Åker',
      'Große Åker',
      'Long Meadow',
      'Long Meadow',
      'Long Meadow',
      'Οδός Μύλου',
    ]);
  });

  test('give a site the boundary of its signed permission', () => {
    const { id, boundary } = getRecords('permission').find(
      ({ agreementType }) => agreementType === 'signed',
    );

    expect(getRecords('site')).toContainEqual(
      expect.objectContaining({ name: 'Long Meadow', permissionId: id, boundary }),
    );
  });

  test("give a find its hunt's site", () => {
    expect(getSiteName(getFind('Ring pull'))).toBe('Große Åker');
  });

  test("give a checked find the user's region", () => {
    expect([getFind('Groat').region, getFind('Ring pull').region]).toEqual(['england-wales', null]);
  });

  test("give a flag a number and its hunt's UTC offset", () => {
    expect(getRecords('flag')).toContainEqual(
      expect.objectContaining({ note: 'Second signal', flagNumber: 2, utcOffsetMinutes: 60 }),
    );
  });
});

test('turns the watch items without a hunt or a position into unsynced records', () => {
  const payloads = account.storage.getPendingRecords().map(({ record }) => record.payload);

  expect(payloads.filter(({ source }) => source === 'watch')).toMatchObject([
    { flagNumber: 1, huntId: null, lat: 52.1 },
    { findNumber: 6, huntId: null, lat: 52.1, needsCompletion: true },
    { flagNumber: 4, huntId: expect.any(String), lat: null },
  ]);
});

test('recovers the unfinished hunt with its track', () => {
  const { huntId, figures } = account.recordingService.store.getState();

  expect(huntId).toBe(getFind('Buckle').huntId);
  expect(figures.distanceM).toBeGreaterThan(20);
});

test('recovers the draft', () => {
  expect(account.findDraftService.recoverDraft()).toMatchObject({
    findNumber: 8,
    content: { fields: { title: 'Half-typed', depth: '17,' }, photoKeys: [expect.any(String)] },
  });
});

test('keeps the rating prompt under its new key', () => {
  expect(account.storeRatingService.store.getState()).toEqual({ status: 'due' });
});

test('keeps every other setting and queue readable', () => {
  const definitions = { ...DEVICE_STATES, ...ACCOUNT_STATES };
  const excludedKeys = /records|Drafts|WatchItems|WatchMessages|fake|formatVersion|reviewPrompt/;
  const keys = Object.keys(fixture.values).filter((key) => !excludedKeys.test(key));

  for (const key of keys) {
    const value = JSON.parse(fixture.values[key]);
    const { schema } = definitions[key.replace(/^users\/[^/]+\//, '')];
    expect({ [key]: schema.parse(value) }).toMatchObject({ [key]: value });
  }
  expect([...adapters.keyValueStore.valuesByKey.keys()]).toEqual(expect.arrayContaining(keys));
});

test('opens a signed-out account with its unsynced find and its deferred watch find', async () => {
  const { services } = await createTestApp(await createFormat1Adapters());
  const session = buildFakeSession();

  const { stores } = await services.sessionService.startSession({
    ...session,
    user: { ...session.user, id: SECOND_USER_ID },
  });
  await services.watchService.exchangeMessages();

  expect(stores.find.getState().getAll()).toMatchObject([
    { findNumber: 1, title: 'Thimble' },
    { findNumber: 2, source: 'watch' },
  ]);
});
