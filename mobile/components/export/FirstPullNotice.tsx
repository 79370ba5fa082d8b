import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncState } from '../../hooks/sync/useSyncState';
import { hasCompletedFirstPull } from '../../services/sync/syncState';
import { Notice } from '../ui/Notice';

export function FirstPullNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isPulled = useSyncState(hasCompletedFirstPull);
  if (isPulled) return null;
  return <Notice icon="cloud-offline-outline" message={t('export.notSynced')} />;
}
