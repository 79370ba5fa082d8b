import { expect, test, vi } from 'vitest';

import { FakeKeyValueStore } from '../../../../dev/fakes/FakeKeyValueStore';
import { throwStorageError } from '../../../test-utils/createTestApp';
import { createDeviceState, openAccountState } from '../storedState';

function openCounter(keyValueStore, userId = 'first') {
  return openAccountState({ adapters: { keyValueStore }, userId }, 'lastFindNumber');
}

test('publishes nothing when the write fails', async () => {
  const keyValueStore = new FakeKeyValueStore();
  const counter = await openCounter(keyValueStore);
  keyValueStore.beforeWrite = throwStorageError;

  await expect(counter.writeState(7)).rejects.toThrow('No space left');

  expect(counter.store.getState()).toBe(0);
});

test('applies concurrent updates in order', async () => {
  const counter = await openCounter(new FakeKeyValueStore());

  const updates = [1, 2, 3].map(() => counter.updateState((count) => count + 1));

  expect(await Promise.all(updates)).toEqual([1, 2, 3]);
});

test('writes nothing for an update that returns its argument', async () => {
  const keyValueStore = new FakeKeyValueStore();
  keyValueStore.beforeWrite = vi.fn();

  await (await openCounter(keyValueStore)).updateState((count) => count);

  expect(keyValueStore.beforeWrite).not.toHaveBeenCalled();
});

test('keeps the values of two accounts apart', async () => {
  const keyValueStore = new FakeKeyValueStore();
  await (await openCounter(keyValueStore, 'first')).writeState(7);

  const counters = [await openCounter(keyValueStore), await openCounter(keyValueStore, 'second')];

  expect(counters.map(({ store }) => store.getState())).toEqual([7, 0]);
});

test('loads the default for a value that fails its schema', async () => {
  const keyValueStore = new FakeKeyValueStore();
  await keyValueStore.setItem('watch/quarantine', '{');

  expect(await createDeviceState(keyValueStore, 'watch/quarantine').loadState()).toEqual([]);
});

test('removes the key of a null state', async () => {
  const keyValueStore = new FakeKeyValueStore();
  const contact = createDeviceState(keyValueStore, 'watch/lastContactAtMs');
  await contact.writeState(1000);

  await contact.writeState(null);

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});
