import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveValue } from '../../hooks/liveHunt/useLiveState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount } from '../../hooks/useServices';
import { getGpsWarning } from '../../services/map/gpsSignal';
import { Notice } from '../ui/Notice';

const WARNING_TONES = { waiting: 'info', weak: 'warning', stopped: 'error' } as const;

export function GpsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const warning = useLiveValue(() => getGpsWarning(account));
  const [restartGps] = useAsyncAction(
    'restartGps',
    async () => {
      // A pause unregisters the background task, and a resume registers it again.
      await account.recordingService.pauseHunt();
      await account.recordingService.resumeHunt();
    },
    t('liveHunt.start.failed'),
  );
  if (!warning) return null;

  return (
    <Notice
      icon="locate-outline"
      tone={WARNING_TONES[warning]}
      title={t(`liveHunt.banners.${warning}.title`)}
      message={t(`liveHunt.banners.${warning}.message`)}
      action={
        warning === 'stopped' ? { label: t('liveHunt.restartGps'), onPress: restartGps } : undefined
      }
    />
  );
}
