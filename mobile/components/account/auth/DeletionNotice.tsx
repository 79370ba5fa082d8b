import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAdapters, useServices } from '../../../hooks/useServices';
import { formatRestoreDeadline } from '../../../utils/account/authTexts';
import { Notice } from '../../ui/Notice';

export function DeletionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const restorableUntil = useStore(
    useServices().authService.store,
    (state) => state.restorableUntil,
  );
  if (!restorableUntil) return null;

  const deadline = formatRestoreDeadline(Date.parse(restorableUntil), clock);
  return (
    <Notice
      icon="time-outline"
      title={t('account.auth.deleted.title')}
      message={t('account.auth.deleted.message', { deadline })}
    />
  );
}
