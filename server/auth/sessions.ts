import type { Session, User } from '@furrow/core';

import { USER_COLUMNS } from '../account/users';
import type { Queryable } from '../database/pool';
import { generateToken, hashToken } from './tokens';

export async function createSession(
  database: Queryable,
  user: User,
  nowMs: number,
): Promise<Session> {
  const sessionToken = generateToken();
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, created_at) VALUES ($1, $2, $3)',
    [hashToken(sessionToken), user.id, new Date(nowMs)],
  );
  return { sessionToken, user };
}

export async function findSession(
  database: Queryable,
  sessionToken: string,
): Promise<Session | null> {
  const { rows } = await database.query<User>(
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1`,
    [hashToken(sessionToken)],
  );
  return rows[0] ? { sessionToken, user: rows[0] } : null;
}

export async function deleteSession(database: Queryable, sessionToken: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(sessionToken)]);
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
