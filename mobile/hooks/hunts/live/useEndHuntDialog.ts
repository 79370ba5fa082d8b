import { isEmptyHunt, type Departure } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../../utils/haptics';
import { useConfirmDialog, type ConfirmDialogState } from '../../useConfirmDialog';
import { useAccount } from '../../useServices';
import { useToast } from '../../useToast';

export type EndChoice = 'save' | 'endAtDeparture' | 'discard';

/** Fixed when the dialog opens, so that its buttons do not change under a finger. */
interface EndRequest {
  huntId: string;
  departure: Departure | null;
  isEmpty: boolean;
}

export interface EndHuntDialogProps extends Omit<ConfirmDialogState['dialogProps'], 'onConfirm'> {
  request: EndRequest | undefined;
  onChoose: (choice: EndChoice) => void;
}

/** `openDialog` takes the id of the hunt in progress, whose summary opens once it has been saved. */
export function useEndHuntDialog(): {
  openDialog: (huntId: string) => void;
  dialogProps: EndHuntDialogProps;
} {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const { recordingService, stores } = useAccount();
  const choiceRef = useRef<EndChoice>('save');

  const dialog = useConfirmDialog<EndRequest>({
    operation: 'endHunt',
    async onConfirm({ departure }) {
      const choice = choiceRef.current;
      if (choice === 'discard') return recordingService.discardHunt();
      await recordingService.endHunt(choice === 'save' ? {} : { atMs: departure?.atMs });
      playHaptic('success');
    },
    afterConfirm({ huntId }) {
      if (choiceRef.current === 'discard') showToast({ message: t('hunts.live.end.discarded') });
      else router.push(`/hunt/${huntId}/summary`);
    },
  });
  const { onConfirm, ...dialogProps } = dialog.dialogProps;

  function openDialog(huntId: string): void {
    const { departure, figures, isWatchAway } = recordingService.store.getState();
    const itemCount =
      stores.find.getState().getByHuntId(huntId).length +
      stores.flag.getState().getByHuntId(huntId).length;
    const isEmpty = !isWatchAway && isEmptyHunt({ ...figures, trashKg: null }, itemCount);
    dialog.openDialog({ huntId, departure, isEmpty });
  }

  function handleChoice(choice: EndChoice): void {
    choiceRef.current = choice;
    onConfirm();
  }

  return {
    openDialog,
    dialogProps: { ...dialogProps, request: dialog.subject, onChoose: handleChoice },
  };
}
