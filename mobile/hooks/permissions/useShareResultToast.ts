import { useTranslation } from 'react-i18next';

import type { ShareResult } from '../../adapters/shareSheet/shareSheet';
import { useToast } from '../useToast';

export function useShareResultToast(kind: 'request' | 'summary'): (result: ShareResult) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (result) => {
    if (result === 'shared') showToast({ message: t(`permissions.sharing.${kind}.shared`) });
    else showToast({ kind: 'info', message: t('permissions.sharing.dismissed') });
  };
}
