import { expect, test } from 'vitest';

import { createRecordStore } from '../recordStore';

function putRecord(store, record) {
  store.applyChanges([{ id: record.id, record }]);
}

test("returns the same list for a hunt when another hunt's record changes", () => {
  const store = createRecordStore();
  putRecord(store, { id: '1', huntId: 'a' });
  const recordsBefore = store.getState().getByHuntId('a');

  putRecord(store, { id: '2', huntId: 'b' });

  expect(store.getState().getByHuntId('a')).toBe(recordsBefore);
});

test('removes a record from its previous hunt when its huntId changes', () => {
  const store = createRecordStore();
  putRecord(store, { id: '1', huntId: 'a' });

  putRecord(store, { id: '1', huntId: 'b' });

  expect(store.getState().getByHuntId('a')).toEqual([]);
});

test('omits a removed record from a list that was read before', () => {
  const store = createRecordStore();
  putRecord(store, { id: '1', huntId: null });
  store.getState().getAll();

  store.applyChanges([{ id: '1', record: null }]);

  expect(store.getState().getAll()).toEqual([]);
});

test("updates a hunt's list that was read before the change", () => {
  const store = createRecordStore([
    { id: '1', huntId: 'a' },
    { id: '2', huntId: 'a' },
  ]);
  store.getState().getByHuntId('a');

  store.applyChanges([
    { id: '1', record: { id: '1', huntId: 'b' } },
    { id: '3', record: { id: '3', huntId: 'a' } },
  ]);

  expect(
    store
      .getState()
      .getByHuntId('a')
      .map(({ id }) => id),
  ).toEqual(['2', '3']);
});

test('keeps the initial records through a change that precedes every query', () => {
  const store = createRecordStore([{ id: '1' }]);

  putRecord(store, { id: '2' });

  expect(store.getState().getAll()).toEqual([{ id: '1' }, { id: '2' }]);
});
