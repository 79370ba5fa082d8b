import type { Site } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSiteForm } from '../../hooks/sites/useSiteForm';
import { ControlledTextField } from '../form/ControlledTextField';
import { FormSheet } from '../form/FormSheet';
import type { ModalProps } from '../ui/ModalFrame';

interface SiteFormSheetProps extends Pick<ModalProps, 'isVisible' | 'onClose' | 'onClosed'> {
  /** Null for a new site. */
  site: Site | null;
  /** Does not close the sheet. */
  onSaved: (siteId: string) => void;
}

export function SiteFormSheet({ site, onSaved, ...sheetProps }: SiteFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, isDirty, isSaving, saveSite } = useSiteForm(site, onSaved);

  return (
    <FormSheet
      {...sheetProps}
      title={site ? t('sites.form.editTitle') : t('sites.list.create')}
      saveLabel={site ? undefined : t('sites.form.create')}
      isDirty={isDirty}
      isSaving={isSaving}
      onSave={saveSite}
    >
      <ControlledTextField
        control={control}
        name="name"
        label={t('sites.form.name')}
        placeholder={t('hunts.live.start.siteNamePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ControlledTextField
        control={control}
        name="notes"
        label={t('hunts.form.notes')}
        detail={t('common.optional')}
        placeholder={t('sites.form.notesPlaceholder')}
        multiline
      />
    </FormSheet>
  );
}
