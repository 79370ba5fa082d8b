import type { Permission, UnsignedAgreementType } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { usePermissionForm } from '../../hooks/permissions/usePermissionForm';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ControlledTextField } from '../form/ControlledTextField';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { Button } from '../ui/Button';
import { AgreementFields } from './AgreementFields';
import { BoundaryField } from './BoundaryField';
import { ConditionsField } from './ConditionsField';
import { PeriodFields } from './PeriodFields';
import { CONTACT_INPUT_PROPS } from './sharing/contactInputProps';
import { SendLinkDialog } from './sharing/SendLinkDialog';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

interface PermissionFormProps {
  /** The draft or agreement to edit. Without one, the form creates a permission. */
  initialPermission?: Permission;
  /** Null for a request. */
  initialAgreementType: UnsignedAgreementType | null;
}

export function PermissionForm({
  initialPermission,
  initialAgreementType,
}: PermissionFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, reviewedDraft, discardDialogProps, submitForm, endReview } = usePermissionForm(
    initialPermission,
    initialAgreementType,
  );
  const isAgreement = initialAgreementType !== null;
  const title = isAgreement
    ? t(initialPermission ? 'permissions.agreement.editTitle' : 'permissions.agreement.newTitle')
    : t(initialPermission ? 'permissions.form.editTitle' : 'permissions.newRequest');
  const isLargeText = useIsLargeText();
  const draftButton = !isAgreement && (
    <Button
      label={t('permissions.form.saveDraft')}
      variant="secondary"
      className="grow px-4"
      onPress={() => submitForm('save')}
    />
  );

  return (
    <>
      <ScrollScreen
        glowTone={PERMISSION_STATUS_STYLES[initialAgreementType ?? 'granted'].tone}
        header={<ScreenHeader leading="close" title={title} />}
        footer={
          isAgreement ? (
            <Button label={t('permissions.agreement.save')} onPress={() => submitForm('save')} />
          ) : (
            <View className="flex-row flex-wrap gap-2">
              {!isLargeText && draftButton}
              <Button
                label={t('permissions.form.review')}
                className="grow-[2] px-4"
                onPress={() => submitForm('send')}
              />
            </View>
          )
        }
      >
        <AgreementFields control={control} />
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
          hint={isAgreement ? undefined : t('permissions.sharing.contact.hint')}
        />
        <ControlledTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="requesterName"
          autoComplete="name"
          label={t('permissions.form.requesterName')}
          detail={isAgreement ? t('common.optional') : undefined}
          placeholder={isAgreement ? undefined : t('permissions.form.requesterNamePlaceholder')}
        />
        <ConditionsField control={control} />
        {isLargeText && <View>{draftButton}</View>}
      </ScrollScreen>
      <DiscardChangesDialog {...discardDialogProps} />
      {reviewedDraft && (
        <SendLinkDialog permission={reviewedDraft} shareUrl={null} onClose={endReview} />
      )}
    </>
  );
}
