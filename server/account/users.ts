import {
  formatTimestamp,
  MS_PER_DAY,
  RESTORE_PERIOD_DAYS,
  userSchema,
  type SignInIntent,
  type User,
} from '@furrow/core';
import type { PoolClient } from 'pg';

import { acquireAdvisoryLock, type Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';
import type { Identity } from './auth/identity';

export const RESTORE_PERIOD_MS = RESTORE_PERIOD_DAYS * MS_PER_DAY;

/** Selects a `User` from `users`. */
export const USER_COLUMNS = `users.id, users.email, users.auth_provider AS "authProvider",
  users.is_pro AS "isPro", users.pro_expires_at AS "proExpiresAt", users.created_at AS "createdAt"`;

type UserRow = User & { deletedAt: string | null };

/** Matches by `provider` and `subject` first, and by `verifiedEmail` second. */
async function findUserForUpdate(
  client: PoolClient,
  { provider, subject, verifiedEmail }: Identity,
): Promise<UserRow | null> {
  const { rows } = await client.query<UserRow>(
    `SELECT ${USER_COLUMNS}, deleted_at AS "deletedAt" FROM users
     WHERE id = coalesce(
       (SELECT user_id FROM identities WHERE provider = $1 AND subject = $2),
       (SELECT id FROM users WHERE email = $3)
     ) FOR NO KEY UPDATE`,
    [provider, subject, verifiedEmail],
  );
  return rows[0] ?? null;
}

/** Skips an account deleted over `RESTORE_PERIOD_MS` ago, and clears its email and identities. */
async function findUnexpiredUser(
  client: PoolClient,
  identity: Identity,
  nowMs: number,
): Promise<UserRow | null> {
  const row = await findUserForUpdate(client, identity);
  if (!row?.deletedAt || nowMs < Date.parse(row.deletedAt) + RESTORE_PERIOD_MS) return row;

  await client.query('UPDATE users SET email = NULL WHERE id = $1', [row.id]);
  await client.query('DELETE FROM identities WHERE user_id = $1', [row.id]);
  // `identity.verifiedEmail` can match a second account.
  return findUnexpiredUser(client, identity, nowMs);
}

async function insertUser(client: PoolClient, identity: Identity, nowMs: number): Promise<User> {
  const { rows } = await client.query(
    `INSERT INTO users (email, auth_provider, created_at) VALUES ($1, $2, $3)
     RETURNING ${USER_COLUMNS}`,
    [identity.verifiedEmail, identity.provider, new Date(nowMs)],
  );
  return userSchema.parse(rows[0]);
}

/** Does nothing when `identity` already belongs to an account. */
export async function linkIdentity(
  database: Queryable,
  { provider, subject }: Identity,
  userId: string,
): Promise<void> {
  await database.query(
    `INSERT INTO identities (provider, subject, user_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [provider, subject, userId],
  );
}

/** Finds, creates or restores the account of `identity`, and links the identity to it. */
export async function resolveUser(
  client: PoolClient,
  identity: Identity,
  intent: SignInIntent,
  nowMs: number,
): Promise<User> {
  // Serializes concurrent first sign-ins, which have no `users` row to lock.
  await acquireAdvisoryLock(client, `identity:${identity.verifiedEmail ?? identity.subject}`);
  const row = await findUnexpiredUser(client, identity, nowMs);

  // `claimedEmail` must neither open that address's account nor start one that a link cannot reach.
  if (!row && identity.claimedEmail) {
    throw new ApiError('email_unconfirmed', 'email needs a mailed link. Use POST /auth/magic', {
      email: identity.claimedEmail,
    });
  }
  if (!row && intent === 'restore') {
    throw new ApiError('account_not_found', 'This identity has no account to restore');
  }
  if (row?.deletedAt && intent === 'signIn') {
    throw new ApiError('account_deleted', 'The account is deleted. Use POST /auth/restore', {
      restorableUntil: formatTimestamp(Date.parse(row.deletedAt) + RESTORE_PERIOD_MS),
    });
  }
  if (row?.deletedAt) {
    await client.query('UPDATE users SET deleted_at = NULL WHERE id = $1', [row.id]);
    await client.query('DELETE FROM deleted_account_sessions WHERE user_id = $1', [row.id]);
  }

  const user = row ? userSchema.parse(row) : await insertUser(client, identity, nowMs);
  await linkIdentity(client, identity, user.id);
  return user;
}
