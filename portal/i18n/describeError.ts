import {
  ApiError,
  MAGIC_LINK_LIFETIME_MINUTES,
  OVERLAY_LIMITS,
  RESTORE_PERIOD_DAYS,
} from '@furrow/core';

import { en } from './en';
import { i18n } from './i18n';

function hasMessage(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

export function describeError(error: unknown): string {
  const code = error instanceof ApiError && hasMessage(error.code) ? error.code : 'other';
  return i18n.t(`errors.${code}`, {
    ...OVERLAY_LIMITS,
    minutes: MAGIC_LINK_LIFETIME_MINUTES,
    days: RESTORE_PERIOD_DAYS,
  });
}
