import { once } from 'node:events';
import { request } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { DEV_RESOURCE_LIMITS, startDevServer } from '../../../dev/server/startDevServer';
import { createOverlayClient } from '../../test-utils/overlays';
import { buildFindRecord, generatePhotoKey } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { createUserClient } from '../../test-utils/testClient';
import { createSlotCounter } from '../admission';
import { createFairQueue } from '../fairQueue';

const ONE_PER_CLIENT = { perClient: 1, total: 100 };
const PUSH = { method: 'POST', path: '/sync/push', type: 'application/json' };

const { server } = await setUpTestServer({
  resourceLimits: {
    ...DEV_RESOURCE_LIMITS,
    activeRequestsPerClient: 3,
    activeSyncRequests: ONE_PER_CLIENT,
    activeMediaUploads: ONE_PER_CLIENT,
    activeOverlayUploads: ONE_PER_CLIENT,
  },
});

/** Sends the headers and no body. `status` resolves to null when the connection is closed. */
function holdRequest({ session }, { method, path, type }, url = server.url) {
  const headers = { Authorization: `Bearer ${session.sessionToken}`, 'Content-Type': type };
  const heldRequest = request(`${url}${path}`, { method, headers });
  onTestFinished(() => void heldRequest.destroy());
  const status = new Promise((resolve) => {
    heldRequest.on('response', ({ statusCode }) => resolve(statusCode));
    heldRequest.on('error', () => resolve(null));
  });
  heldRequest.flushHeaders();
  return { heldRequest, status };
}

/** Holds `limit + 1` requests, and resolves once one of them is answered. */
async function exceedLimit(client, route, limit) {
  const requests = Array.from({ length: limit + 1 }, () => holdRequest(client, route));
  return { requests, status: await Promise.race(requests.map(({ status }) => status)) };
}

test.each([
  { ...PUSH, limit: 1 },
  { method: 'PUT', path: `/media/${generatePhotoKey()}`, type: 'image/jpeg', limit: 1 },
  { method: 'POST', path: '/overlays/images', type: 'application/octet-stream', limit: 1 },
  { method: 'POST', path: '/feedback', type: 'application/json', limit: 3 },
  { method: 'POST', path: '/auth/verify', type: 'application/json', limit: 3 },
])('refuses $path before its body, past $limit open requests', async (route) => {
  const { status } = await exceedLimit(await createOverlayClient(server), route, route.limit);

  expect(status).toBe(429);
});

test('names the concurrency limit and says when to retry', async () => {
  const client = await createUserClient(server);
  await exceedLimit(client, PUSH, 1);

  const { body } = await client.http.get('/sync/pull?formatVersion=2');

  expect(body.error).toEqual({
    code: 'rate_limited',
    message: 'The limit is 1 concurrent requests per client',
    retryAfterSeconds: 5,
  });
});

test("accepts another user's push while one user is at the limit", async () => {
  await exceedLimit(await createUserClient(server), PUSH, 1);
  const find = buildFindRecord();

  const { acceptedIds } = await (await createUserClient(server)).pushRecords([find]);

  expect(acceptedIds).toEqual([find.id]);
});

test('frees the slot of a push whose client has disconnected', async () => {
  const client = await createUserClient(server);
  const { requests } = await exceedLimit(client, PUSH, 1);

  for (const { heldRequest } of requests) heldRequest.destroy();

  expect(await vi.waitFor(() => client.getStoredRecords(), 15_000)).toEqual([]);
});

test('lets a refused client finish sending a body that exceeds the socket buffers', async () => {
  const client = await createUserClient(server);
  await exceedLimit(client, PUSH, 1);
  const { heldRequest, status } = holdRequest(client, PUSH);

  await once(heldRequest.end(Buffer.alloc(16 * 1024 * 1024)), 'finish');

  expect(await status).toBe(429);
});

test('closes a request whose body has stalled', async () => {
  const { databaseUrl, mediaDirectory } = server;
  const resourceLimits = { ...DEV_RESOURCE_LIMITS, bodyIdleTimeoutMs: 20 };
  const instance = await startDevServer({ databaseUrl, mediaDirectory, resourceLimits });
  onTestFinished(() => instance.stop());

  const { status } = holdRequest(await createUserClient(instance), PUSH, instance.url);

  expect(await status).toBeNull();
});

test('refuses a new client at the total limit', () => {
  const acquireSlot = createSlotCounter({ perClient: 1, total: 1 });
  acquireSlot('first');

  expect(() => acquireSlot('second')).toThrow('The server is at its limit of 1 concurrent');
});

test("runs another user's task before one user's backlog", async () => {
  const queueTask = createFairQueue(1);
  const startedUserIds = [];

  await Promise.all(
    ['a', 'a', 'a', 'b'].map((userId) =>
      queueTask(userId, () => {
        startedUserIds.push(userId);
        return setImmediate();
      }),
    ),
  );

  expect(startedUserIds).toEqual(['a', 'b', 'a', 'a']);
});
