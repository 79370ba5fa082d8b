import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAgreementPhotos } from '../../hooks/permissions/useAgreementPhotos';
import type { PermissionFormValues } from '../../validation/permissionSchemas';
import { PhotoGrid } from '../finds/form/PhotosField';
import { FieldFrame } from '../form/FieldFrame';
import { SegmentedControl } from '../ui/SegmentedControl';

const AGREEMENT_TYPES = ['verbal', 'paper'] as const;

/** Renders nothing in the form of a request. */
export function AgreementFields({
  control,
}: {
  control: Control<PermissionFormValues>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { value: agreementType, onChange } = useController({
    control,
    name: 'agreementType',
  }).field;
  const photos = useAgreementPhotos(control);
  if (!agreementType) return null;

  return (
    <>
      <FieldFrame
        label={t('permissions.agreement.type')}
        hint={t('permissions.agreement.typeHint')}
      >
        <SegmentedControl
          accessibilityLabel={t('permissions.agreement.type')}
          options={AGREEMENT_TYPES.map((value) => ({
            value,
            label: t(`permissions.status.${value}`),
          }))}
          value={agreementType}
          onChange={onChange}
        />
      </FieldFrame>
      {(agreementType === 'paper' || photos.photoKeys.length > 0) && (
        <FieldFrame label={t('permissions.agreement.photos')} detail={t('common.optional')}>
          <PhotoGrid photos={photos} onCapture={(uri) => photos.addPhotos([uri])} />
        </FieldFrame>
      )}
    </>
  );
}
