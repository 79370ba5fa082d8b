import type { Queryable } from '../../database/pool';
import type { Dependencies } from '../../dependencies';

/**
 * Keeps the token that deleting the account must revoke. Never rejects: the identity token has
 * already proved who the user is, and the next sign-in brings a new code.
 */
export async function storeAppleRefreshToken(
  { pool, appleClient, logger }: Dependencies,
  userId: string,
  authorizationCode: string,
): Promise<void> {
  if (!appleClient) return;
  try {
    await pool.query(
      `INSERT INTO apple_refresh_tokens (user_id, refresh_token) VALUES ($1, $2)
       ON CONFLICT (user_id) DO UPDATE SET refresh_token = excluded.refresh_token`,
      [userId, await appleClient.exchangeCode(authorizationCode)],
    );
  } catch (error) {
    logger.error({ err: error }, 'Apple code exchange failed');
  }
}

/** Queues the user's token for revocation, and resolves to it. */
export async function releaseAppleToken(
  database: Queryable,
  userId: string,
): Promise<string | null> {
  const { rows } = await database.query<{ refreshToken: string }>(
    `UPDATE apple_refresh_tokens SET user_id = NULL WHERE user_id = $1
     RETURNING refresh_token AS "refreshToken"`,
    [userId],
  );
  return rows[0]?.refreshToken ?? null;
}

/** Never rejects: after a failure the token stays queued. */
export async function revokeAppleToken(
  { pool, appleClient, logger }: Dependencies,
  refreshToken: string,
): Promise<void> {
  if (!appleClient) return;
  try {
    await appleClient.revokeToken(refreshToken);
    await pool.query('DELETE FROM apple_refresh_tokens WHERE refresh_token = $1', [refreshToken]);
  } catch (error) {
    logger.error({ err: error }, 'Apple token revocation failed');
  }
}

export async function revokeReleasedAppleTokens(dependencies: Dependencies): Promise<void> {
  const { rows } = await dependencies.pool.query<{ refreshToken: string }>(
    'SELECT refresh_token AS "refreshToken" FROM apple_refresh_tokens WHERE user_id IS NULL',
  );
  for (const { refreshToken } of rows) await revokeAppleToken(dependencies, refreshToken);
}
