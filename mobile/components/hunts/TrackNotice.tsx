import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HuntTrack } from '../../hooks/useHuntTrack';
import { Notice } from '../ui/Notice';

/** Says why a finished hunt has no replay and no heatmap. */
export function TrackNotice({ track }: { track: HuntTrack }): ReactElement | null {
  const { t } = useTranslation();
  switch (track.status) {
    case 'noTrail':
      return (
        <Notice
          tone="neutral"
          icon="footsteps-outline"
          title={t('hunts.track.noTrailTitle')}
          message={t('hunts.track.noTrailMessage')}
        />
      );
    case 'missing':
      return (
        <Notice
          tone="info"
          icon="cloud-download-outline"
          title={t('hunts.track.missingTitle')}
          message={t('hunts.track.missingMessage')}
        />
      );
    case 'failed':
      return (
        <Notice
          icon="alert-circle-outline"
          title={t('hunts.track.failedTitle')}
          message={t('hunts.track.failedMessage')}
          action={{ label: t('common.tryAgain'), onPress: track.reloadTrack }}
        />
      );
    default:
      return null;
  }
}
