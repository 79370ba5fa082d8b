import { computeTrashTotals } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../../utils/haptics';
import { useAsyncAction } from '../../useAsyncAction';
import { useAccount } from '../../useServices';
import { useToast } from '../../useToast';

/** Returns a handler that logs one piece of trash. Without a usable fix, it has no position. */
export function useTrashAction(huntId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { findService, locationService, stores } = useAccount();
  const { showToast } = useToast();
  const [undoTrash] = useAsyncAction('undoTrash', findService.undoFind);

  const [logTrash] = useAsyncAction('logTrash', async () => {
    const trash = await findService.logTrash({ huntId, ...locationService.getItemPosition() });
    const { itemCount } = computeTrashTotals(stores.find.getState().getByHuntId(huntId), []);
    playHaptic('success');
    showToast({
      message: t('map.trash.saved', { itemCount }),
      action: { label: t('common.undo'), onPress: () => void undoTrash(trash.id) },
    });
  });

  return logTrash;
}
