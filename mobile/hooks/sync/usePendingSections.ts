import { sortByTime } from '@furrow/core';
import { useEffect, useMemo, useState } from 'react';

import type { StoredRecord } from '../../services/storage/storedRecord';
import { hasSyncProblem } from '../../services/sync/syncState';
import { getTransferTasks } from '../../utils/sync/describePendingRecord';
import { useAccount } from '../useServices';

interface PendingSection {
  key: 'problems' | 'waiting';
  data: StoredRecord[];
}

/** The records that are not fully synced, newest first. Empty sections are left out. */
export function usePendingSections(): PendingSection[] {
  const { store, listPendingRecords } = useAccount().syncService;
  const [pendingRecords, setPendingRecords] = useState(listPendingRecords);

  useEffect(() => {
    const updateRecords = (): void => setPendingRecords(listPendingRecords());
    updateRecords();
    return store.subscribe(updateRecords);
  }, [store, listPendingRecords]);

  return useMemo(() => {
    const listedRecords = sortByTime(
      pendingRecords.filter((stored) => stored.isDirty || getTransferTasks(stored).length > 0),
      ({ record }) => record.updatedAt,
      'newestFirst',
    );
    const sections: PendingSection[] = [
      { key: 'problems', data: listedRecords.filter(hasSyncProblem) },
      { key: 'waiting', data: listedRecords.filter((stored) => !hasSyncProblem(stored)) },
    ];
    return sections.filter(({ data }) => data.length > 0);
  }, [pendingRecords]);
}
