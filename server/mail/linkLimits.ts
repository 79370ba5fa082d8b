import { MAGIC_LINK_LIFETIME_MINUTES, MS_PER_MINUTE, MS_PER_SECOND } from '@furrow/core';
import type { PoolClient } from 'pg';

import type { Audience } from '../account/auth/sessions';
import { acquireAdvisoryLock } from '../database/pool';
import { ApiError } from '../http/apiError';

const LINK_LIFETIME_MS = MAGIC_LINK_LIFETIME_MINUTES * MS_PER_MINUTE;
const RESEND_INTERVAL_MS = MS_PER_MINUTE;

interface LinkRequest {
  email: string;
  audience: Audience;
  mailbox: string;
  requesterHash: Buffer;
}

interface PendingLink extends Omit<LinkRequest, 'mailbox'> {
  expiresAt: string;
}

/** `links` is sorted by descending expiry. Returns 0 when it is empty. */
function getLastExpiryMs([link]: PendingLink[]): number {
  return link ? Date.parse(link.expiresAt) : 0;
}

/**
 * When a mailbox at its limit accepts `request`. So that nobody can lock its owner out, each
 * requester may have one pending link, and the address without an alias gets one a minute.
 */
function getAllowedAtMs(request: LinkRequest, pendingLinks: PendingLink[]): number {
  const requesterAllowedAtMs = getLastExpiryMs(
    pendingLinks.filter(({ requesterHash }) => requesterHash.equals(request.requesterHash)),
  );
  if (request.email !== request.mailbox) return requesterAllowedAtMs;

  const equivalentLinks = pendingLinks.filter(
    ({ email, audience }) => email === request.email && audience === request.audience,
  );
  const lastSentAtMs = getLastExpiryMs(equivalentLinks) - LINK_LIFETIME_MS;
  return Math.min(requesterAllowedAtMs, lastSentAtMs + RESEND_INTERVAL_MS);
}

/** Rejects with `rate_limited`, or locks the mailbox until the transaction of `client` ends. */
export async function requireLinkAllowance(
  client: PoolClient,
  request: LinkRequest,
  limit: number,
  nowMs: number,
): Promise<void> {
  await acquireAdvisoryLock(client, `magic-link:${request.mailbox}`);
  const { rows: pendingLinks } = await client.query<PendingLink>(
    `SELECT email, audience, requester_hash AS "requesterHash", expires_at AS "expiresAt"
     FROM magic_links WHERE mailbox = $1 AND NOT is_used AND expires_at > $2
     ORDER BY expires_at DESC`,
    [request.mailbox, new Date(nowMs)],
  );
  const belowLimitAtMs = getLastExpiryMs(pendingLinks.slice(limit - 1));
  const delayMs = Math.min(belowLimitAtMs, getAllowedAtMs(request, pendingLinks)) - nowMs;
  if (delayMs <= 0) return;
  throw new ApiError('rate_limited', `The limit is ${limit} unused links per mailbox`, {
    retryAfterSeconds: Math.ceil(delayMs / MS_PER_SECOND),
  });
}
