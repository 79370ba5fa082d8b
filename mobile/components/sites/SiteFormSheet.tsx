import type { Site } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSiteForm } from '../../hooks/sites/useSiteForm';
import { ControlledTextField } from '../form/ControlledTextField';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { Button } from '../ui/Button';
import type { ModalProps } from '../ui/ModalFrame';
import { Sheet } from '../ui/Sheet';

interface SiteFormSheetProps extends Pick<ModalProps, 'isVisible' | 'onClose' | 'onClosed'> {
  /** Null for a new site. */
  site: Site | null;
  /** Does not close the sheet. */
  onSaved: (siteId: string) => void;
}

export function SiteFormSheet({
  site,
  onSaved,
  onClose,
  ...sheetProps
}: SiteFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, discardGuard, isSaving, saveSite } = useSiteForm(site, onSaved);

  return (
    <Sheet
      {...sheetProps}
      title={site ? t('sites.form.editTitle') : t('sites.list.create')}
      footer={
        <Button
          label={site ? t('common.save') : t('sites.form.create')}
          isLoading={isSaving}
          onPress={saveSite}
        />
      }
      onClose={() => discardGuard.leaveForm(onClose)}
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
      <DiscardChangesDialog {...discardGuard.dialogProps} />
    </Sheet>
  );
}
