import { getDurationSeconds, type Find, type Hunt, type Permission } from '@furrow/core';

import type { ShareMessage } from '../../adapters/shareSheet/shareSheet';
import { i18n } from '../../i18n/i18n';
import {
  getLandownerRecipient,
  type Recipient,
} from '../../services/permissions/sharing/recipients';
import type { MeasureFormatters } from '../measureFormatters';
import { formatDuration, formatLocalTime } from '../timeFormatters';
import { formatPeriod } from './permissionTexts';
import { describeFinds, describeTrash } from './totalTexts';

function formatGreeting(name: string): string {
  return name
    ? i18n.t('permissions.sharing.greeting', { name })
    : i18n.t('permissions.sharing.unnamedGreeting');
}

/** `shareUrl` is null for a draft, which gets its link only once the user has confirmed. */
export function buildRequestMessage(permission: Permission, shareUrl: string | null): ShareMessage {
  const { name, target } = getLandownerRecipient(permission);
  const { siteName, requesterName, validTo } = permission;
  const period = i18n.t(
    `permissions.sharing.request.${validTo ? 'period' : 'openPeriod'}`,
    formatPeriod(permission),
  );
  return {
    target,
    subject: i18n.t('permissions.sharing.request.subject', { siteName }),
    body: [
      formatGreeting(name),
      i18n.t('permissions.sharing.request.question', { siteName, period }),
      shareUrl ?? i18n.t('permissions.sharing.request.pendingLink'),
      i18n.t('permissions.sharing.request.closing', { requesterName }),
    ].join('\n\n'),
  };
}

/** Holds totals only. Titles and notes are left out, because they can name a findspot. */
export function buildSummaryMessage(
  hunt: Hunt,
  finds: readonly Find[],
  { name, target }: Recipient,
  formatters: MeasureFormatters,
): ShareMessage {
  const { siteName } = hunt;
  const date = formatLocalTime(hunt.startedAt, hunt.utcOffsetMinutes, 'date');
  const opening = siteName
    ? i18n.t('permissions.sharing.summary.opening', { siteName, date })
    : i18n.t('permissions.sharing.summary.unnamedOpening', { date });
  const trash = describeTrash(finds, [hunt], formatters);
  const figures = [
    i18n.t('permissions.sharing.summary.duration', {
      duration: formatDuration(getDurationSeconds(hunt)),
    }),
    i18n.t('permissions.sharing.summary.distance', {
      distance: formatters.formatDistance(hunt.distanceM).text,
    }),
    i18n.t('permissions.sharing.summary.area', { area: formatters.formatArea(hunt.areaM2).text }),
    i18n.t('permissions.sharing.summary.finds', { finds: describeFinds(finds) }),
    trash && i18n.t('permissions.sharing.summary.trash', { trash }),
  ];
  return {
    target,
    subject: i18n.t('permissions.sharing.summary.subject', { date }),
    body: [
      formatGreeting(name),
      opening,
      figures.filter(Boolean).join('\n'),
      i18n.t('permissions.sharing.summary.closing'),
    ].join('\n\n'),
  };
}
