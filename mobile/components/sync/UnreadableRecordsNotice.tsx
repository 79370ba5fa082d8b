import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useServices';
import { Notice } from '../ui/Notice';

export function UnreadableRecordsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { getUnreadableIds, onWrite } = useAccount().storageStatus;
  const unreadableRecordCount = useSyncExternalStore(onWrite, () => getUnreadableIds().length);
  if (unreadableRecordCount === 0) return null;

  return (
    <Notice
      icon="alert-circle-outline"
      title={t('more.unreadableRecords.title', { count: unreadableRecordCount })}
      message={t('more.unreadableRecords.message')}
    />
  );
}
