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
