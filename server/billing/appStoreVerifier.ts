import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { ApiError } from '../http/apiError';
import {
  awaitStoreQuery,
  requireBillingPeriod,
  type PurchaseReference,
  type StoreSubscription,
  type StoreVerifier,
} from './storeVerifier';

/** Apple answers these with status 404, although the purchase can exist. */
const RETRYABLE_API_ERRORS: APIException['apiError'][] = [
  APIError.ACCOUNT_NOT_FOUND_RETRYABLE,
  APIError.APP_NOT_FOUND_RETRYABLE,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE,
];

export interface AppStoreSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  /** The contents of the In-App Purchase key's .p8 file. */
  privateKey: string;
  rootCertificates: Buffer[];
}

interface AppStoreTransport {
  ApiClient: typeof AppStoreServerAPIClient;
  /** Asks Apple's OCSP responder whether a signing certificate is revoked. */
  checksRevocation: boolean;
}

interface EnvironmentClients {
  api: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

// The library declares every field optional.
const statusSchema = z.object({
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

function hasVerificationStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

function isInvalidPurchaseError(error: unknown): boolean {
  if (error instanceof APIException) {
    return (
      [400, 404].includes(error.httpStatusCode) && !RETRYABLE_API_ERRORS.includes(error.apiError)
    );
  }
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

export function createAppStoreVerifier(
  { bundleId, appId, issuerId, keyId, privateKey, rootCertificates }: AppStoreSettings,
  transport: AppStoreTransport = { ApiClient: AppStoreServerAPIClient, checksRevocation: true },
): StoreVerifier {
  const { ApiClient, checksRevocation } = transport;

  function createClients(environment: Environment): EnvironmentClients {
    return {
      api: new ApiClient(privateKey, keyId, issuerId, bundleId, environment),
      verifier: new SignedDataVerifier(
        rootCertificates,
        checksRevocation,
        environment,
        bundleId,
        appId,
      ),
    };
  }

  // App Review and TestFlight buy in the sandbox. The other environments skip the signature check.
  const production = createClients(Environment.PRODUCTION);
  const sandbox = createClients(Environment.SANDBOX);

  async function decodeReference(token: string, isSandbox: boolean): Promise<PurchaseReference> {
    const { verifier } = isSandbox ? sandbox : production;
    const transaction = transactionSchema.parse(await verifier.verifyAndDecodeTransaction(token));
    return { purchaseId: transaction.originalTransactionId, isSandbox };
  }

  async function fetchSubscription(reference: PurchaseReference): Promise<StoreSubscription> {
    const { purchaseId, isSandbox } = reference;
    const { api, verifier } = isSandbox ? sandbox : production;
    const { data: groups = [] } = await api.getAllSubscriptionStatuses(purchaseId);
    const item = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
    if (!item) throw new ApiError('purchase_invalid', 'The transaction is not a subscription');

    const { status, signedTransactionInfo, signedRenewalInfo } = statusSchema.parse(item);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    const transaction = transactionSchema.parse(
      await verifier.verifyAndDecodeTransaction(signedTransactionInfo),
    );
    const periodEndMs = Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0);
    return {
      storeName: 'appStore',
      purchaseId,
      isSandbox,
      period: requireBillingPeriod(transaction.productId),
      buyerId: transaction.appAccountToken ?? null,
      isActive: status === Status.ACTIVE || status === Status.BILLING_GRACE_PERIOD,
      willRenew: status === Status.ACTIVE && renewal.autoRenewStatus === AutoRenewStatus.ON,
      expiresAtMs: transaction.revocationDate ?? periodEndMs,
      replacedPurchaseId: null,
      needsAcknowledgement: false,
    };
  }

  /** A signed transaction stays valid after a refund, so it only identifies the subscription. */
  async function verifyPurchase(token: string): Promise<StoreSubscription> {
    const reference = await decodeReference(token, false).catch((error: unknown) => {
      if (!hasVerificationStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
      return decodeReference(token, true);
    });
    return fetchSubscription(reference);
  }

  return {
    storeName: 'appStore',
    verifyPurchase: (token) => awaitStoreQuery(verifyPurchase(token), isInvalidPurchaseError),
    fetchSubscription: (reference) =>
      awaitStoreQuery(fetchSubscription(reference), isInvalidPurchaseError),
  };
}
