import type { Flag } from '@furrow/core';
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

type FlagModal = 'details' | 'delete';

interface FlagSheetState {
  flow: ModalFlow<FlagModal>;
  control: Control<FlagFormValues>;
  isDirty: boolean;
  isSaving: boolean;
  discardDialogProps: DiscardGuard['dialogProps'];
  isDeleting: boolean;
  saveNote: () => void;
  logAsFind: () => void;
  deleteFlag: () => void;
  requestClose: () => void;
}

export function useFlagSheet(flag: Flag, onClose: () => void): FlagSheetState {
  const { t } = useTranslation();
  const router = useRouter();
  const { flagService } = useAccount();
  const { showToast } = useToast();
  const flow = useModalFlow<FlagModal>('details', onClose);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(flagFormSchema),
    defaultValues: { note: flag.note ?? '' },
  });
  const { isDirty } = formState;
  const discardGuard = useDiscardGuard(isDirty, { isModal: true });

  const [saveAndClose, isSaving] = useAsyncAction('updateFlagNote', (nextAction: () => void) =>
    handleSubmit(async ({ note }) => {
      if (isDirty) await flagService.updateFlagNote(flag.id, note);
      flow.endFlow(nextAction);
    })(),
  );
  const [deleteFlag, isDeleting] = useAsyncAction('deleteFlag', async () => {
    await flagService.deleteFlag(flag.id);
    flow.endFlow(() => showToast({ message: t('hunts.flag.deleted') }));
  });

  return {
    flow,
    control,
    discardDialogProps: discardGuard.dialogProps,
    isDirty,
    isSaving,
    isDeleting,
    deleteFlag,
    saveNote: () => saveAndClose(() => showToast({ message: t('hunts.flag.noteSaved') })),
    logAsFind: () => saveAndClose(() => router.push(`/log-find?flagId=${flag.id}`)),
    requestClose: () => discardGuard.leaveForm(flow.endFlow),
  };
}
