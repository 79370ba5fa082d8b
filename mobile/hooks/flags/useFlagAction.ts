import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../utils/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

/** Returns a handler that flags the current position, or says that there is no usable one. */
export function useFlagAction(huntId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { flagService, locationService } = useAccount();
  const { showToast } = useToast();
  const [undoFlag] = useAsyncAction('undoFlag', flagService.deleteFlag);

  const [flagPosition] = useAsyncAction('createFlag', async () => {
    const fix = locationService.getCurrentFix();
    if (!fix) {
      playHaptic('error');
      showToast({ kind: 'error', message: t('hunts.live.flag.noFix') });
      return;
    }
    const flag = await flagService.createFlag(huntId, fix);
    playHaptic('success');
    showToast({
      kind: 'flag',
      message: t('hunts.live.flag.saved'),
      action: { label: t('common.undo'), onPress: () => void undoFlag(flag.id) },
    });
  });

  return flagPosition;
}
