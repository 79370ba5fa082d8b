import { expect, test, vi } from 'vitest';

import { restartFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import { createFormat1Adapters } from '../../../../../dev/fixtures/createFormat1Adapters';
import fixture from '../../../../../dev/fixtures/format1/phone.json';
import { createTestApp, throwStorageError } from '../../../../test-utils/createTestApp';
import { walkNorth } from '../../../../test-utils/walking';
import { failEachWrite, WRITE_FAULTS } from '../../../__tests__/writeFaults';
import { createServices } from '../../../createServices';
import { createMigratedStore } from '../createMigratedStore';

const USER_ID = JSON.parse(fixture.values.currentUser).id;

function openStore(adapters) {
  return createMigratedStore(adapters, { logError: vi.fn() });
}

async function migrateValues(adapters) {
  await openStore(adapters).getAllKeys();
  return Object.fromEntries(adapters.keyValueStore.valuesByKey);
}

test.each(WRITE_FAULTS)('reaches the same values after $name at each write', async (faultType) => {
  const expectedValues = await migrateValues(await createFormat1Adapters());

  await failEachWrite(faultType, async (fault) => {
    const adapters = await createFormat1Adapters();
    const store = openStore(adapters);
    await fault.injectInto(adapters, (runUserAction) => runUserAction(store.getAllKeys));

    expect(await migrateValues(adapters)).toEqual(expectedValues);
  });
});

test('completes a migration that was killed between two batches', async () => {
  const [killedPhone, otherPhone] = [await createFormat1Adapters(), await createFormat1Adapters()];
  for (const { legacyStore } of [killedPhone, otherPhone]) {
    for (let index = 0; index < 870; index += 1)
      legacyStore.valuesByKey.set(`padding/${index}`, '0');
  }
  const { keyValueStore } = killedPhone;
  keyValueStore.beforeWrite = () => keyValueStore.valuesByKey.size > 0 && throwStorageError();
  await expect(migrateValues(killedPhone)).rejects.toThrow('No space left');
  expect(keyValueStore.valuesByKey.size).toBe(900);
  keyValueStore.beforeWrite = () => undefined;

  expect(await migrateValues(killedPhone)).toEqual(await migrateValues(otherPhone));
});

test('erases an old store that survived the migration, without reading it again', async () => {
  const adapters = await createFormat1Adapters();
  vi.spyOn(adapters.legacyStore, 'eraseStore').mockRejectedValueOnce(new Error('Killed'));
  await openStore(adapters).setItem('isOnboardingCompleted', 'false');

  const values = await migrateValues(adapters);

  expect(values.isOnboardingCompleted).toBe('false');
  expect(await adapters.legacyStore.readEntries()).toEqual([]);
});

test('leaves no value of an account whose erasure was pending', async () => {
  const adapters = await createFormat1Adapters();
  const { keyValueStore, legacyStore } = adapters;
  legacyStore.valuesByKey.delete('currentUser');
  legacyStore.valuesByKey.set('userIdToErase', JSON.stringify(USER_ID));

  await createServices(adapters).sessionService.loadAccount();

  const keys = [...keyValueStore.valuesByKey.keys(), ...legacyStore.valuesByKey.keys()];
  expect(keys.filter((key) => key.includes(USER_ID))).toEqual([]);
});

test.each(['records/find/1', 'findDrafts/1', 'unassignedWatchItems/1', 'mapSettings'])(
  'copies an unreadable %s as it is',
  async (accountKey) => {
    const adapters = await createFormat1Adapters();
    const key = `users/${USER_ID}/${accountKey}`;
    adapters.legacyStore.valuesByKey.set(key, '{"title":"Gro');

    expect((await migrateValues(adapters))[key]).toBe('{"title":"Gro');
  },
);

test('records the fixes of a first launch that has no screen', async () => {
  const adapters = await createFormat1Adapters();
  adapters.locationProvider.isBackgroundTaskRegistered = true;
  createServices(adapters);

  await walkNorth({ adapters }, { northM: 30, distanceM: 60 });

  const { account } = await createTestApp(restartFakeAdapters(adapters));
  expect(account.recordingService.store.getState().figures.distanceM).toBeGreaterThan(80);
});

test('loads the withdrawal queue, which is read before any account opens', async () => {
  const adapters = await createFormat1Adapters();
  const queue = { queuedIds: [crypto.randomUUID()] };
  adapters.legacyStore.valuesByKey.set('withdrawalQueue', JSON.stringify(queue));

  const { withdrawalQueue } = createServices(adapters);

  await expect.poll(withdrawalQueue.store.getState).toEqual(queue);
});
