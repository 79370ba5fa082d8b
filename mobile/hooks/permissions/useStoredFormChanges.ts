import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PermissionFormValues } from '../../validation/permissionSchemas';
import { pickDirtyValues } from '../pickDirtyValues';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

/** Stores the form's dirty values under `key` until it unmounts, and restores them after a kill. */
export function useStoredFormChanges(
  key: string,
  { reset, subscribe }: Pick<UseFormReturn<PermissionFormValues>, 'reset' | 'subscribe'>,
): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { unsavedForms } = useAccount().permissionService;

  useEffect(() => {
    const storedChanges = unsavedForms.getInput(key);
    if (storedChanges) {
      reset((values) => ({ ...values, ...storedChanges }), { keepDefaultValues: true });
      showToast({ kind: 'info', message: t('permissions.form.restored') });
    }
    const unsubscribe = subscribe({
      formState: { values: true, dirtyFields: true, isDirty: true },
      callback: ({ values, dirtyFields = {}, isDirty }) =>
        void unsavedForms.saveInput(key, isDirty ? pickDirtyValues(values, dirtyFields) : null),
    });
    return () => {
      unsubscribe();
      void unsavedForms.saveInput(key, null);
    };
  }, [key, reset, showToast, subscribe, t, unsavedForms]);
}
