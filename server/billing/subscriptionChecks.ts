import { MS_PER_MINUTE, type StoreName } from '@furrow/core';

import { runTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { acknowledgePurchase } from './acknowledgePurchase';
import type { PurchaseReference, StoreVerifier } from './storeVerifier';
import { saveSubscription, updateProFields } from './subscriptions';

/**
 * A check first advances `next_check_at` by this, so other instances skip the row. It is also the
 * retry delay of a failed check.
 */
const CHECK_LEASE_MS = 30 * MS_PER_MINUTE;
const ROW_COLUMNS = `store_name AS "storeName", purchase_id AS "purchaseId",
  is_sandbox AS "isSandbox", user_id AS "userId"`;

interface SubscriptionRow extends PurchaseReference {
  storeName: StoreName;
  userId: string;
}

export function getVerifier({ storeVerifiers }: Dependencies, storeName: StoreName): StoreVerifier {
  const verifier = storeVerifiers.find((candidate) => candidate.storeName === storeName);
  if (!verifier) throw new ApiError('provider_disabled', `${storeName} is not configured`);
  return verifier;
}

function deactivateIfExpired({ pool, clock }: Dependencies, row: SubscriptionRow): Promise<void> {
  return runTransaction(pool, async (client) => {
    await client.query(
      `UPDATE subscriptions SET is_active = false, next_check_at = NULL
       WHERE store_name = $1 AND purchase_id = $2 AND expires_at <= $3`,
      [row.storeName, row.purchaseId, new Date(clock.getNowMs())],
    );
    await updateProFields(client, row.userId);
  });
}

/**
 * An `unavailable` error leaves `row` unchanged. After `purchase_invalid` or `provider_disabled`,
 * it stays active until `expires_at`.
 */
async function checkSubscription(dependencies: Dependencies, row: SubscriptionRow): Promise<void> {
  try {
    const verifier = getVerifier(dependencies, row.storeName);
    const subscription = await verifier.fetchSubscription(row);
    await saveSubscription(dependencies, subscription, row.userId);
    await acknowledgePurchase(verifier, subscription, dependencies.logger);
  } catch (error) {
    dependencies.logger.warn({ err: error }, 'Subscription check failed');
    const isUnverifiable = error instanceof ApiError && error.code !== 'unavailable';
    if (isUnverifiable) await deactivateIfExpired(dependencies, row);
  }
}

export async function checkUserSubscriptions(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const { rows } = await dependencies.pool.query<SubscriptionRow>(
    `SELECT ${ROW_COLUMNS} FROM subscriptions WHERE user_id = $1`,
    [userId],
  );
  await Promise.all(rows.map((row) => checkSubscription(dependencies, row)));
}

export async function checkDueSubscriptions(dependencies: Dependencies): Promise<void> {
  const nowMs = dependencies.clock.getNowMs();
  const { rows } = await dependencies.pool.query<SubscriptionRow>(
    `UPDATE subscriptions SET next_check_at = $2 WHERE next_check_at <= $1
     RETURNING ${ROW_COLUMNS}`,
    [new Date(nowMs), new Date(nowMs + CHECK_LEASE_MS)],
  );
  for (const row of rows) await checkSubscription(dependencies, row);
}
