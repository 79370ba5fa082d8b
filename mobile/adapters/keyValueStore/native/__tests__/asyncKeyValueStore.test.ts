import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncKeyValueStore } from '../asyncKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const KEYS = Array.from({ length: 450 }, (_, index) => `find/${index}`);

afterEach(() => jest.clearAllMocks());

test('reads every value of a long list of keys in order', async () => {
  const entries = KEYS.map((key) => [key, `value of ${key}`]);
  await asyncKeyValueStore.multiSet(entries);

  expect(await asyncKeyValueStore.multiGet(KEYS)).toEqual(entries);
});

test('passes at most 200 keys to one read of AsyncStorage', async () => {
  await asyncKeyValueStore.multiGet(KEYS);

  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([200, 200, 50]);
});
