import type { Hunt } from '@furrow/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../../utils/haptics';
import type { HuntEvent } from '../../../utils/hunts/huntEvents';
import type { TimeRange } from '../../../utils/hunts/huntFigures';
import { useConfirmDialog, type ConfirmDialogState } from '../../useConfirmDialog';
import { useGoBack } from '../../useGoBack';
import { useAccount } from '../../useServices';
import { useToast } from '../../useToast';

export interface TrimRequest {
  /** The hunt before the trim. */
  hunt: Hunt;
  range: TimeRange;
  eventsOnErasedTrail: HuntEvent[];
}

export interface TrimDialogState extends ConfirmDialogState<TrimRequest> {
  confirmTrim: (options: { shouldErasePins: boolean }) => void;
}

/** Asks, trims, and then leaves the screen. */
export function useTrimDialog(): TrimDialogState {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const { huntCorrectionService } = useAccount();
  const shouldErasePinsRef = useRef(false);

  const dialog = useConfirmDialog<TrimRequest>({
    operation: 'trimHunt',
    errorMessage: t('hunts.trim.failed'),
    async onConfirm({ hunt, range, eventsOnErasedTrail }) {
      const unpinnedEvents = shouldErasePinsRef.current ? eventsOnErasedTrail : [];
      await huntCorrectionService.trimHunt(hunt.id, range, unpinnedEvents);
      playHaptic('success');
    },
    afterConfirm() {
      goBack();
      showToast({ message: t('hunts.trim.done') });
    },
  });

  return {
    ...dialog,
    confirmTrim({ shouldErasePins }) {
      shouldErasePinsRef.current = shouldErasePins;
      dialog.dialogProps.onConfirm();
    },
  };
}
