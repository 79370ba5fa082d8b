import {
  purchaseRequestSchema,
  userSchema,
  type BillingStatus,
  type Subscription,
} from '@furrow/core';
import { Router } from 'express';

import { getSession } from '../account/auth/authenticator';
import { USER_COLUMNS } from '../account/users';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import type { Guards } from '../http/guards';
import { parseInput, readJsonBody } from '../http/parseInput';
import { acknowledgePurchase } from './acknowledgePurchase';
import { checkUserSubscriptions, getVerifier } from './subscriptionChecks';
import { saveSubscription } from './subscriptions';

async function readBillingStatus(
  { pool, storeVerifiers }: Dependencies,
  userId: string,
): Promise<BillingStatus> {
  const users = await pool.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  const subscriptions = await pool.query<Subscription>(
    `SELECT store_name AS "storeName", period, will_renew AS "willRenew" FROM subscriptions
     WHERE user_id = $1 AND is_active ORDER BY expires_at DESC LIMIT 1`,
    [userId],
  );
  return {
    user: userSchema.parse(users.rows[0]),
    subscription: subscriptions.rows[0] ?? null,
    enabledStoreNames: storeVerifiers.map(({ storeName }) => storeName),
  };
}

export function createBillingRoutes(dependencies: Dependencies, guards: Guards): Router {
  const router = Router();

  router.post('/billing/purchases', guards.user, readJsonBody, async (request, response) => {
    const userId = getSession(request).user.id;
    const { storeName, purchaseToken } = parseInput(purchaseRequestSchema, request.body);
    const verifier = getVerifier(dependencies, storeName);
    const subscription = await verifier.verifyPurchase(purchaseToken);
    const ownerId = await saveSubscription(dependencies, subscription, userId);
    await acknowledgePurchase(verifier, subscription, dependencies.logger);
    if (ownerId !== userId) {
      throw new ApiError('purchase_in_use', 'The purchase belongs to another account');
    }
    response.json(await readBillingStatus(dependencies, userId));
  });

  router.post('/billing/refresh', guards.user, async (request, response) => {
    const userId = getSession(request).user.id;
    await checkUserSubscriptions(dependencies, userId);
    response.json(await readBillingStatus(dependencies, userId));
  });

  return router;
}
