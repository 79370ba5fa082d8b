import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { formatTimestamp, PRO_PRODUCT_IDS } from '@furrow/core';
import {
  createPlayStoreVerifier,
  type PlayStoreSettings,
} from '@furrow/server/billing/playStoreVerifier';
import type { StoreVerifier } from '@furrow/server/billing/storeVerifier';
import type { Clock } from '@furrow/server/time';
import { jwtVerify } from 'jose';

import { PERIOD_DURATIONS_MS, type FakePurchase } from './fakePurchase';

const ACCOUNT = { packageName: 'app.furrow.dev', clientEmail: 'billing@example.com' };
const PURCHASES_PATH = `/androidpublisher/v3/applications/${ACCOUNT.packageName}/purchases`;

/** Part of Google's `SubscriptionPurchaseV2`. A test changes it to renew or end the subscription. */
interface PlayStoreSubscription {
  subscriptionState: string;
  acknowledgementState: string;
  linkedPurchaseToken?: string;
  externalAccountIdentifiers?: { obfuscatedExternalAccountId: string };
  lineItems: {
    productId: string;
    expiryTime?: string;
    autoRenewingPlan: { autoRenewEnabled?: boolean };
  }[];
}

/** Answers Google's token endpoint and the Play Developer API without a network. */
export class FakePlayStore {
  /** While false, the API answers 503. */
  isAvailable = true;
  /** While false, an acknowledgement answers 503. */
  acceptsAcknowledgements = true;

  private readonly accountKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private readonly accessToken = randomUUID();
  private readonly subscriptionsByRoute = new Map<string, PlayStoreSubscription>();

  readonly settings: PlayStoreSettings = {
    ...ACCOUNT,
    privateKey: String(this.accountKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  };

  constructor(private readonly clock: Clock) {}

  sellSubscription(
    { userId, period }: FakePurchase,
    overrides: Partial<PlayStoreSubscription> = {},
  ): { purchaseToken: string; subscription: PlayStoreSubscription } {
    const purchaseToken = randomUUID();
    const lineItem = {
      productId: PRO_PRODUCT_IDS[period],
      expiryTime: formatTimestamp(this.clock.getNowMs() + PERIOD_DURATIONS_MS[period]),
      autoRenewingPlan: { autoRenewEnabled: true },
    };
    const subscription = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
      lineItems: [lineItem],
      ...overrides,
    };
    const routes = [
      `GET ${PURCHASES_PATH}/subscriptionsv2/tokens/${purchaseToken}`,
      `POST ${PURCHASES_PATH}/subscriptions/${lineItem.productId}/tokens/${purchaseToken}:acknowledge`,
    ];
    for (const route of routes) this.subscriptionsByRoute.set(route, subscription);
    return { purchaseToken, subscription };
  }

  /** The server's own verifier, which sends its requests here. */
  createVerifier(): StoreVerifier {
    return createPlayStoreVerifier(this.settings, this.clock, (url, options) =>
      this.handleRequest(new Request(String(url), options)),
    );
  }

  async handleRequest(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    if (pathname === '/token') {
      const assertion = new URLSearchParams(await request.text()).get('assertion') ?? '';
      await jwtVerify(assertion, this.accountKeyPair.publicKey, { issuer: ACCOUNT.clientEmail });
      return Response.json({ access_token: this.accessToken, expires_in: 3600 });
    }
    if (!this.isAvailable) return Response.json({}, { status: 503 });
    if (request.headers.get('Authorization') !== `Bearer ${this.accessToken}`) {
      return Response.json({}, { status: 401 });
    }
    const subscription = this.subscriptionsByRoute.get(`${request.method} ${pathname}`);
    if (!subscription) return Response.json({}, { status: 400 });
    if (request.method === 'GET') return Response.json(subscription);

    if (!this.acceptsAcknowledgements) return Response.json({}, { status: 503 });
    subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return Response.json({});
  }
}
