import {
  MAGIC_LINK_LIFETIME_MINUTES,
  MS_PER_DAY,
  MS_PER_MINUTE,
  PORTAL_PATH,
  type SignInIntent,
} from '@furrow/core';
import type { PoolClient } from 'pg';

import { runTransaction, type Queryable } from '../../database/pool';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { requireLinkAllowance } from '../../mail/linkLimits';
import { getMailbox } from '../../mail/mailbox';
import { renderMagicLinkMail } from './magicLinkMail';
import type { Audience } from './sessions';
import { generateToken, hashToken } from './tokens';

/** The page that a mailed link opens. */
export const LINK_PAGE_PATHS: Record<Audience, string> = {
  app: '/auth/open',
  portal: `${PORTAL_PATH}/verify`,
};

export type MagicLinkStatus = 'valid' | 'expired' | 'used' | 'unknown';

interface MagicLink {
  email: string;
  audience: Audience;
}

async function insertMagicLink(
  { pool, clock, rateLimits }: Dependencies,
  { email, audience }: MagicLink,
  token: string,
  clientAddress: string,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const mailbox = getMailbox(email);
  const requesterHash = hashToken(`${mailbox} ${clientAddress}`);
  await runTransaction(pool, async (client) => {
    const request = { email, audience, mailbox, requesterHash };
    await requireLinkAllowance(client, request, rateLimits.pendingLinksPerMailbox, nowMs);
    const expiresAt = new Date(nowMs + MAGIC_LINK_LIFETIME_MINUTES * MS_PER_MINUTE);
    await client.query(
      `INSERT INTO magic_links (token_hash, email, audience, expires_at, mailbox, requester_hash)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [hashToken(token), email, audience, expiresAt, mailbox, requesterHash],
    );
  });
}

/** It reads no account, so it cannot reveal one. */
export async function sendMagicLink(
  dependencies: Dependencies,
  link: MagicLink,
  clientAddress: string,
  intent: SignInIntent = 'signIn',
): Promise<void> {
  const { pool, mailer, publicUrl } = dependencies;
  const token = generateToken();
  await insertMagicLink(dependencies, link, token, clientAddress);
  try {
    const query = new URLSearchParams(intent === 'restore' ? { token, intent } : { token });
    const linkUrl = `${publicUrl}${LINK_PAGE_PATHS[link.audience]}?${query}`;
    await mailer.sendMail(link.email, await renderMagicLinkMail(linkUrl, intent));
  } catch (cause) {
    // An unsent link must not count toward `pendingLinksPerMailbox`.
    await pool.query('DELETE FROM magic_links WHERE token_hash = $1', [hashToken(token)]);
    throw new ApiError('unavailable', 'The mail could not be sent', { cause });
  }
}

export async function getMagicLinkStatus(
  database: Queryable,
  token: string,
  nowMs: number,
): Promise<MagicLinkStatus> {
  const { rows } = await database.query<{ isUsed: boolean; isExpired: boolean }>(
    `SELECT is_used AS "isUsed", expires_at <= $2 AS "isExpired" FROM magic_links
     WHERE token_hash = $1`,
    [hashToken(token), new Date(nowMs)],
  );
  const [link] = rows;
  if (!link) return 'unknown';
  if (link.isUsed) return 'used';
  return link.isExpired ? 'expired' : 'valid';
}

/** Rolling the transaction back leaves the link usable. */
export async function consumeMagicLink(
  client: PoolClient,
  token: string,
  nowMs: number,
): Promise<MagicLink> {
  const { rows } = await client.query<MagicLink>(
    `UPDATE magic_links SET is_used = true
     WHERE token_hash = $1 AND NOT is_used AND expires_at > $2 RETURNING email, audience`,
    [hashToken(token), new Date(nowMs)],
  );
  if (rows[0]) return rows[0];

  const status = await getMagicLinkStatus(client, token, nowMs);
  if (status === 'used') throw new ApiError('link_used', 'token has already been used');
  if (status === 'expired') {
    throw new ApiError('link_expired', `token is over ${MAGIC_LINK_LIFETIME_MINUTES} minutes old`);
  }
  throw new ApiError('link_invalid', 'token is unknown');
}

/** A link stays for a day after its expiry, so that its page can say why it no longer works. */
export async function deleteExpiredMagicLinks({ pool, clock }: Dependencies): Promise<void> {
  const cutoff = new Date(clock.getNowMs() - MS_PER_DAY);
  await pool.query('DELETE FROM magic_links WHERE expires_at < $1', [cutoff]);
}
