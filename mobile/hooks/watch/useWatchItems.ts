import { useMemo } from 'react';

import { selectUnplacedItems, type WatchRecord } from '../../services/watch/watchItems';
import { useConfirmDialog, type ConfirmDialogState } from '../useConfirmDialog';
import { useRecords } from '../useRecords';
import { useAccount } from '../useServices';

/** Oldest first. An item whose hunt has since been deleted has no `huntId`. */
export function useUnplacedItems(): WatchRecord[] {
  const finds = useRecords('find');
  const flags = useRecords('flag');
  const hunts = useRecords('hunt');

  return useMemo(
    () =>
      selectUnplacedItems(finds, flags).map((item) =>
        hunts.some(({ id }) => id === item.huntId) ? item : { ...item, huntId: null },
      ),
    [finds, flags, hunts],
  );
}

export function useDiscardItemDialog(): ConfirmDialogState<WatchRecord> {
  const { watchItemService } = useAccount();
  return useConfirmDialog<WatchRecord>({
    operation: 'discardWatchItem',
    onConfirm: watchItemService.discardItem,
  });
}
