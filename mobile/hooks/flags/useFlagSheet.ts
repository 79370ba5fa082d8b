import type { Flag, FlagOutcome } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { flagFormSchema, type FlagFormValues } from '../../validation/huntSchemas';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useModalFlow, type ModalFlow } from '../useModalFlow';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';
import { useCloseFlag } from './useCloseFlag';

type FlagModal = 'details' | 'delete';

/** Runs once the sheet has left the screen. */
type NextAction = () => void;

interface FlagSheetState {
  flow: ModalFlow<FlagModal>;
  control: Control<FlagFormValues>;
  isDirty: boolean;
  isSaving: boolean;
  discardDialogProps: DiscardGuard['dialogProps'];
  isDeleting: boolean;
  saveNote: () => void;
  goToFlag: () => void;
  selectOutcome: (outcome: FlagOutcome) => void;
  reopenFlag: () => void;
  deleteFlag: () => void;
  requestClose: () => void;
}

export function useFlagSheet(flag: Flag, onClose: () => void): FlagSheetState {
  const { t } = useTranslation();
  const router = useRouter();
  const { flagService } = useAccount();
  const { showToast } = useToast();
  const closeFlag = useCloseFlag();
  const flow = useModalFlow<FlagModal>('details', onClose);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(flagFormSchema),
    defaultValues: { note: flag.note ?? '' },
  });
  const { isDirty } = formState;
  const discardGuard = useDiscardGuard(isDirty, { isModal: true });

  // Every action but the deletion first saves a typed note.
  const [saveAndClose, isSaving] = useAsyncAction(
    'updateFlag',
    (applyAction: () => NextAction | Promise<NextAction>) =>
      handleSubmit(async ({ note }) => {
        if (isDirty) await flagService.updateFlagNote(flag.id, note);
        flow.endFlow(await applyAction());
      })(),
  );
  const [deleteFlag, isDeleting] = useAsyncAction('deleteFlag', async () => {
    await flagService.deleteFlag(flag.id);
    flow.endFlow(() => showToast({ message: t('flags.deleted') }));
  });

  function startGuidance(): NextAction {
    flagService.startGuidance(flag.id);
    return () => router.dismissTo('/');
  }

  async function applyOutcome(outcome: FlagOutcome): Promise<NextAction> {
    if (outcome === 'find') return () => router.push(`/log-find?flagId=${flag.id}`);
    const toast = await closeFlag(flag, outcome);
    return () => showToast(toast);
  }

  async function reopenFlag(): Promise<NextAction> {
    const { flagNumber } = await flagService.reopenFlag(flag.id);
    const message = t(`flags.reopened.${flag.outcome ?? 'nothing'}`, { flagNumber });
    return () => showToast({ kind: 'flag', message });
  }

  return {
    flow,
    control,
    discardDialogProps: discardGuard.dialogProps,
    isDirty,
    isSaving,
    isDeleting,
    deleteFlag,
    saveNote: () => saveAndClose(() => () => showToast({ message: t('flags.noteSaved') })),
    goToFlag: () => saveAndClose(startGuidance),
    selectOutcome: (outcome) => saveAndClose(() => applyOutcome(outcome)),
    reopenFlag: () => saveAndClose(reopenFlag),
    requestClose: () => discardGuard.leaveForm(flow.endFlow),
  };
}
