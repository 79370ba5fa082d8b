import type { Permission } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissionForm } from '../../hooks/permissions/usePermissionForm';
import { ControlledTextField } from '../form/ControlledTextField';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { Button } from '../ui/Button';
import { BoundaryField } from './BoundaryField';
import { ConditionsField } from './ConditionsField';
import { PeriodFields } from './PeriodFields';
import { CONTACT_INPUT_PROPS } from './sharing/contactInputProps';
import { SendLinkDialog } from './sharing/SendLinkDialog';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

/** Edits `initialDraft`, or starts a new request without one. */
export function PermissionForm({ initialDraft }: { initialDraft?: Permission }): ReactElement {
  const { t } = useTranslation();
  const { control, reviewedDraft, discardDialogProps, submitForm, endReview } =
    usePermissionForm(initialDraft);
  const title = initialDraft ? t('permissions.form.editTitle') : t('permissions.newRequest');

  return (
    <>
      <ScrollScreen
        glowTone="success"
        header={<ScreenHeader leading="close" title={title} />}
        footer={
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('permissions.form.saveDraft')}
              variant="secondary"
              className="grow px-4"
              onPress={() => submitForm('saveDraft')}
            />
            <Button
              label={t('permissions.form.review')}
              className="grow-[2] px-4"
              onPress={() => submitForm('send')}
            />
          </View>
        }
      >
        <ControlledTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="siteName"
          label={t('permissions.form.siteName')}
          placeholder={t('permissions.form.siteNamePlaceholder')}
        />
        <BoundaryField control={control} />
        <PeriodFields control={control} />
        <ControlledTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="ownerName"
          label={t('permissions.form.ownerName')}
          placeholder={t('permissions.form.ownerNamePlaceholder')}
        />
        <ControlledTextField
          {...CONTACT_INPUT_PROPS}
          control={control}
          name="ownerContact"
          label={t('permissions.form.ownerContact')}
          detail={t('common.optional')}
          hint={t('permissions.sharing.contact.hint')}
        />
        <ControlledTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="requesterName"
          autoComplete="name"
          label={t('permissions.form.requesterName')}
          placeholder={t('permissions.form.requesterNamePlaceholder')}
        />
        <ConditionsField control={control} />
      </ScrollScreen>
      <DiscardChangesDialog {...discardDialogProps} />
      {reviewedDraft && (
        <SendLinkDialog permission={reviewedDraft} shareUrl={null} onClose={endReview} />
      )}
    </>
  );
}
