import request from 'supertest';
import { afterAll, expect, test } from 'vitest';

import { startFormat1Server } from '../../../../dev/fixtures/startFormat1Server';

const server = await startFormat1Server(
  undefined,
  `INSERT INTO public.sessions (token_hash, user_id, created_at, expires_at)
   SELECT sha256('portal-token'), id, created_at, '2100-01-01' FROM public.users
   WHERE email = 'first@example.com'`,
);
afterAll(() => server.stop());

test.each([
  ['/account', 200],
  ['/sync/pull?formatVersion=2', 401],
])('answers %s with %i for a portal session of release 1.0.0', async (path, expectedStatus) => {
  const response = await request(server.url).get(path).auth('portal-token', { type: 'bearer' });

  expect(response.status).toBe(expectedStatus);
});
