import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

interface SyncRefresh {
  isRefreshing: boolean;
  onRefresh: () => Promise<void>;
}

/** A sync that the user asked for, so its failure is shown. */
export function useSyncRefresh(): SyncRefresh {
  const { t } = useTranslation();
  const { syncService } = useAccount();
  const { showToast } = useToast();

  const [onRefresh, isRefreshing] = useAsyncAction('syncRecords', async () => {
    const failureCode = await syncService.syncRecords();
    if (failureCode === 'offline') showToast({ kind: 'info', message: t('sync.refresh.offline') });
    else if (failureCode) showToast({ kind: 'error', message: t('sync.refresh.failed') });
  });

  return { isRefreshing, onRefresh };
}
