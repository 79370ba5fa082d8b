import { expect, test } from 'vitest';

import {
  buildFindRecord,
  buildHuntRecord,
  buildPreferencesRecord,
  buildTombstone,
} from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer();

const UPPERCASE_ID = 'ABCDEF00-0000-4000-8000-000000000000';

test.each([
  ['invalid_text', 'payload.notes', buildFindRecord({ notes: 'a\0b' })],
  ['invalid_text', 'payload.title', buildFindRecord({ title: 'Penny \ud83e' })],
  ['invalid_text', 'payload.simplifiedTrack', buildHuntRecord({ simplifiedTrack: ['\0'] })],
  ['invalid_date', 'payload.createdAt', buildFindRecord({ createdAt: '0000-01-01T00:00:00Z' })],
  ['invalid_date', 'updatedAt', { ...buildFindRecord(), updatedAt: '9999-12-31T23:59:59.999Z' }],
  ['limit_exceeded', 'payload.notes', buildFindRecord({ notes: 'a'.repeat(5001) })],
  [
    'limit_exceeded',
    'payload.simplifiedTrack',
    buildHuntRecord({ simplifiedTrack: ['a'.repeat(20_000), 'a'] }),
  ],
  ['invalid_record', 'payload.category', buildFindRecord({ category: 'meteorite' })],
  ['invalid_record', 'entity', { ...buildFindRecord(), entity: 'user' }],
  ['invalid_record', 'id', { ...buildFindRecord(), id: UPPERCASE_ID }],
  ['not_allowed', null, buildPreferencesRecord(crypto.randomUUID())],
])('rejects %s at %s and stores the other record', async (code, field, invalidRecord) => {
  const client = await createUserClient(server);
  const validFind = buildFindRecord();

  const { rejectedRecords } = await client.pushRecords([invalidRecord, validFind]);

  expect(rejectedRecords).toMatchObject([{ id: invalidRecord.id, code, field }]);
  expect(await client.getStoredRecords()).toEqual([validFind]);
});

test('rejects a simplifiedTrack of 690,000 empty strings by its length', async () => {
  const client = await createUserClient(server);

  const response = await client.pushRecords([
    buildHuntRecord({ simplifiedTrack: Array(690_000).fill('') }),
  ]);

  expect(response.rejectedRecords).toMatchObject([
    { code: 'limit_exceeded', field: 'payload.simplifiedTrack' },
  ]);
});

test('rejects an element that is not an object', async () => {
  const client = await createUserClient(server);

  const { rejectedRecords } = await client.pushRecords([null]);

  expect(rejectedRecords).toMatchObject([{ entity: null, id: null, code: 'invalid_record' }]);
});

test('rejects only the record that violates a database constraint', async () => {
  await server.dependencies.pool.query("ALTER TABLE finds ADD CHECK (title <> 'Refused')");
  const client = await createUserClient(server);
  const finds = ['Penny', 'Refused', 'Groat'].map((title) => buildFindRecord({ title }));

  const response = await client.pushRecords(finds);

  expect(response.acceptedIds).toEqual([finds[0].id, finds[2].id]);
  expect(response.rejectedRecords).toMatchObject([{ id: finds[1].id }]);
});

test('refuses to delete preferences', async () => {
  const client = await createUserClient(server);

  const response = await client.pushRecords([
    buildTombstone(buildPreferencesRecord(client.user.id)),
  ]);

  expect(response.rejectedRecords).toMatchObject([{ code: 'not_allowed' }]);
});

test('ignores a pushed isPro', async () => {
  const client = await createUserClient(server);

  await client.pushRecords([buildPreferencesRecord(client.user.id, { isPro: true })]);

  expect((await client.pullRecords()).user.isPro).toBe(false);
});

test('names the limit of records in a push', async () => {
  const { http } = await createUserClient(server);

  const { body } = await http
    .post('/sync/push')
    .send({ formatVersion: 2, records: Array(1001).fill({}) });

  expect(body.error).toEqual({
    code: 'too_many_records',
    message: 'The limit is 1000 records, got 1001',
  });
});

test('names the limit of the body size', async () => {
  const { http } = await createUserClient(server);

  const { body } = await http.post('/sync/push').send({ records: ['a'.repeat(2_097_152)] });

  expect(body.error).toEqual({
    code: 'payload_too_large',
    message: 'The body exceeds 2097152 bytes',
  });
});

test.each(['{"records":', '{"records":{}}', ''])('refuses the body %j', async (text) => {
  const { http } = await createUserClient(server);

  const { body } = await http.post('/sync/push').type('json').send(text);

  expect(body.error.code).toBe('invalid_request');
});
