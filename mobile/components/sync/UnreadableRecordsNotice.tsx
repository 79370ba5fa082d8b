import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useServices';
import { Notice } from '../ui/Notice';

export function UnreadableRecordsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { unreadableRecordCount } = useAccount().storageStatus;
  if (unreadableRecordCount === 0) return null;

  return (
    <Notice
      icon="alert-circle-outline"
      title={t('more.unreadableRecords.title', { count: unreadableRecordCount })}
      message={t('more.unreadableRecords.message')}
    />
  );
}
