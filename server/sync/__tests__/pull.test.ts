import { pullResponseSchema } from '@furrow/core';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startDevServer } from '../../../dev/server/startDevServer';
import {
  buildEdit,
  buildFindRecord,
  buildHuntRecord,
  buildTombstone,
} from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createClient, createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer();
const { pool } = server.dependencies;

async function createClientsOnTwoInstances() {
  const { databaseUrl, mediaDirectory } = server;
  const secondServer = await startDevServer({ databaseUrl, mediaDirectory });
  onTestFinished(() => secondServer.stop());
  const session = await server.createSession();
  return [createClient(server.url, session), createClient(secondServer.url, session)];
}

function waitForBlockedQueries(expectedCount: number) {
  return vi.waitUntil(async () => {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount === expectedCount;
  }, 20_000);
}

function getSortedIds(records: { id: string }[]) {
  return records.map(({ id }) => id).sort();
}

test('answers a new account with its user and no records', async () => {
  const client = await createUserClient(server);

  const response = pullResponseSchema.parse(await client.pullRecords(''));

  expect(response).toEqual({
    records: [],
    cursor: expect.stringMatching(/^0\./),
    hasMore: false,
    user: client.user,
    highestFindNumber: 0,
    serverTimeMs: server.dependencies.clock.getNowMs(),
  });
});

test('returns only what changed after the cursor', async () => {
  const client = await createUserClient(server);
  const find = buildFindRecord();
  await client.pushRecords([find, buildFindRecord()]);
  const { cursor } = await client.pullRecords();
  const edit = buildEdit(find, { title: 'Groat' });

  await client.pushRecords([edit]);

  expect((await client.pullRecords(cursor)).records).toEqual([edit]);
});

test('pages through records and tombstones without a gap or a repeat', async () => {
  const client = await createUserClient(server);
  const records = Array.from({ length: 200 }).flatMap(() => [
    buildHuntRecord(),
    buildFindRecord(),
    buildTombstone(buildFindRecord()),
  ]);
  await client.pushRecords(records);

  const first = await client.pullRecords();
  const second = await client.pullRecords(first.cursor);

  expect([first.records.length, first.hasMore, second.hasMore]).toEqual([500, true, false]);
  expect(getSortedIds([...first.records, ...second.records])).toEqual(getSortedIds(records));
});

test('reports the highest find number after that find is deleted', async () => {
  const client = await createUserClient(server);
  const find = buildFindRecord({ findNumber: 42 });
  await client.pushRecords([find]);

  await client.pushRecords([buildTombstone(find), buildFindRecord({ findNumber: 7 })]);

  expect((await client.pullRecords()).highestFindNumber).toBe(42);
});

test('ends a page at maxBytes', async () => {
  const client = await createUserClient(server);
  await client.pushRecords([buildFindRecord(), buildFindRecord()]);

  const { body } = await client.http.get('/sync/pull?formatVersion=2&maxBytes=1000');

  expect([body.records.length, body.hasMore]).toEqual([1, true]);
});

test('refuses a time as the cursor', async () => {
  const { http } = await createUserClient(server);

  const { body } = await http.get('/sync/pull?since=2027-01-02T10:00:00Z');

  expect(body.error).toEqual({
    code: 'invalid_request',
    message: 'since: Expected the cursor of an earlier pull',
  });
});

test('holds a push back until an earlier one on another instance has committed', async () => {
  const [firstClient, secondClient] = await createClientsOnTwoInstances();
  const [hunt, find] = [buildHuntRecord(), buildFindRecord()];
  const blocker = await pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query('BEGIN; LOCK TABLE hunts IN SHARE MODE');
  const slowPush = firstClient.pushRecords([hunt]);
  await waitForBlockedQueries(1);
  const laterPush = secondClient.pushRecords([find]);
  await waitForBlockedQueries(2);
  const { cursor } = await secondClient.pullRecords();

  await Promise.all([blocker.query('COMMIT'), slowPush, laterPush]);

  expect((await secondClient.pullRecords(cursor)).records).toEqual([hunt, find]);
});

test('skips nothing while pushes run concurrently through two instances', async () => {
  const clients = await createClientsOnTwoInstances();
  const records = Array.from({ length: 30 }).flatMap(() => [buildHuntRecord(), buildFindRecord()]);
  const pushes = records.map((record, index) => clients[index % 2].pushRecords([record]));
  const pulledRecords = [];
  let cursor;

  for (const push of pushes) {
    await push;
    const response = await clients[0].pullRecords(cursor);
    pulledRecords.push(...response.records);
    cursor = response.cursor;
  }

  expect(getSortedIds(pulledRecords)).toEqual(getSortedIds(records));
});
