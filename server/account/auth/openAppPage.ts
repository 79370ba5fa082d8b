import { MAGIC_LINK_LIFETIME_MINUTES, type SignInIntent } from '@furrow/core';

import { renderNoticePage, type Notice } from '../../pages/layout';
import type { MagicLinkStatus } from './magicLinks';

const NOTICE_BY_STATUS: Record<MagicLinkStatus, Notice> = {
  valid: {
    tone: 'accent',
    icon: 'check',
    title: 'You’re almost in',
    message: 'Open the app to finish signing in.',
    footnote: 'Nothing happens? Open the email on the phone where Furrow is installed.',
  },
  expired: {
    tone: 'warning',
    icon: 'clock',
    title: 'Link expired',
    message: `A sign-in link works for ${MAGIC_LINK_LIFETIME_MINUTES} minutes. Open the app and ask for a new one.`,
  },
  used: {
    tone: 'neutral',
    icon: 'check',
    title: 'Link already used',
    message: 'A sign-in link works once. If you’re not signed in, ask for a new one in the app.',
  },
  unknown: {
    tone: 'error',
    icon: 'alert',
    title: 'Link not valid',
    message: 'It may be old, or part of it was cut off. Open the app and ask for a new one.',
  },
};

const RESTORE_TEXT = {
  title: 'Almost restored',
  message: 'Open the app to finish restoring your account.',
};

/** Mail clients strip links with an app's own scheme, so the mail links to this page. */
export function renderOpenAppPage(
  status: MagicLinkStatus,
  token: string,
  appLinkBase: string,
  intent: SignInIntent,
): string {
  const appRoute = status === 'valid' ? `verify?${new URLSearchParams({ token })}` : '';
  return renderNoticePage({
    ...NOTICE_BY_STATUS[status],
    ...(status === 'valid' && intent === 'restore' && RESTORE_TEXT),
    action: { label: 'Open Furrow', url: `${appLinkBase}${appRoute}` },
  });
}
