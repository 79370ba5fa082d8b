import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAdapters } from '../../../hooks/useServices';
import { Notice } from '../../ui/Notice';

export function UnsavedTrackBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const hasUnsavedTrack = useRecordingState((state) => state.hasUnsavedTrack);
  const message = t('hunts.live.banners.unsavedTrack.message');
  const [openSettings] = useAsyncAction('openSettings', () => device.openSettings(), message);
  if (!hasUnsavedTrack) return null;

  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      title={t('hunts.live.banners.unsavedTrack.title')}
      message={message}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
