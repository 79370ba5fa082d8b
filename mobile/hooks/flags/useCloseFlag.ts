import type { Flag, FlagOutcome } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import type { ToastOptions } from '../../store/toastStore';
import { playHaptic } from '../../utils/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount, useAdapters } from '../useServices';

/** The outcomes that need no form. */
export type QuickOutcome = Exclude<FlagOutcome, 'find'>;

/** Returns a function that closes `flag` and resolves to the toast that confirms and undoes it. */
export function useCloseFlag(): (flag: Flag, outcome: QuickOutcome) => Promise<ToastOptions> {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { findService, flagService, recordingService } = useAccount();
  const [undoOutcome] = useAsyncAction(
    'undoFlagOutcome',
    async (flagId: string, trashId: string | undefined, wasGuided: boolean) => {
      if (trashId) await findService.undoFind(trashId, flagId);
      else await flagService.reopenFlag(flagId);
      if (wasGuided) flagService.startGuidance(flagId);
    },
  );

  /** The trash joins the hunt in progress. Without one, it takes the hunt and time of `flag`. */
  async function logTrash(flag: Flag): Promise<string> {
    const { huntId, createdAt, siteId, lat, lon, accuracyM } = flag;
    const currentHunt = recordingService.findHuntAt(clock.getNowMs());
    const origin = currentHunt ? { huntId: currentHunt.id } : { huntId, createdAt };
    const trash = await findService.logTrash({ ...origin, siteId, lat, lon, accuracyM }, flag.id);
    return trash.id;
  }

  return async (flag, outcome) => {
    const wasGuided = flagService.guidanceStore.getState().flag?.id === flag.id;
    const trashId = outcome === 'trash' ? await logTrash(flag) : undefined;
    if (outcome === 'nothing') await flagService.closeFlag(flag.id, outcome);
    playHaptic('success');
    return {
      message: t(`flags.outcomes.${outcome}.saved`, { flagNumber: flag.flagNumber }),
      action: {
        label: t('common.undo'),
        onPress: () => void undoOutcome(flag.id, trashId, wasGuided),
      },
    };
  };
}
