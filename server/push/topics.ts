import { hashToken } from '../account/auth/tokens';
import type { Queryable } from '../database/pool';

/** The PostgreSQL channel that all server instances listen to. */
export const PUSH_CHANNEL = 'push';

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}

/** A trigger on `sessions` notifies this topic when the session is deleted. */
export function getSessionTopic(sessionToken: string): string {
  return `session:${hashToken(sessionToken).toString('hex')}`;
}

/**
 * Makes the user's connected phones sync, except the one with `excludedSessionToken`. Inside a
 * transaction, that happens at its commit. The payload is `<topic> <excluded session's topic>`.
 */
export async function notifyUser(
  database: Queryable,
  userId: string,
  excludedSessionToken?: string,
): Promise<void> {
  const excludedTopic = excludedSessionToken ? getSessionTopic(excludedSessionToken) : '';
  const payload = `${getUserTopic(userId)} ${excludedTopic}`;
  await database.query('SELECT pg_notify($1, $2)', [PUSH_CHANNEL, payload]);
}
