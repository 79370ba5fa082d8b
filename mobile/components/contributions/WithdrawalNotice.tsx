import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { Notice } from '../ui/Notice';

export function WithdrawalNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { queuedIds } = useStore(useServices().withdrawalQueue.store);
  if (queuedIds.length === 0) return null;

  return (
    <Notice
      tone="info"
      icon="time-outline"
      title={t('contributions.withdrawal.pendingTitle')}
      message={t('contributions.withdrawal.pendingMessage')}
    />
  );
}
