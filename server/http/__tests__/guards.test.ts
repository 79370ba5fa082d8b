import supertest from 'supertest';
import { expect, test } from 'vitest';

import { generatePhotoKey } from '../../test-utils/records';
import { setUpTestServer } from '../../test-utils/setUpTestServer';
import { postJson } from '../../test-utils/signInRequests';
import { createUserClient } from '../../test-utils/testClient';
import { RATE_LIMITS } from '../rateLimits';

const { server } = await setUpTestServer({
  rateLimits: { ...RATE_LIMITS, anonymousRequestsPerMinute: 1, userRequestsPerMinute: 1 },
});

/** The test client connects from loopback, so the server treats it as a proxy. */
function sendThroughProxy(forwardedFor: string) {
  return postJson(server, '/auth/verify', { token: 'unknown' }).set(
    'X-Forwarded-For',
    forwardedFor,
  );
}

test.each([
  ['get', '/account'],
  ['delete', '/account'],
  ['post', '/auth/sign-out'],
  ['post', '/sync/push'],
  ['get', '/sync/pull'],
  ['put', '/media/key'],
  ['get', '/media/key'],
])('requires a session for %s %s', async (method, path) => {
  const { status, body } = await supertest(server.url)[method](path);

  expect([status, body.error.code]).toEqual([401, 'unauthorized']);
});

test('names the rate limit and says when to retry', async () => {
  const { http } = await createUserClient(server);
  await http.get('/account');

  const { body, headers } = await http.get('/account').expect(429);

  expect(body.error).toEqual({
    code: 'rate_limited',
    message: 'The limit is 1 requests per minute',
    retryAfterSeconds: Number(headers['retry-after']),
  });
});

test('counts users on one IP address separately', async () => {
  await (await createUserClient(server)).http.get('/account');
  const otherClient = await createUserClient(server);

  expect((await otherClient.http.get('/account')).status).toBe(200);
});

test('does not count media requests toward the limit of sync', async () => {
  const client = await createUserClient(server);
  await client.uploadPhoto(generatePhotoKey());

  expect((await client.http.get('/sync/pull?formatVersion=2')).status).toBe(200);
});

test('counts the clients of one proxy separately', async () => {
  await sendThroughProxy('203.0.113.1');

  expect((await sendThroughProxy('203.0.113.2')).status).toBe(400);
});

test('ignores the part of X-Forwarded-For that the client wrote', async () => {
  await sendThroughProxy('198.51.100.1, 203.0.113.3');

  expect((await sendThroughProxy('198.51.100.2, 203.0.113.3')).status).toBe(429);
});
