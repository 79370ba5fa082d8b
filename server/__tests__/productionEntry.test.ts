import { readFile } from 'node:fs/promises';

import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';

import { FakeGoogleIssuer } from '../../dev/server/FakeGoogleIssuer';
import { startProductionServer } from '../../dev/server/startProductionServer';
import { postJson, requestLinkToken } from '../test-utils/signInRequests';
import { systemClock } from '../time';

const server = await startProductionServer();
afterAll(() => server.stop());

test('signs in by a mailed link', async () => {
  const token = await requestLinkToken(server, 'user@example.com');

  const { body } = await postJson(server, '/auth/verify', { token });

  expect(body.user.email).toBe('user@example.com');
});

test.each([
  ['post', '/dev/sessions'],
  ['get', '/dev/mail'],
  ['post', '/dev/google/credentials'],
  ['post', '/dev/apple/credentials'],
])('has no route %s %s', async (method, path) => {
  expect((await supertest(server.url)[method](path)).status).toBe(404);
});

test.each(['/auth/google', '/auth/apple'])(
  'trusts no token at an unconfigured %s',
  async (path) => {
    const proof = await new FakeGoogleIssuer(systemClock).issueCredential('user@example.com');

    const { body } = await postJson(server, path, { ...proof, authorizationCode: 'a', nonce: 'b' });

    expect(body.error.code).toBe('provider_disabled');
  },
);

test('allows no cross-origin request', async () => {
  const { headers } = await supertest(server.url)
    .get('/health')
    .set('Origin', 'http://localhost:8081');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test('bundles no module of dev/', async () => {
  const sourceMap = await readFile(new URL('../dist/main.js.map', import.meta.url), 'utf8');

  const { sources } = JSON.parse(sourceMap);

  expect(sources).toContain('../../core/api/auth.ts');
  expect(sources.filter((path) => path.startsWith('../../dev/'))).toEqual([]);
});

test('exits with code 0 on SIGTERM', async () => {
  const instance = await startProductionServer();

  expect(await instance.stop()).toBe(0);
});
