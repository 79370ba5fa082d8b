import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/server/databases';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createLogger } from '../../logging/logger';
import { buildFindRecord } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';
import { migrateDatabase } from '../migrateDatabase';
import { createPool } from '../pool';

const { server } = await setUpTestServer();
const { pool } = server.dependencies;
const logger = createLogger('silent');

/** A TCP proxy to PostgreSQL. To its clients, an outage looks like a restart of the database. */
async function startDatabaseProxy() {
  const url = new URL(server.databaseUrl);
  const upstream = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;
  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(upstream), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    databaseUrl: url.href,
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}

async function createClientBehindProxy() {
  const { databaseUrl, ...proxy } = await startDatabaseProxy();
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
      .send({ records: [find] })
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
