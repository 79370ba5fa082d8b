import { setImmediate as flushPromises } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { systemClock } from '../../../time';
import { createAuthenticator } from '../authenticator';

test('runs one session query at a time for each token', async () => {
  const pool = { query: vi.fn(() => new Promise(() => undefined)) };
  const authenticate = createAuthenticator({ pool, clock: systemClock }, ['app']);

  for (const token of ['first', 'first', 'first', 'second']) {
    void authenticate({ get: () => `Bearer ${token}` });
  }
  await flushPromises();

  expect(pool.query).toHaveBeenCalledTimes(2);
});
