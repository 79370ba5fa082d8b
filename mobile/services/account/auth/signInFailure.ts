import { ApiError, type ApiFailureCode } from '@furrow/core';

export type SignInFailure =
  | 'offline'
  | 'linkExpired'
  | 'linkUsed'
  | 'linkInvalid'
  | 'providerRefused'
  | 'accountNotFound'
  | 'rateLimited'
  | 'unknown';

const FAILURE_BY_CODE: Partial<Record<ApiFailureCode, SignInFailure>> = {
  offline: 'offline',
  link_expired: 'linkExpired',
  link_used: 'linkUsed',
  link_invalid: 'linkInvalid',
  identity_invalid: 'providerRefused',
  provider_disabled: 'providerRefused',
  account_not_found: 'accountNotFound',
  rate_limited: 'rateLimited',
};

export interface SignInProblem {
  failure: SignInFailure;
  /** Applies to `rateLimited`. */
  retryAfterMinutes: number;
}

export function getSignInProblem(error: unknown): SignInProblem {
  if (!(error instanceof ApiError)) return { failure: 'unknown', retryAfterMinutes: 0 };
  return {
    failure: FAILURE_BY_CODE[error.code] ?? 'unknown',
    retryAfterMinutes: Math.max(1, Math.ceil((error.details.retryAfterSeconds ?? 0) / 60)),
  };
}
