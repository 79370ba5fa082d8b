import { getNameKey, type Site } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { createSiteFormSchema, type SiteFormValues } from '../../validation/siteSchemas';
import { pickDirtyValues } from '../pickDirtyValues';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useSiteIndex } from './useSites';

interface SiteForm {
  control: Control<SiteFormValues>;
  isDirty: boolean;
  isSaving: boolean;
  saveSite: () => void;
}

/** Edits `site`, or creates one when it is null. */
export function useSiteForm(site: Site | null, onSaved: (siteId: string) => void): SiteForm {
  const { siteService } = useAccount();
  const { sites } = useSiteIndex();

  function isNameAvailable(name: string): boolean {
    // Renames on two phones can leave two sites with one name, and each must stay editable.
    if (site && getNameKey(name) === getNameKey(site.name)) return true;
    return sites.every((otherSite) => getNameKey(otherSite.name) !== getNameKey(name));
  }

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createSiteFormSchema(isNameAvailable)),
    values: { name: site?.name ?? '', notes: site?.notes ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = formState;
  const isDirty = Object.values(dirtyFields).some(Boolean);
  const [saveSite, isSaving] = useAsyncAction('saveSite', () =>
    handleSubmit(async (values) => {
      if (site) await siteService.updateSite(site.id, pickDirtyValues(values, dirtyFields));
      const { id } = site ?? (await siteService.createSite(values.name, { notes: values.notes }));
      onSaved(id);
    })(),
  );

  return { control, isDirty, isSaving, saveSite };
}
