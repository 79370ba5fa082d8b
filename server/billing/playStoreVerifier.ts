import { PRO_PRODUCT_IDS } from '@furrow/core';
import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';

import { ApiError } from '../http/apiError';
import type { Clock } from '../time';
import {
  awaitStoreQuery,
  requireBillingPeriod,
  STORE_TIMEOUT_MS,
  type StoreSubscription,
  type StoreVerifier,
} from './storeVerifier';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** `CANCELED` means that the subscription will not renew. It is still paid until its expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

export interface PlayStoreSettings {
  packageName: string;
  /** `client_email` and `private_key` of the service account's JSON key. */
  clientEmail: string;
  privateKey: string;
}

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      /** Absent until the item is paid for. */
      expiryTime: z.iso.datetime().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

function isInvalidPurchaseError(error: unknown): boolean {
  return error instanceof gaxios.GaxiosError && [400, 404, 410].includes(error.status ?? 0);
}

export function createPlayStoreVerifier(
  { packageName, clientEmail, privateKey }: PlayStoreSettings,
  clock: Clock,
  fetchImplementation = fetch,
): StoreVerifier {
  const purchasesUrl = `${API_URL}/applications/${packageName}/purchases`;
  const client = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: API_SCOPE,
    transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS },
  });

  async function fetchSubscription(purchaseId: string): Promise<StoreSubscription> {
    const { data } = await client.request({
      url: `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseId)}`,
    });
    const purchase = purchaseSchema.parse(data);
    const items = purchase.lineItems.flatMap(({ expiryTime, ...item }) =>
      expiryTime ? { ...item, expiresAtMs: Date.parse(expiryTime) } : [],
    );
    const [item] = items.sort((first, second) => second.expiresAtMs - first.expiresAtMs);
    if (!item) throw new ApiError('purchase_invalid', 'The purchase is not paid for');

    const { subscriptionState: state } = purchase;
    const isAutoRenewing = item.autoRenewingPlan?.autoRenewEnabled ?? false;
    const isActive = ENTITLED_STATES.includes(state) && item.expiresAtMs > clock.getNowMs();
    return {
      storeName: 'playStore',
      purchaseId,
      isSandbox: purchase.testPurchase !== undefined,
      period: requireBillingPeriod(item.productId),
      buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      isActive,
      willRenew: state === 'SUBSCRIPTION_STATE_ACTIVE' && isAutoRenewing,
      expiresAtMs: item.expiresAtMs,
      replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
      needsAcknowledgement:
        isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  function verifyPurchase(purchaseToken: string): Promise<StoreSubscription> {
    return awaitStoreQuery(fetchSubscription(purchaseToken), isInvalidPurchaseError);
  }

  return {
    storeName: 'playStore',
    verifyPurchase,
    fetchSubscription: ({ purchaseId }) => verifyPurchase(purchaseId),
    async sendAcknowledgement({ period, purchaseId }) {
      const tokensUrl = `${purchasesUrl}/subscriptions/${PRO_PRODUCT_IDS[period]}/tokens`;
      const url = `${tokensUrl}/${encodeURIComponent(purchaseId)}:acknowledge`;
      await awaitStoreQuery(
        client.request({ url, method: 'POST', data: {} }),
        isInvalidPurchaseError,
      );
    },
  };
}
