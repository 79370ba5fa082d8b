import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getUnsyncedCount } from '../../services/sync/syncState';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';

interface Backup {
  isNeeded: boolean;
  isRunning: boolean;
  /** Shows a toast when a record or file is still unsynced afterwards. */
  runBackup: () => Promise<void>;
}

export function useBackup(): Backup {
  const { t } = useTranslation();
  const { syncService } = useAccount();
  const isNeeded = useStore(syncService.store, (state) => getUnsyncedCount(state) > 0);
  const [runBackup, isRunning] = useAsyncAction(
    'runBackup',
    async () => {
      await syncService.syncRecordsAndMedia();
      const unsyncedCount = getUnsyncedCount(syncService.store.getState());
      if (unsyncedCount > 0)
        throw new Error(`Backup is incomplete: unsyncedCount is ${unsyncedCount}`);
    },
    t('account.deletion.backUpFailed'),
  );

  return { isNeeded, isRunning, runBackup };
}
