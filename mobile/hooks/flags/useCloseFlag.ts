import type { Flag, FlagOutcome } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import { isLaterVisit } from '../../services/flags/isLaterVisit';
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
  const { findService, flagService, locationService, recordingService } = useAccount();
  const [undoOutcome] = useAsyncAction(
    'undoFlagOutcome',
    async (flagId: string, trashId: string | undefined, wasGuided: boolean) => {
      if (trashId) await findService.undoFind(trashId, flagId);
      else await flagService.reopenFlag(flagId);
      if (wasGuided) flagService.startGuidance(flagId);
    },
  );

  /** Trash that is written up later takes the hunt and time of `flag`. */
  async function logTrash(flag: Flag): Promise<string> {
    const { huntId, createdAt, siteId, lat, lon, accuracyM } = flag;
    const currentHunt = recordingService.findHuntAt(clock.getNowMs());
    const isDugNow = currentHunt !== null || isLaterVisit(flag, locationService.getCurrentFix());
    const origin = isDugNow ? { huntId: currentHunt?.id ?? null } : { huntId, createdAt };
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
