import type { User } from '../records/user';

export const PRO_STATES = ['free', 'active', 'lapsed'] as const;
export type ProState = (typeof PRO_STATES)[number];

export type ProFields = Pick<User, 'isPro' | 'proExpiresAt'>;

/**
 * Decides access to every Pro feature. `proExpiresAt` is ignored: only the server can query a
 * renewal, so the last synced `isPro` applies while the phone is offline.
 */
export function hasProAccess(user: ProFields | null): boolean {
  return user?.isPro ?? false;
}

export function getProState(user: ProFields | null): ProState {
  if (hasProAccess(user)) return 'active';
  return user?.proExpiresAt ? 'lapsed' : 'free';
}
