import type { User } from '../records/user';

export const PRO_STATES = ['free', 'active', 'lapsed'] as const;
export type ProState = (typeof PRO_STATES)[number];

export type ProFields = Pick<User, 'isPro' | 'proExpiresAt'>;

/**
 * Decides access to every Pro feature. It does not compare `proExpiresAt` with the time: only the
 * server learns whether the subscription renewed, so the last known `isPro` applies until it does.
 */
export function hasProAccess(user: ProFields | null): boolean {
  return user?.isPro ?? false;
}

export function getProState(user: ProFields | null): ProState {
  if (hasProAccess(user)) return 'active';
  return user?.proExpiresAt ? 'lapsed' : 'free';
}
