import { createFormat1Adapters } from '@furrow/dev/fixtures/createFormat1Adapters';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createMigratedStore } from '../../../../services/storage/migrations/createMigratedStore';
import { legacyValuesByKey, namedValuesByKey } from '../../../../test-utils/fakeAsyncStorageModule';
import { asyncKeyValueStore } from '../asyncKeyValueStore';
import { asyncLegacyStore } from '../asyncLegacyStore';

function migrateStorage(adapters) {
  return createMigratedStore(adapters, { logError: jest.fn() }).getAllKeys();
}

afterEach(() => jest.restoreAllMocks());

test('reads more entries than one statement can bind', async () => {
  for (let index = 0; index < 2000; index += 1) legacyValuesByKey.set(`find/${index}`, '{}');

  expect(await asyncLegacyStore.readEntries()).toEqual([...legacyValuesByKey]);
});

test('migrates a format 1 phone to the same values as the fake stores', async () => {
  const adapters = await createFormat1Adapters();
  for (const [key, value] of adapters.legacyStore.valuesByKey) legacyValuesByKey.set(key, value);
  await migrateStorage(adapters);

  await migrateStorage({
    ...adapters,
    keyValueStore: asyncKeyValueStore,
    legacyStore: asyncLegacyStore,
  });

  expect(namedValuesByKey).toEqual(adapters.keyValueStore.valuesByKey);
});

test('clears the store on iOS', async () => {
  legacyValuesByKey.set('deviceId', '1');

  await asyncLegacyStore.eraseStore();

  expect(legacyValuesByKey.size).toBe(0);
});

test('deletes the files of both old databases on Android, and not the named store', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const directory = new Directory(Paths.document, '..', 'databases');
  const namedStorePath = 'async-storage/databases/furrow/furrow.sqlite';
  for (const path of ['RKStorage', 'RKStorage-journal', 'AsyncStorage-wal', namedStorePath]) {
    new File(directory, path).create({ intermediates: true });
  }

  await asyncLegacyStore.eraseStore();

  expect(directory.list().map(({ name }) => name)).toEqual(['async-storage']);
});
