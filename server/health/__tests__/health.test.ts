import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { DEV_RESOURCE_LIMITS, startDevServer } from '../../../dev/server/startDevServer';
import { RESOURCE_LIMITS } from '../../http/resourceLimits';
import { startDatabaseProxy } from '../../test-utils/databaseProxy';
import { buildFindRecord, generatePhotoKey } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';

const { server } = await setUpTestServer({ resourceLimits: RESOURCE_LIMITS });
const { logger, mediaStore } = server.dependencies;

function createClientWithFreeBytes(freeBytes) {
  vi.spyOn(mediaStore, 'getFreeBytes').mockResolvedValue(freeBytes);
  return createUserClient(server);
}

test('is healthy with 1 GB free', async () => {
  const { http } = await createClientWithFreeBytes(1024 ** 3);

  expect((await http.get('/health')).status).toBe(200);
});

test('is unhealthy while the database is frozen', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await startDevServer({
    databaseUrl: proxy.databaseUrl,
    mediaDirectory: server.mediaDirectory,
    resourceLimits: { ...DEV_RESOURCE_LIMITS, healthTimeoutMs: 50 },
    logger,
  });
  onTestFinished(() => instance.stop());
  const { http } = await createUserClient(instance);

  proxy.freezeConnections();

  const { body } = await http.get('/health').expect(503);
  expect(body.error.message).toBe('The database is unreachable');
});

describe('with a full media volume', () => {
  test('is unhealthy', async () => {
    const { http } = await createClientWithFreeBytes(0);

    const { body } = await http.get('/health').expect(503);

    expect(body.error.message).toBe('The media volume is full or unreachable');
  });

  test('refuses an upload as retryable', async () => {
    const client = await createClientWithFreeBytes(0);

    expect((await client.uploadPhoto(generatePhotoKey())).body.error.code).toBe('unavailable');
  });

  test('accepts records', async () => {
    const client = await createClientWithFreeBytes(0);

    expect((await client.pushRecords([buildFindRecord()])).acceptedIds).toHaveLength(1);
  });
});
