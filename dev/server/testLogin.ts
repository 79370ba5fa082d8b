import { randomUUID } from 'node:crypto';

import type { Session } from '@furrow/core';
import { getEmailIdentity } from '@furrow/server/account/auth/identity';
import { createSession } from '@furrow/server/account/auth/sessions';
import { resolveUser } from '@furrow/server/account/users';
import { runTransaction } from '@furrow/server/database/pool';
import type { Dependencies } from '@furrow/server/dependencies';

export function generateTestEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in as `email`, or as a new user, without a proof. It restores a deleted account. */
export function createTestSession(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  email = generateTestEmail(),
): Promise<Session> {
  const nowMs = clock.getNowMs();
  return runTransaction(pool, async (client) => {
    await client.query('UPDATE users SET deleted_at = NULL WHERE email = $1', [email]);
    const user = await resolveUser(client, getEmailIdentity(email), 'signIn', nowMs);
    return createSession(client, user, 'app', nowMs);
  });
}
