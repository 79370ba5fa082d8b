import type { Dependencies } from '../dependencies';

const APP_VERSION_PATTERN = /^[\w.+() -]{1,32}$/;

/** Stores the sync time and `appVersion`. A malformed `appVersion` is ignored. */
export async function recordUsage(
  { pool, clock }: Dependencies,
  userId: string,
  appVersion = '',
): Promise<void> {
  await pool.query(
    `INSERT INTO usage_data (user_id, last_synced_at, app_version) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET last_synced_at = excluded.last_synced_at,
       app_version = coalesce(excluded.app_version, usage_data.app_version)`,
    [userId, new Date(clock.getNowMs()), APP_VERSION_PATTERN.test(appVersion) ? appVersion : null],
  );
}
