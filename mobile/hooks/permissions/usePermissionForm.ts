import type { Permission, Site, UnsignedAgreementType } from '@furrow/core';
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
import { useStoredFormChanges } from './useStoredFormChanges';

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
  permission: Permission | undefined,
  site?: Site | null,
): Omit<PermissionFormValues, 'agreementType'> {
  const permissions = sortNewestFirst(stores.permission.getState().getAll());
  const lastRequesterName = permissions.find(({ requesterName }) => requesterName)?.requesterName;
  const today = dayjs(clock.getNowMs()).format(ISO_DATE_FORMAT);
  return {
    intent: 'send',
    photoKeys: permission?.photoKeys ?? [],
    siteName: permission?.siteName ?? site?.name ?? '',
    ownerName: permission?.ownerName ?? '',
    ownerContact: permission?.ownerContact ?? '',
    requesterName: permission?.requesterName ?? lastRequesterName ?? '',
    conditions: permission?.conditions ?? '',
    boundary: permission?.boundary ?? site?.boundary ?? null,
    validFrom: permission?.validFrom ?? today,
    validTo: permission?.validTo ?? null,
  };
}

/** `initialAgreementType` is null for a request. */
export function usePermissionForm(
  initialPermission: Permission | undefined,
  initialAgreementType: UnsignedAgreementType | null,
): PermissionFormState {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const { clock } = useAdapters();
  const { permissionService, siteService, stores } = useAccount();
  const { siteId = null } = useLocalSearchParams<{ siteId?: string }>();
  const site = useSite(siteId);
  const [savedPermission, setSavedPermission] = useState(initialPermission);
  const savedId = savedPermission?.id;
  const [reviewedDraft, setReviewedDraft] = useState<Permission | null>(null);
  const { control, formState, handleSubmit, reset, setValue, subscribe } = useForm({
    resolver: zodResolver(createPermissionFormSchema(clock)),
    defaultValues: {
      ...buildDefaultValues(stores, clock, initialPermission, site),
      agreementType: initialAgreementType,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const { dialogProps, disableGuard } = useDiscardGuard(isDirty);
  const formKey = initialPermission?.id ?? [initialAgreementType ?? 'request', siteId].join('/');
  useStoredFormChanges(formKey, { reset, subscribe });

  function writePermission({ agreementType, ...input }: PermissionFormValues): Promise<Permission> {
    if (!agreementType) {
      return savedId
        ? permissionService.updateDraft(savedId, pickDirtyValues(input, dirtyFields))
        : permissionService.createDraft(input);
    }
    const agreement = { ...input, agreementType };
    if (!savedId) return permissionService.createAgreement(agreement);
    const changes = pickDirtyValues(agreement, dirtyFields);
    return permissionService.updateAgreement(savedId, changes, savedPermission.photoKeys);
  }

  async function saveValues(values: PermissionFormValues): Promise<void> {
    const { intent, agreementType } = values;
    const permission = await writePermission(values);
    setSavedPermission(permission);
    if (site) await siteService.linkPermission(site.id, permission, null);
    reset({ ...buildDefaultValues(stores, clock, permission), agreementType });
    Keyboard.dismiss();
    if (intent === 'send') {
      setReviewedDraft(permission);
      return;
    }
    showToast({
      message: t(agreementType ? 'permissions.agreement.saved' : 'permissions.form.draftSaved'),
    });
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
    t(`permissions.${initialAgreementType ? 'agreement' : 'form'}.saveFailed`),
  );

  function endReview(): void {
    setReviewedDraft(null);
    const isFrozen = savedId && stores.permission.getState().getById(savedId)?.status !== 'draft';
    if (isFrozen) router.dismissTo(`/permissions/${savedId}`);
  }

  return { control, reviewedDraft, discardDialogProps: dialogProps, submitForm, endReview };
}
