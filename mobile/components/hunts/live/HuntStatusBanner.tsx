import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { useRecord } from '../../../hooks/useRecords';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { Notice } from '../../ui/Notice';

function InterruptedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { huntId, lastFixAtMs } = useRecordingState((state) => state);
  const hunt = useRecord('hunt', huntId);
  if (!hunt) return null;

  const savedUntil = lastFixAtMs ?? hunt.startedAt;
  return (
    <Notice
      icon="battery-dead-outline"
      title={t('hunts.live.banners.interrupted.title')}
      message={t('hunts.live.banners.interrupted.message', {
        time: formatLocalTime(savedUntil, hunt.utcOffsetMinutes, 'time'),
        day: formatLocalTime(savedUntil, hunt.utcOffsetMinutes, 'day'),
      })}
    />
  );
}

/** Explains why an unfinished hunt is not recording. */
export function HuntStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useRecordingState((state) => state.status);
  if (status === 'interrupted') return <InterruptedBanner />;
  if (status !== 'paused') return null;

  return (
    <Notice
      icon="pause-circle-outline"
      tone="accent"
      title={t('hunts.live.banners.paused.title')}
      message={t('hunts.live.banners.paused.message')}
    />
  );
}
