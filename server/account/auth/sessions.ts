import { MS_PER_DAY, type Session, type User } from '@furrow/core';

import type { Queryable } from '../../database/pool';
import type { Dependencies } from '../../dependencies';
import { USER_COLUMNS } from '../users';
import { generateToken, hashToken } from './tokens';

/** A browser can be shared, and its user has no way to end its session from elsewhere. */
const PORTAL_SESSION_LIFETIME_MS = MS_PER_DAY;

/** The client that holds a session. Only the portal's sessions expire. */
export type Audience = 'app' | 'portal';

export async function createSession(
  database: Queryable,
  user: User,
  audience: Audience,
  nowMs: number,
): Promise<Session> {
  const sessionToken = generateToken();
  const expiresAt = audience === 'portal' ? new Date(nowMs + PORTAL_SESSION_LIFETIME_MS) : null;
  await database.query(
    `INSERT INTO sessions (token_hash, user_id, audience, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashToken(sessionToken), user.id, audience, new Date(nowMs), expiresAt],
  );
  return { sessionToken, user };
}

export async function findSession(
  { pool, clock }: Dependencies,
  sessionToken: string,
  audiences: readonly Audience[],
): Promise<Session | null> {
  const { rows } = await pool.query<User>(
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND (expires_at IS NULL OR expires_at > $2) AND audience = ANY($3)`,
    [hashToken(sessionToken), new Date(clock.getNowMs()), audiences],
  );
  return rows[0] ? { sessionToken, user: rows[0] } : null;
}

export async function deleteSession(database: Queryable, sessionToken: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(sessionToken)]);
}

export async function endDeletedAccountSessions(
  database: Queryable,
  userId: string,
  restorableUntil: string,
): Promise<void> {
  await database.query(
    `WITH ended AS (DELETE FROM sessions WHERE user_id = $1 RETURNING token_hash, audience)
     INSERT INTO deleted_account_sessions (token_hash, user_id, restorable_until)
     SELECT token_hash, $1, $2 FROM ended WHERE audience = 'app'`,
    [userId, restorableUntil],
  );
}

/** Undefined unless a deletion ended `sessionToken` and the account has not been restored. */
export async function findRestoreDeadline(
  { pool }: Dependencies,
  sessionToken: string,
): Promise<string | undefined> {
  const { rows } = await pool.query<{ deadline: string }>(
    'SELECT restorable_until AS deadline FROM deleted_account_sessions WHERE token_hash = $1',
    [hashToken(sessionToken)],
  );
  return rows[0]?.deadline;
}

export async function deleteExpiredSessions({ pool, clock }: Dependencies): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE expires_at <= $1', [new Date(clock.getNowMs())]);
}
