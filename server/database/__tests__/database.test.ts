import { expect, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/server/databases';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createLogger } from '../../logging/logger';
import { startDatabaseProxy } from '../../test-utils/databaseProxy';
import { buildFindRecord } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';
import { migrateDatabase } from '../migrateDatabase';
import { createPool } from '../pool';

const { server } = await setUpTestServer();
const { pool } = server.dependencies;
const logger = createLogger('silent');

async function createClientBehindProxy() {
  const { databaseUrl, ...proxy } = await startDatabaseProxy(server.databaseUrl);
  const { mediaDirectory } = server;
  const instance = await startDevServer({ databaseUrl, mediaDirectory, logger });
  onTestFinished(() => instance.stop());
  return { client: await createUserClient(instance), proxy };
}

test('reports itself unhealthy while the database is down', async () => {
  const { client, proxy } = await createClientBehindProxy();

  proxy.startOutage();

  expect((await client.http.get('/health')).status).toBe(503);
});

test('fails a query that a frozen database does not answer', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const proxiedPool = createPool(proxy.databaseUrl, logger, 50);
  onTestFinished(() => proxiedPool.end());
  (await proxiedPool.connect()).release();

  proxy.freezeConnections();

  await expect(proxiedPool.query('SELECT 1')).rejects.toThrow('Query read timeout');
});

test('serves the same session after a database restart', async () => {
  const { client, proxy } = await createClientBehindProxy();
  proxy.startOutage();
  await client.http.get('/account').expect(500);

  proxy.endOutage();

  expect((await client.http.get('/account')).status).toBe(200);
});

test('accepts the retry of a push whose connection ended in mid-transaction', async () => {
  const client = await createUserClient(server);
  const find = buildFindRecord();
  const blocker = await pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query('BEGIN; LOCK TABLE finds IN SHARE MODE');
  const terminateBlockedQuery = async () => {
    const { rowCount } = await pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount === 1;
  };
  await Promise.all([
    client.http
      .post('/sync/push')
      .send({ formatVersion: 2, records: [find] })
      .expect(500),
    vi.waitUntil(terminateBlockedQuery, 20_000),
  ]);
  await blocker.query('COMMIT');

  await client.pushRecords([find]);

  expect(await client.getStoredRecords()).toEqual([find]);
});

test('applies each migration once when two instances start together', async () => {
  const database = await createTemporaryDatabase();
  const pools = [createPool(database.url, logger), createPool(database.url, logger)];
  onTestFinished(async () => {
    await Promise.all(pools.map((instancePool) => instancePool.end()));
    await database.drop();
  });

  await Promise.all(pools.map((instancePool) => migrateDatabase(instancePool, logger)));

  const { rowCount } = await pools[0].query("SELECT FROM migrations WHERE name = '0001_accounts'");
  expect(rowCount).toBe(1);
});
