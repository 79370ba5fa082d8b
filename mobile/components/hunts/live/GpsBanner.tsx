import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveValue } from '../../../hooks/hunts/live/useLiveState';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../../hooks/useServices';
import { getGpsWarning } from '../../../services/location/gpsSignal';
import { Notice } from '../../ui/Notice';

const WARNING_TONES = {
  waiting: 'info',
  poor: 'warning',
  weak: 'warning',
  jumping: 'error',
  stopped: 'error',
} as const;

export function GpsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const warning = useLiveValue(() => getGpsWarning(account));
  const [restartGps] = useAsyncAction(
    'restartGps',
    account.recordingService.restartUpdates,
    t('hunts.live.start.failed'),
  );
  if (!warning) return null;

  return (
    <Notice
      icon="locate-outline"
      tone={WARNING_TONES[warning]}
      title={t(`hunts.live.banners.${warning}.title`)}
      message={t(`hunts.live.banners.${warning}.message`)}
      action={
        warning === 'stopped'
          ? { label: t('hunts.live.restartGps'), onPress: restartGps }
          : undefined
      }
    />
  );
}
