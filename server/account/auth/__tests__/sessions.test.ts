import { MS_PER_DAY, MS_PER_HOUR } from '@furrow/core';
import { expect, test } from 'vitest';

import { setProState } from '../../../../dev/server/setProState';
import { runMaintenance } from '../../../maintenance/maintenance';
import { setUpTestServer } from '../../../test-utils/setUpTestServer';
import { generateTestEmail, postJson, requestLinkToken } from '../../../test-utils/signInRequests';
import { createClient } from '../../../test-utils/testClient';

const { server, clock } = await setUpTestServer();

async function signInByLink(requestPath: string) {
  const token = await requestLinkToken(server, generateTestEmail(), requestPath);
  const { body: session } = await postJson(server, '/auth/verify', { token }).expect(200);
  return createClient(server.url, session);
}

test.each([
  ['/portal/api/magic', 23, 200],
  ['/portal/api/magic', 24, 401],
  ['/auth/magic', 10_000, 200],
])('a session from %s answers after %i hours with %i', async (path, hourCount, expectedStatus) => {
  const { http } = await signInByLink(path);

  clock.advanceBy(hourCount * MS_PER_HOUR);

  expect((await http.get('/account')).status).toBe(expectedStatus);
});

test.each([
  ['/portal/api/magic', 0],
  ['/auth/magic', 1],
])('a day after a sign-in from %s, maintenance leaves %i sessions', async (path, expectedCount) => {
  const { user } = await signInByLink(path);
  clock.advanceBy(MS_PER_DAY);

  await runMaintenance(server.dependencies);

  const { pool } = server.dependencies;
  const { rowCount } = await pool.query('SELECT FROM sessions WHERE user_id = $1', [user.id]);
  expect(rowCount).toBe(expectedCount);
});

test.each([
  ['get', '/sync/pull?formatVersion=2', 401],
  ['post', '/sync/push', 401],
  ['post', '/sync/lookup', 401],
  ['get', '/media/key', 401],
  ['delete', '/account', 401],
  ['post', '/billing/refresh', 401],
  ['post', '/permissions/id/request', 401],
  ['get', '/account', 200],
  ['get', '/overlays', 200],
  ['get', '/portal/api/sites', 200],
  ['post', '/auth/sign-out', 204],
])("answers %s %s from the portal's session with %i", async (method, path, expectedStatus) => {
  const { http, user } = await signInByLink('/portal/api/magic');
  await setProState(server.dependencies, user.id, 'active');

  expect((await http[method](path)).status).toBe(expectedStatus);
});
