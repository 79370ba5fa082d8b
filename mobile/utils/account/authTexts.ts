import { MAGIC_LINK_LIFETIME_MINUTES, RESTORE_PERIOD_DAYS, type User } from '@furrow/core';

import type { Clock } from '../../adapters/clock/clock';
import { i18n } from '../../i18n/i18n';
import type { SignInProblem } from '../../services/account/auth/signInFailure';
import { formatLocalTime } from '../timeFormatters';

/** `email` is null when the provider has not verified the address. */
export function getAccountName({ email, authProvider }: User): string {
  return email ?? i18n.t(`account.kinds.${authProvider}`);
}

export function describeProblem({ failure, retryAfterMinutes }: SignInProblem): {
  title: string;
  message: string;
} {
  return {
    title: i18n.t(`account.auth.failures.${failure}.title`),
    message: i18n.t(`account.auth.failures.${failure}.message`, {
      retryAfterMinutes,
      lifetimeMinutes: MAGIC_LINK_LIFETIME_MINUTES,
      restoreDays: RESTORE_PERIOD_DAYS,
    }),
  };
}

/** Includes the time, because the restore period ends partway through its last day. */
export function formatRestoreDeadline(deadlineMs: number, clock: Clock): string {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(deadlineMs);
  return i18n.t('account.auth.restore.deadline', {
    date: formatLocalTime(deadlineMs, utcOffsetMinutes, 'date'),
    time: formatLocalTime(deadlineMs, utcOffsetMinutes, 'time'),
  });
}
