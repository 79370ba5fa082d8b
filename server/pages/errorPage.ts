import type { ApiErrorCode } from '@furrow/core';

import { renderNoticePage, type Notice } from './layout';

const NOTICE_BY_CODE: Partial<Record<ApiErrorCode, Notice>> = {
  not_found: {
    tone: 'neutral',
    icon: 'alert',
    title: 'Page not found',
    message: 'Check that you opened the whole link. Part of it may have been cut off.',
  },
  rate_limited: {
    tone: 'warning',
    icon: 'clock',
    title: 'Too many tries',
    message: 'Wait a minute, then reload this page.',
  },
};

const DEFAULT_NOTICE: Notice = {
  tone: 'error',
  icon: 'alert',
  title: 'Something went wrong',
  message: 'We couldn’t load this page. Try again in a moment.',
};

export function renderErrorPage(code: ApiErrorCode): string {
  return renderNoticePage(NOTICE_BY_CODE[code] ?? DEFAULT_NOTICE);
}
