import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SYNC_STATUS_STYLES } from '../../constants/syncStatus';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAdapters } from '../../hooks/useServices';
import type { sync } from '../../i18n/en/sync';
import { getSyncStatus, type SyncState } from '../../services/sync/syncState';
import { formatLocalTime } from '../../utils/timeFormatters';
import { GlowCard } from '../ui/GlowCard';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type SummaryKey = keyof typeof sync.summaries;

const SUMMARY_KEY_BY_FAILURE_CODE: Record<string, SummaryKey> = {
  storage_error: 'storage',
  update_required: 'updateNeeded',
  invalid_response: 'intercepted',
  rate_limited: 'busy',
};

function getSummaryKey(state: SyncState): SummaryKey {
  const status = getSyncStatus(state);
  if (state.isRestoring && (status === 'syncing' || status === 'waiting')) return 'restoring';
  if (status !== 'failed') return status;
  if (state.failureCode === null) return 'problems';
  return SUMMARY_KEY_BY_FAILURE_CODE[state.failureCode] ?? 'server';
}

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { icon, tone } = SYNC_STATUS_STYLES[useSyncState(getSyncStatus)];
  const summaryKey = useSyncState(getSummaryKey);
  const lastPulledAt = useSyncState((state) => state.lastPulledAt);
  const titleClass = useIsLargeText() ? 'w-full' : 'flex-1';
  const time =
    lastPulledAt &&
    formatLocalTime(lastPulledAt, clock.getUtcOffsetMinutes(Date.parse(lastPulledAt)), 'dateTime');

  return (
    <GlowCard tone={tone} className="gap-3">
      <View
        accessible
        role="status"
        aria-live="polite"
        className="flex-row flex-wrap items-center gap-3"
      >
        <View className="h-12 w-12 items-center justify-center rounded-full bg-surface">
          <Icon name={icon} size={26} color={tone} />
        </View>
        <Text variant="heading" className={titleClass}>
          {t(`sync.summaries.${summaryKey}.title`)}
        </Text>
      </View>
      <Text>{t(`sync.summaries.${summaryKey}.message`)}</Text>
      <Text variant="caption" color="foreground">
        {time ? t('sync.lastSynced', { time }) : t('sync.neverSynced')}
      </Text>
    </GlowCard>
  );
}
