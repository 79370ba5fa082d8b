import { MS_PER_DAY, MS_PER_HOUR } from '@furrow/core';
import type { PoolClient } from 'pg';
import { z } from 'zod';

import { acquireAdvisoryLock, runTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { notifyUser } from '../push/topics';
import type { StoreSubscription } from './storeVerifier';

/** Both stores retry a failed payment for up to this long, and then reactivate the subscription. */
const RECOVERY_PERIOD_MS = 60 * MS_PER_DAY;

/**
 * Daily, to detect refunds, and at every maintenance run until the purchase is acknowledged and
 * from an hour before `expiresAtMs`.
 */
function getNextCheckAt(subscription: StoreSubscription, nowMs: number): Date | null {
  const { isActive, expiresAtMs, needsAcknowledgement } = subscription;
  if (needsAcknowledgement) return new Date(nowMs);
  const dailyCheckMs = nowMs + MS_PER_DAY;
  if (isActive) return new Date(Math.min(dailyCheckMs, expiresAtMs - MS_PER_HOUR));
  return nowMs < expiresAtMs + RECOVERY_PERIOD_MS ? new Date(dailyCheckMs) : null;
}

/** The only writer of `is_pro` and `pro_expires_at`, which it derives from the subscriptions. */
export async function updateProFields(client: PoolClient, userId: string): Promise<void> {
  // The next statement then sees the subscriptions of any transaction that held the lock.
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  const { rowCount } = await client.query(
    `UPDATE users SET is_pro = derived.is_pro, pro_expires_at = derived.expires_at
     FROM (
       SELECT coalesce(bool_or(is_active), false) AS is_pro,
         coalesce(max(expires_at) FILTER (WHERE is_active), max(expires_at)) AS expires_at
       FROM subscriptions WHERE user_id = $1
     ) AS derived
     WHERE id = $1
       AND (users.is_pro, users.pro_expires_at) IS DISTINCT FROM (derived.is_pro, derived.expires_at)`,
    [userId],
  );
  if (rowCount === 1) await notifyUser(client, userId);
}

async function findBuyerId(client: PoolClient, buyerId: string | null): Promise<string | null> {
  if (!z.guid().safeParse(buyerId).success) return null;
  const { rows } = await client.query<{ id: string }>('SELECT id FROM users WHERE id = $1', [
    buyerId,
  ]);
  return rows[0]?.id ?? null;
}

/**
 * Stores `subscription` and resolves to its owner's id: `buyerId` if that user exists, or else the
 * previous row's `user_id`, or else `requestUserId`.
 */
export function saveSubscription(
  { pool, clock }: Dependencies,
  subscription: StoreSubscription,
  requestUserId: string,
): Promise<string> {
  const { storeName, purchaseId, replacedPurchaseId, isSandbox, period } = subscription;
  const { buyerId, isActive, willRenew, expiresAtMs } = subscription;
  const nowMs = clock.getNowMs();
  const expiresAt = new Date(isActive ? expiresAtMs : Math.min(expiresAtMs, nowMs));
  const nextCheckAt = getNextCheckAt(subscription, nowMs);

  return runTransaction(pool, async (client) => {
    await acquireAdvisoryLock(client, `purchase:${storeName}:${purchaseId}`);
    const { rows: previousOwners } = await client.query<{ id: string }>(
      `DELETE FROM subscriptions WHERE store_name = $1 AND purchase_id IN ($2, $3)
       RETURNING user_id AS id`,
      [storeName, purchaseId, replacedPurchaseId],
    );
    const ownerId = (await findBuyerId(client, buyerId)) ?? previousOwners[0]?.id ?? requestUserId;
    await client.query(
      `INSERT INTO subscriptions (store_name, purchase_id, user_id, is_sandbox, period, is_active,
         will_renew, expires_at, next_check_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [
        storeName,
        purchaseId,
        ownerId,
        isSandbox,
        period,
        isActive,
        willRenew,
        expiresAt,
        nextCheckAt,
      ],
    );
    for (const userId of new Set([ownerId, ...previousOwners.map(({ id }) => id)])) {
      await updateProFields(client, userId);
    }
    return ownerId;
  });
}
