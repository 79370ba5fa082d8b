import type { Hunt } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { huntFormSchema, type HuntFormValues } from '../../validation/huntSchemas';
import { useAsyncAction } from '../useAsyncAction';
import { useGoBack } from '../useGoBack';
import { useModalFlow, type ModalFlow } from '../useModalFlow';
import { useHuntRecords } from '../useRecords';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

type HuntModal = 'menu' | 'edit' | 'discard' | 'delete';

interface HuntMenuState {
  flow: ModalFlow<HuntModal>;
  control: Control<HuntFormValues>;
  findCount: number;
  canEdit: boolean;
  isSaving: boolean;
  openSummary: () => void;
  saveHunt: () => void;
  requestEditorClose: () => void;
  confirmDeletion: () => void;
}

export function useHuntMenu(hunt: Hunt, onClose: () => void): HuntMenuState {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { huntService } = useAccount();
  const { showToast } = useToast();
  const findCount = useHuntRecords('find', hunt.id).length;
  const flow = useModalFlow<HuntModal>('menu', onClose);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(huntFormSchema),
    defaultValues: { siteName: hunt.siteName ?? '', notes: hunt.notes },
  });
  const { isDirty } = formState;

  const [saveHunt, isSaving] = useAsyncAction('updateHunt', () =>
    handleSubmit(async (values) => {
      if (isDirty) await huntService.updateHunt(hunt.id, values);
      flow.endFlow();
    })(),
  );
  const [deleteHunt] = useAsyncAction(
    'deleteHunt',
    async () => {
      await huntService.deleteHunt(hunt.id);
      showToast({ message: t('hunts.deletion.done', { count: findCount }) });
    },
    t('hunts.deletion.failed'),
  );

  return {
    flow,
    control,
    findCount,
    canEdit: huntService.canEditHunt(hunt),
    isSaving,
    saveHunt,
    openSummary: () => flow.endFlow(() => router.push(`/hunt/${hunt.id}/summary`)),
    requestEditorClose: () => (isDirty ? flow.switchModal('discard') : flow.endFlow()),
    // The dialog closes first: the deletion unmounts the screen that presents it.
    confirmDeletion: () =>
      flow.endFlow(() => {
        goBack();
        void deleteHunt();
      }),
  };
}
