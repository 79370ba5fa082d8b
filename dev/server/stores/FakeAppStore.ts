import { generateKeyPairSync, randomInt } from 'node:crypto';

import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type StatusResponse,
} from '@apple/app-store-server-library';
import { PRO_PRODUCT_IDS } from '@furrow/core';
import { createAppStoreVerifier } from '@furrow/server/billing/appStoreVerifier';
import type { StoreVerifier } from '@furrow/server/billing/storeVerifier';
import { parseInput } from '@furrow/server/http/parseInput';
import type { Clock } from '@furrow/server/time';
import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { Response } from 'node-fetch';

import { createCertificateChain, type CertificateChain } from './certificateChain';
import { fakePurchaseSchema, PERIOD_DURATIONS_MS, type FakePurchase } from './fakePurchase';

const APP = { bundleId: 'app.furrow.dev', appId: 1, issuerId: 'dev-issuer', keyId: 'DEVKEY0002' };
const STATUS_PATH = '/inApps/v1/subscriptions/';
const TRANSACTION_ID_NOT_FOUND = 4040010;

/** A test changes these fields to renew, cancel or refund the subscription. */
interface AppStoreSubscription {
  status: Status;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
  /** While set, the API answers 404 with this code. */
  errorCode?: number;
}

/** Signs transactions, and answers the App Store Server API without a network. */
export class FakeAppStore {
  /** While false, the API answers 503. */
  isAvailable = true;

  private readonly apiKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly subscriptionsByPath = new Map<string, AppStoreSubscription>();

  private constructor(
    private readonly clock: Clock,
    private readonly chain: CertificateChain,
  ) {}

  static async createStore(clock: Clock): Promise<FakeAppStore> {
    return new FakeAppStore(clock, await createCertificateChain());
  }

  async sellSubscription(
    { userId, period }: FakePurchase,
    overrides: JWSTransactionDecodedPayload = {},
  ): Promise<{ purchaseToken: string; subscription: AppStoreSubscription }> {
    const transaction = {
      originalTransactionId: String(randomInt(1e14)),
      bundleId: APP.bundleId,
      environment: Environment.PRODUCTION,
      productId: PRO_PRODUCT_IDS[period],
      appAccountToken: userId,
      expiresDate: this.clock.getNowMs() + PERIOD_DURATIONS_MS[period],
      ...overrides,
    };
    const renewal = { environment: transaction.environment, autoRenewStatus: AutoRenewStatus.ON };
    const subscription = { status: Status.ACTIVE, transaction, renewal };
    this.subscriptionsByPath.set(STATUS_PATH + transaction.originalTransactionId, subscription);
    return { purchaseToken: await this.signPayload(transaction), subscription };
  }

  /** The server's own verifier, which trusts this store's root and sends its requests here. */
  createVerifier(): StoreVerifier {
    const handleRequest = this.handleRequest.bind(this);
    class ApiClient extends AppStoreServerAPIClient {
      protected override makeFetchRequest(
        path: string,
        _query: unknown,
        _method: string,
        _body: unknown,
        { Authorization: authorization = '' }: Record<string, string>,
      ): Promise<Response> {
        return handleRequest(path, authorization.replace('Bearer ', ''));
      }
    }
    const privateKey = String(this.apiKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }));
    const rootCertificates = [Buffer.from(this.chain.root.derBase64, 'base64')];
    return createAppStoreVerifier(
      { ...APP, privateKey, rootCertificates },
      { ApiClient, checksRevocation: false },
    );
  }

  createRoutes(): Router {
    return Router().post('/purchases', async ({ body }, response) => {
      const { purchaseToken } = await this.sellSubscription(parseInput(fakePurchaseSchema, body));
      response.json({ purchaseToken });
    });
  }

  private signPayload(payload: object): Promise<string> {
    const { leaf, intermediate, root } = this.chain;
    const x5c = [leaf, intermediate, root].map(({ derBase64 }) => derBase64);
    return new SignJWT({ ...payload, signedDate: this.clock.getNowMs() })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);
  }

  private async handleRequest(path: string, bearerToken: string): Promise<Response> {
    if (!this.isAvailable) return new Response('', { status: 503 });
    const expectedClaims = { issuer: APP.issuerId, audience: 'appstoreconnect-v1' };
    await jwtVerify(bearerToken, this.apiKeyPair.publicKey, expectedClaims);

    const subscription = this.subscriptionsByPath.get(path);
    if (!subscription || subscription.errorCode) {
      const errorCode = subscription?.errorCode ?? TRANSACTION_ID_NOT_FOUND;
      return new Response(JSON.stringify({ errorCode }), { status: 404 });
    }
    const lastTransaction = {
      status: subscription.status,
      originalTransactionId: subscription.transaction.originalTransactionId,
      signedTransactionInfo: await this.signPayload(subscription.transaction),
      signedRenewalInfo: await this.signPayload(subscription.renewal),
    };
    const body: StatusResponse = { data: [{ lastTransactions: [lastTransaction] }] };
    return new Response(JSON.stringify(body));
  }
}
