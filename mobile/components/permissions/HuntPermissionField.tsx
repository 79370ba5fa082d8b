import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HuntPermission } from '../../hooks/permissions/useHuntPermission';
import { joinCaption } from '../../utils/measureFormatters';
import { FieldFrame } from '../form/FieldFrame';
import { OptionList } from '../ui/OptionList';

export function HuntPermissionField({
  validPermissions,
  suggestion,
  linkedPermission,
  selectPermission,
}: HuntPermission): ReactElement | null {
  const { t } = useTranslation();
  if (validPermissions.length === 0) return null;

  const options = validPermissions.map(({ id, siteName, ownerName, agreementType }) => ({
    value: id,
    label: siteName,
    hint: joinCaption([
      id === suggestion?.id && t('permissions.hunt.here'),
      ownerName,
      agreementType && t(`sites.permission.agreementTypes.${agreementType}`),
    ]),
  }));

  return (
    <FieldFrame label={t('permissions.hunt.label')}>
      <OptionList
        accessibilityLabel={t('permissions.hunt.label')}
        options={[...options, { value: null, label: t('permissions.hunt.none') }]}
        value={linkedPermission?.id ?? null}
        onChange={selectPermission}
      />
    </FieldFrame>
  );
}
