import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../utils/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

/** A less accurate flag could not lead back to its signal. */
const MAX_FLAG_ACCURACY_M = 30;

/** Returns a handler that flags the current position, or says that there is no usable one. */
export function useFlagAction(huntId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { flagService, locationService } = useAccount();
  const { showToast } = useToast();
  const [undoFlag] = useAsyncAction('undoFlag', flagService.deleteFlag);

  const [flagPosition] = useAsyncAction('createFlag', async () => {
    const position = locationService.getItemPosition();
    if (!position || position.accuracyM > MAX_FLAG_ACCURACY_M) {
      playHaptic('error');
      showToast({ kind: 'error', message: t('flags.noFix') });
      return;
    }
    const flag = await flagService.createFlag(huntId, position);
    playHaptic('success');
    showToast({
      kind: 'flag',
      message: t('flags.saved', { flagNumber: flag.flagNumber }),
      action: { label: t('common.undo'), onPress: () => void undoFlag(flag.id) },
    });
  });

  return flagPosition;
}
