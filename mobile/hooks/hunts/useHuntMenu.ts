import { countFinds, type Hunt, type Site } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { huntFormSchema, type HuntFormValues } from '../../validation/huntSchemas';
import { pickDirtyValues } from '../pickDirtyValues';
import { useSite } from '../sites/useSites';
import { useAsyncAction } from '../useAsyncAction';
import { useGoBack } from '../useGoBack';
import { useModalFlow, type ModalFlow } from '../useModalFlow';
import { useHuntRecords } from '../useRecords';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

type HuntModal = 'menu' | 'edit' | 'site' | 'delete';

interface HuntMenuState {
  flow: ModalFlow<HuntModal>;
  control: Control<HuntFormValues>;
  site: Site | null;
  findCount: number;
  canEdit: boolean;
  isDirty: boolean;
  isSaving: boolean;
  openSummary: () => void;
  openTrim: () => void;
  openSite: (siteId: string) => void;
  changeSite: (site: Site | null) => void;
  saveHunt: () => void;
  confirmDeletion: () => void;
}

export function useHuntMenu(hunt: Hunt, onClose: () => void): HuntMenuState {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { huntService, siteService } = useAccount();
  const site = useSite(hunt.siteId);
  const { showToast } = useToast();
  const findCount = countFinds(useHuntRecords('find', hunt.id));
  const flow = useModalFlow<HuntModal>('menu', onClose);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(huntFormSchema),
    // A field that the user has not edited follows changes from other phones.
    values: {
      siteName: hunt.siteName ?? '',
      detectorDescription: hunt.detectorDescription ?? '',
      notes: hunt.notes,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = formState;
  const isDirty = Object.values(dirtyFields).some(Boolean);

  const [saveHunt, isSaving] = useAsyncAction('updateHunt', () =>
    handleSubmit(async (values) => {
      if (isDirty) await huntService.updateHunt(hunt.id, pickDirtyValues(values, dirtyFields));
      if (!site && dirtyFields.siteName && values.siteName) {
        const { id } = await siteService.findOrCreateSite(values.siteName);
        await siteService.setHuntSite(hunt.id, id);
      }
      flow.endFlow();
    })(),
  );
  const [changeSite] = useAsyncAction('setHuntSite', async (selectedSite: Site | null) => {
    await siteService.setHuntSite(hunt.id, selectedSite?.id ?? null);
    flow.endFlow();
  });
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
    site,
    findCount,
    canEdit: huntService.canEditHunt(hunt),
    isDirty,
    isSaving,
    saveHunt,
    changeSite,
    openSite: (siteId) => flow.endFlow(() => router.push(`/site/${siteId}`)),
    openSummary: () => flow.endFlow(() => router.push(`/hunt/${hunt.id}/summary`)),
    openTrim: () => flow.endFlow(() => router.push(`/hunt/${hunt.id}/trim`)),
    // The dialog closes first: the deletion unmounts the screen that presents it.
    confirmDeletion: () =>
      flow.endFlow(() => {
        goBack();
        void deleteHunt();
      }),
  };
}
