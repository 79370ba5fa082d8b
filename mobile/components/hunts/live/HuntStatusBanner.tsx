import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { useTimeFormatter } from '../../../hooks/hunts/live/useTimeFormatter';
import { useRecord } from '../../../hooks/useRecords';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { Notice } from '../../ui/Notice';

function InterruptedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const { huntId, lastFixAtMs } = useRecordingState((state) => state);
  const hunt = useRecord('hunt', huntId);
  if (!hunt) return null;

  const savedUntilMs = lastFixAtMs ?? Date.parse(hunt.startedAt);
  return (
    <Notice
      icon="battery-dead-outline"
      title={t('hunts.live.banners.interrupted.title')}
      message={t('hunts.live.banners.interrupted.message', {
        time: formatTime(savedUntilMs),
        day: formatLocalTime(savedUntilMs, hunt.utcOffsetMinutes, 'day'),
      })}
    />
  );
}

/** Explains why an unfinished hunt is not recording. */
export function HuntStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useRecordingState((state) => state.status);
  const hasReminderBanner = useRecordingState(({ reminder }) => reminder === 'stillPaused');
  if (status === 'interrupted') return <InterruptedBanner />;
  if (status !== 'paused' || hasReminderBanner) return null;

  return (
    <Notice
      icon="pause-circle-outline"
      tone="accent"
      title={t('hunts.live.banners.paused.title')}
      message={t('hunts.live.banners.paused.message')}
    />
  );
}
