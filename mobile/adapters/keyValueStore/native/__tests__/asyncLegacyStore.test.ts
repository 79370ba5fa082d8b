import legacyStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { asyncLegacyStore } from '../asyncLegacyStore';

const mockPaths = new Set();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('expo-file-system', () => ({
  Paths: { document: { parentDirectory: 'app' } },
  File: jest.fn((...segments) => {
    const path = segments.join('/');
    return { exists: mockPaths.has(path), delete: () => mockPaths.delete(path) };
  }),
}));

afterEach(() => jest.restoreAllMocks());

test('reads every entry of a large store', async () => {
  const entries = Array.from({ length: 2000 }, (_, index) => [`find/${index}`, String(index)]);
  await legacyStorage.setMany(Object.fromEntries(entries));

  expect(await asyncLegacyStore.readEntries()).toEqual(entries);
});

test('clears the store on iOS', async () => {
  await legacyStorage.setItem('deviceId', '1');

  await asyncLegacyStore.eraseStore();

  expect(await legacyStorage.getAllKeys()).toEqual([]);
});

test('deletes the files of both old databases on Android, and no other file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  for (const name of ['RKStorage', 'RKStorage-journal', 'AsyncStorage-wal', 'async-storage']) {
    mockPaths.add(`app/databases/${name}`);
  }

  await asyncLegacyStore.eraseStore();

  expect([...mockPaths]).toEqual(['app/databases/async-storage']);
});
