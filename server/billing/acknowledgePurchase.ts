import type { Logger } from 'pino';

import type { StoreSubscription, StoreVerifier } from './storeVerifier';

/** Call once `subscription` is stored. Never rejects: the next maintenance run retries a failure. */
export async function acknowledgePurchase(
  verifier: StoreVerifier,
  subscription: StoreSubscription,
  logger: Logger,
): Promise<void> {
  if (!subscription.needsAcknowledgement) return;
  try {
    await verifier.sendAcknowledgement?.(subscription);
  } catch (error) {
    logger.warn({ err: error }, 'Purchase acknowledgement failed');
  }
}
