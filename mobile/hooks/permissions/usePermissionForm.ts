import type { Permission, Site } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Clock } from '../../adapters/clock/clock';
import { ISO_DATE_FORMAT } from '../../adapters/datePicker/datePicker';
import type { ReadonlyRecordStores } from '../../store/recordStore';
import { sortNewestFirst } from '../../utils/permissions/permissionList';
import {
  createPermissionFormSchema,
  type PermissionFormValues,
} from '../../validation/permissionSchemas';
import { pickDirtyValues } from '../pickDirtyValues';
import { useSite } from '../sites/useSites';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useGoBack } from '../useGoBack';
import { useAccount, useAdapters } from '../useServices';
import { useToast } from '../useToast';

interface PermissionFormState {
  control: Control<PermissionFormValues>;
  /** The saved draft, while its confirm dialog is open. */
  reviewedDraft: Permission | null;
  discardDialogProps: DiscardGuard['dialogProps'];
  submitForm: (intent: PermissionFormValues['intent']) => void;
  endReview: () => void;
}

function buildDefaultValues(
  stores: ReadonlyRecordStores,
  clock: Clock,
  draft: Permission | undefined,
  site?: Site | null,
): PermissionFormValues {
  const permissions = sortNewestFirst(stores.permission.getState().getAll());
  const lastRequesterName = permissions.find(({ requesterName }) => requesterName)?.requesterName;
  const today = dayjs(clock.getNowMs()).format(ISO_DATE_FORMAT);
  return {
    intent: 'send',
    siteName: draft?.siteName ?? site?.name ?? '',
    ownerName: draft?.ownerName ?? '',
    ownerContact: draft?.ownerContact ?? '',
    requesterName: draft?.requesterName ?? lastRequesterName ?? '',
    conditions: draft?.conditions ?? '',
    boundary: draft?.boundary ?? site?.boundary ?? null,
    validFrom: draft?.validFrom ?? today,
    validTo: draft?.validTo ?? null,
  };
}

export function usePermissionForm(initialDraft: Permission | undefined): PermissionFormState {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const { clock } = useAdapters();
  const { permissionService, siteService, stores } = useAccount();
  const site = useSite(useLocalSearchParams<{ siteId?: string }>().siteId ?? null);
  const [draftId, setDraftId] = useState(initialDraft?.id);
  const [reviewedDraft, setReviewedDraft] = useState<Permission | null>(null);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(createPermissionFormSchema(clock)),
    defaultValues: buildDefaultValues(stores, clock, initialDraft, site),
  });
  const { isDirty, dirtyFields } = formState;
  const { dialogProps, disableGuard } = useDiscardGuard(isDirty);

  async function saveValues(values: PermissionFormValues): Promise<void> {
    const { intent, ...input } = values;
    const draft = draftId
      ? await permissionService.updateDraft(draftId, pickDirtyValues(input, dirtyFields))
      : await permissionService.createDraft(input);
    setDraftId(draft.id);
    if (site) await siteService.linkPermission(site.id, draft, null);
    reset(buildDefaultValues(stores, clock, draft));
    Keyboard.dismiss();
    if (intent === 'send') {
      setReviewedDraft(draft);
      return;
    }
    showToast({ message: t('permissions.form.draftSaved') });
    disableGuard();
    goBack();
  }

  const [submitForm] = useAsyncAction(
    'savePermission',
    (intent: PermissionFormValues['intent']) => {
      setValue('intent', intent);
      return handleSubmit(saveValues, () =>
        showToast({ kind: 'error', message: t('permissions.form.invalid') }),
      )();
    },
    t('permissions.form.saveFailed'),
  );

  function endReview(): void {
    setReviewedDraft(null);
    const isFrozen = draftId && stores.permission.getState().getById(draftId)?.status !== 'draft';
    if (isFrozen) router.dismissTo(`/permissions/${draftId}`);
  }

  return { control, reviewedDraft, discardDialogProps: dialogProps, submitForm, endReview };
}
