import { formatTimestamp, type DeleteAccountResponse } from '@furrow/core';

import { runTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { releaseAppleToken, revokeAppleToken } from './auth/appleRefreshTokens';
import { endDeletedAccountSessions } from './auth/sessions';
import { RESTORE_PERIOD_MS } from './users';

/** Ends all access to the account at once. Its rows and media stay until the purge. */
export async function deleteAccount(
  dependencies: Dependencies,
  userId: string,
): Promise<DeleteAccountResponse> {
  const nowMs = dependencies.clock.getNowMs();
  const restorableUntil = formatTimestamp(nowMs + RESTORE_PERIOD_MS);
  const appleToken = await runTransaction(dependencies.pool, async (client) => {
    await client.query('UPDATE users SET deleted_at = $2 WHERE id = $1', [userId, new Date(nowMs)]);
    await endDeletedAccountSessions(client, userId, restorableUntil);
    return releaseAppleToken(client, userId);
  });
  if (appleToken) await revokeAppleToken(dependencies, appleToken);
  return { restorableUntil };
}

/** Every table of user data must reference `users` with `ON DELETE CASCADE`. */
export async function purgeDeletedAccounts(dependencies: Dependencies): Promise<void> {
  const { pool, clock, mediaStore, logger } = dependencies;
  const cutoff = new Date(clock.getNowMs() - RESTORE_PERIOD_MS);
  const { rows: users } = await pool.query<{ id: string }>(
    'SELECT id FROM users WHERE deleted_at <= $1',
    [cutoff],
  );
  for (const { id } of users) {
    // The deletion commits after the files are gone, so an interrupted purge is repeated.
    await runTransaction(pool, async (client) => {
      const { rowCount } = await client.query(
        'DELETE FROM users WHERE id = $1 AND deleted_at <= $2',
        [id, cutoff],
      );
      if (rowCount === 1) await mediaStore.deleteUserDirectory(id);
    }).catch((error: unknown) => logger.error({ err: error }, 'Account purge failed'));
  }
}
