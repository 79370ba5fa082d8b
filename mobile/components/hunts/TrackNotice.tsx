import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HuntTrack } from '../../hooks/hunts/useHuntTrack';
import { Notice } from '../ui/Notice';

const NOTICE_STYLES = {
  noTrail: { tone: 'neutral', icon: 'footsteps-outline' },
  missing: { tone: 'info', icon: 'cloud-download-outline' },
  failed: { tone: 'warning', icon: 'alert-circle-outline' },
} as const;

/** Says why a finished hunt has no replay and no heatmap. */
export function TrackNotice({ track }: { track: HuntTrack }): ReactElement | null {
  const { t } = useTranslation();
  const { status, reloadTrack } = track;
  if (status === 'loading' || status === 'loaded') return null;

  const retryAction = { label: t('common.tryAgain'), onPress: reloadTrack };
  return (
    <Notice
      {...NOTICE_STYLES[status]}
      title={t(`hunts.track.${status}Title`)}
      message={t(`hunts.track.${status}Message`, {
        hint: t(`sync.fetchHints.${track.fetchStatus}`),
      })}
      action={status === 'failed' ? retryAction : undefined}
    />
  );
}
