import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { asyncKeyValueStore } from '../asyncKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const KEYS = Array.from({ length: 2000 }, (_, index) => `find/${index}`);
const ENTRIES = KEYS.map((key) => [key, `value of ${key}`]);
const storage = createAsyncStorage('furrow');

afterEach(() => jest.restoreAllMocks());

test('reads every value of a long list of keys in order', async () => {
  await asyncKeyValueStore.multiSet(ENTRIES);

  expect(await asyncKeyValueStore.multiGet(KEYS)).toEqual(ENTRIES);
});

test.each([
  ['multiGet', 'getMany', KEYS],
  ['multiSet', 'setMany', ENTRIES],
  ['multiRemove', 'removeMany', KEYS],
])('%s passes at most 900 keys to one call of %s', async (method, nativeMethod, input) => {
  const spy = jest.spyOn(storage, nativeMethod);

  await asyncKeyValueStore[method](input);

  expect(spy.mock.calls.map(([batch]) => Object.keys(batch).length)).toEqual([900, 900, 200]);
});
