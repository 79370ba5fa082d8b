import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { formatTimestamp, PRO_PRODUCT_IDS } from '@furrow/core';
import { createPlayStoreVerifier } from '@furrow/server/billing/playStoreVerifier';
import type { StoreVerifier } from '@furrow/server/billing/storeVerifier';
import type { Clock } from '@furrow/server/time';
import { jwtVerify } from 'jose';

import { PERIOD_DURATIONS_MS, type FakePurchase } from './fakePurchase';

const ACCOUNT = { packageName: 'app.furrow.dev', clientEmail: 'billing@example.com' };
const TOKENS_PATH = `/androidpublisher/v3/applications/${ACCOUNT.packageName}/purchases/subscriptionsv2/tokens/`;

/** Part of Google's `SubscriptionPurchaseV2`. A test changes it to renew or end the subscription. */
interface PlayStoreSubscription {
  subscriptionState: string;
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

  private readonly accountKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private readonly accessToken = randomUUID();
  private readonly subscriptionsByPath = new Map<string, PlayStoreSubscription>();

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
      externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
      lineItems: [lineItem],
      ...overrides,
    };
    this.subscriptionsByPath.set(TOKENS_PATH + purchaseToken, subscription);
    return { purchaseToken, subscription };
  }

  /** The server's own verifier, which sends its requests here. */
  createVerifier(): StoreVerifier {
    const privateKey = this.accountKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' });
    return createPlayStoreVerifier(
      { ...ACCOUNT, privateKey: String(privateKey) },
      this.clock,
      (url, options) => this.handleRequest(new Request(String(url), options)),
    );
  }

  private async handleRequest(request: Request): Promise<Response> {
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
    const subscription = this.subscriptionsByPath.get(pathname);
    return Response.json(subscription ?? {}, { status: subscription ? 200 : 400 });
  }
}
