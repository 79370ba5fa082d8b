import { expect, test } from 'vitest';

import { FakeKeyValueStore } from '../../../../dev/fakes/FakeKeyValueStore';
import { buildFindRecord } from '../../../../dev/server/buildSyncRecords';
import { throwStorageError } from '../../../test-utils/createTestApp';
import { openRecordStorage } from '../recordStorage';
import { parseValidatedRecord, serializeValidatedRecord } from '../validatedRecordJson';

const STORED_FIND = { record: buildFindRecord(), isDirty: false };
const FIND_KEY = `users/user/records/find/${STORED_FIND.record.id}`;

test('reads back what it wrote', () => {
  expect(parseValidatedRecord(serializeValidatedRecord(STORED_FIND))).toMatchObject(STORED_FIND);
});

test.each([
  ['another signature', JSON.stringify({ ...STORED_FIND, schemaSignature: 1 })],
  ['unknown fields', serializeValidatedRecord({ ...STORED_FIND, unknownFields: { mint: 'York' } })],
  ['a missing field', serializeValidatedRecord(STORED_FIND).replace('"quantity":1,', '')],
  ['a damaged entity', serializeValidatedRecord(STORED_FIND).replace('"find"', '"fxnd"')],
  ['no payload', serializeValidatedRecord(STORED_FIND).replace('"payload"', '"pxyload"')],
  ['truncated text', serializeValidatedRecord(STORED_FIND).slice(0, -1)],
])('does not trust a value with %s', (_name, json) => {
  expect(parseValidatedRecord(json)).toBeNull();
});

test.each([{ photoKeys: 'x' }, { category: 7 }, { lat: 'not a number' }])(
  'a launch counts a signed value that was damaged to %j as unreadable',
  async (damagedFields) => {
    const keyValueStore = new FakeKeyValueStore();
    const value = JSON.parse(serializeValidatedRecord(STORED_FIND));
    Object.assign(value.record.payload, damagedFields);
    await keyValueStore.setItem(FIND_KEY, JSON.stringify(value));

    const storage = await openRecordStorage(keyValueStore, 'user');

    expect(storage.getUnreadableIds()).toEqual([STORED_FIND.record.id]);
  },
);

test('a launch adds the signature to a value that it has validated', async () => {
  const keyValueStore = new FakeKeyValueStore();
  await keyValueStore.setItem(FIND_KEY, JSON.stringify(STORED_FIND));

  await openRecordStorage(keyValueStore, 'user');

  expect(parseValidatedRecord(await keyValueStore.getItem(FIND_KEY))).toMatchObject(STORED_FIND);
});

test('a launch succeeds when it cannot write the signature', async () => {
  const keyValueStore = new FakeKeyValueStore();
  await keyValueStore.setItem(FIND_KEY, JSON.stringify(STORED_FIND));
  keyValueStore.beforeWrite = throwStorageError;

  expect((await openRecordStorage(keyValueStore, 'user')).getStoredRecords()).toHaveLength(1);
});
