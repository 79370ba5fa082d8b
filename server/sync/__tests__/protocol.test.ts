import { describe, expect, test } from 'vitest';

import { backUpUser } from '../../test-utils/backUpUser';
import { buildPermissionRecord } from '../../test-utils/permissions';
import { buildEdit, buildFindRecord } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server, clock } = await setUpTestServer();

describe('format 1', () => {
  test('cannot push', async () => {
    const client = await createUserClient(server);

    await client.http
      .post('/sync/push')
      .send({ records: [buildFindRecord()] })
      .expect(426);

    expect(await client.getStoredRecords()).toEqual([]);
  });

  test('cannot pull', async () => {
    const { http } = await createUserClient(server);

    expect((await http.get('/sync/pull?since=12')).status).toBe(426);
  });
});

test('refuses a cursor from after the backup once its change number is in use again', async () => {
  const client = await createUserClient(server);
  const restoreBackup = await backUpUser(server, client.user.id);
  await client.pushRecords([buildFindRecord()]);
  const { cursor } = await client.pullRecords();
  await restoreBackup();
  await client.pushRecords([buildFindRecord(), buildFindRecord()]);

  const { body } = await client.http.get('/sync/pull').query({ formatVersion: 2, since: cursor });

  expect(body.error.code).toBe('cursor_unknown');
});

test('refuses a push from a clock that is a minute fast', async () => {
  const { http } = await createUserClient(server);

  const { body } = await http
    .post('/sync/push')
    .send({ formatVersion: 2, sentAtMs: clock.getNowMs() + 60_000, records: [] });

  expect(body.error.code).toBe('clock_skew');
});

describe('a field that a push omits', () => {
  test('is unchanged', async () => {
    const client = await createUserClient(server);
    const find = buildFindRecord();
    await client.pushRecords([find]);

    await client.pushRecords([{ ...buildEdit(find, {}), payload: { title: 'Groat' } }]);

    expect((await client.getStoredRecords())[0].payload).toEqual({
      ...find.payload,
      title: 'Groat',
    });
  });

  test('has its default in a new record', async () => {
    const client = await createUserClient(server);

    await client.pushRecords([buildFindRecord({ quantity: undefined })]);

    expect(await client.getStoredRecords()).toMatchObject([{ payload: { quantity: 1 } }]);
  });

  test('rejects a new record that requires it', async () => {
    const client = await createUserClient(server);

    const response = await client.pushRecords([buildFindRecord({ category: undefined })]);

    expect(response.rejectedRecords).toMatchObject([{ field: 'payload.category' }]);
  });
});

test.each(['verbal', 'paper'])('stores and edits a granted %s agreement', async (agreementType) => {
  const client = await createUserClient(server);
  const agreement = buildPermissionRecord({
    status: 'granted',
    agreementType,
    boundary: null,
    validTo: null,
  });
  const edit = buildEdit(agreement, { conditions: 'Shut the gates' });
  await client.pushRecords([agreement]);

  await client.pushRecords([edit]);

  expect(await client.getStoredRecords()).toEqual([edit]);
});

test('stores a pushed signed agreement as a draft', async () => {
  const client = await createUserClient(server);

  await client.pushRecords([buildPermissionRecord({ status: 'granted', agreementType: 'signed' })]);

  expect(await client.getStoredRecords()).toMatchObject([
    { payload: { status: 'draft', agreementType: null } },
  ]);
});

test('gives suffixes to the later finds with one number, in any order of arrival', async () => {
  const client = await createUserClient(server);

  for (const hour of ['11', '10', '12']) {
    const createdAt = `2027-01-02T${hour}:00:00.000Z`;
    await client.pushRecords([buildFindRecord({ findNumber: 4, title: hour, createdAt })]);
  }

  const records = await client.getStoredRecords();
  expect(
    Object.fromEntries(records.map(({ payload }) => [payload.title, payload.findNumberSuffix])),
  ).toEqual({ 10: null, 11: 'b', 12: 'c' });
});

test("does not look up another user's record", async () => {
  const find = buildFindRecord();
  await (await createUserClient(server)).pushRecords([find]);
  const { http } = await createUserClient(server);

  expect((await http.post('/sync/lookup').send({ ids: [find.id] })).body).toEqual({ records: [] });
});
