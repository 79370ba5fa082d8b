import { legacyValuesByKey } from '../../../../test-utils/fakeAsyncStorageModule';
import { asyncKeyValueStore } from '../asyncKeyValueStore';

const KEYS = Array.from({ length: 2000 }, (_, index) => `find/${index}`);
const ENTRIES = KEYS.map((key) => [key, `value of ${key}`]);

test('writes and reads more keys than one statement can bind, in order', async () => {
  await asyncKeyValueStore.multiSet(ENTRIES);

  expect(await asyncKeyValueStore.multiGet(KEYS)).toEqual(ENTRIES);
});

test('removes more keys than one statement can bind', async () => {
  await asyncKeyValueStore.multiSet(ENTRIES);

  await asyncKeyValueStore.multiRemove(KEYS.slice(1));

  expect(await asyncKeyValueStore.getAllKeys()).toEqual(['find/0']);
});

test('does not use the default store, which iOS rewrites whole', async () => {
  legacyValuesByKey.set('deviceId', '1');

  expect(await asyncKeyValueStore.getItem('deviceId')).toBeNull();
});
